import { EncodedPacketSink, type EncodedPacket, type InputVideoTrack } from 'mediabunny';
import { toBytes } from '../../bitstream/bytes';
import { isAvcRecoveryPoint } from '../../bitstream/key-frame';
import { toLookupSeconds, toMicroseconds } from '../time';

/** Whether decoding can start at `packet`. A container's flag alone is not reliable. */
export async function isKeyPacket(track: InputVideoTrack, packet: EncodedPacket): Promise<boolean> {
  if (packet.type !== 'key') return false;
  if ((await track.determinePacketType(packet)) !== 'delta') return true;
  // In Chromium, mediabunny accepts only IDR frames, of which an open-GOP H.264 clip may have none.
  const description = (await track.getDecoderConfig())?.description;
  return (
    (await track.getCodec()) === 'avc' && isAvcRecoveryPoint(packet.data, description && toBytes(description))
  );
}

export async function findFirstKeyPacket(track: InputVideoTrack): Promise<EncodedPacket | null> {
  const sink = new EncodedPacketSink(track);
  let packet = await sink.getFirstKeyPacket();
  while (packet && !(await isKeyPacket(track, packet))) packet = await sink.getNextKeyPacket(packet);
  return packet;
}

/** The last key packet that is shown at or before `timeUs`. */
export async function findKeyPacket(track: InputVideoTrack, timeUs: number): Promise<EncodedPacket | null> {
  const packet = await new EncodedPacketSink(track).getKeyPacket(toLookupSeconds(timeUs));
  if (!packet || (await isKeyPacket(track, packet))) return packet;
  return findKeyPacket(track, Math.min(timeUs, toMicroseconds(packet.timestamp)) - 1);
}
