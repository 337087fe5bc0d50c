import { toAppError } from '../../../domain/errors';
import type { RawFrame } from '../../../domain/frame';
import type { StreamConfig, VideoPacket } from '../../../domain/ports/codecs';
import type { CodecContext } from './codec-context';
import { prepareDecoderInput, type DecoderInput } from './decoder-input';
import { DecoderSession } from './decoder-session';
import { ReorderQueue } from './reorder-queue';

/** The largest decoded picture buffer of H.264 and HEVC, which bounds how far frames are reordered. */
const LOOKAHEAD_PACKET_COUNT = 16;

/** Implements `VideoCodecs.decode`. */
export async function* decodeStream(
  context: CodecContext,
  config: StreamConfig,
  packets: AsyncIterable<VideoPacket>,
): AsyncGenerator<RawFrame> {
  const session = new DecoderSession(context, config);
  const reorderQueue = new ReorderQueue<RawFrame>();

  async function* decodeUnordered(): AsyncGenerator<RawFrame> {
    const lookahead: DecoderInput[] = [];
    for await (const input of prepareDecoderInput(context.format, config, packets)) {
      reorderQueue.expectFrame(input.timestampUs);
      lookahead.push(input);
      const oldestInput = lookahead.length > LOOKAHEAD_PACKET_COUNT ? lookahead.shift() : undefined;
      if (oldestInput) yield* session.decode(oldestInput);
    }
    for (const input of lookahead) yield* session.decode(input);
    yield* session.flush();
  }

  async function* emitReadyFrames(): AsyncGenerator<RawFrame> {
    for (const frame of reorderQueue.takeReadyFrames()) {
      yield frame;
      session.recycleFrame(frame);
    }
  }

  try {
    for await (const frame of decodeUnordered()) {
      reorderQueue.addFrame(frame);
      yield* emitReadyFrames();
    }
    reorderQueue.endStream();
    yield* emitReadyFrames();
  } catch (error) {
    throw toAppError(error, 'decoderFailed');
  } finally {
    session.close();
  }
}
