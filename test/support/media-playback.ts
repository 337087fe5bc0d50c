import type { Page } from '@playwright/test';
import { ALL_FORMATS, BufferSource, Input } from 'mediabunny';
import { toBytes } from '../../src/infrastructure/bitstream/bytes';
import { readMediaFacts } from './media-facts';

export interface DecodedFrame {
  timestampMs: number;
  /** Y, U and V at the centre of each of eight equal columns. */
  columns: number[][];
}

const FLASH_MIN_LUMA = 200;

/**
 * When the flashes and beeps of a `flash-beep` fixture, or of its export, start. Chromium decodes both;
 * `page` must be on a secure origin such as localhost.
 */
export async function measureFlashesAndBeeps(page: Page, bytes: Uint8Array) {
  const frames = await decodeFrames(page, bytes);
  const flashes = frames.filter(({ columns }) => columns[0]![0]! >= FLASH_MIN_LUMA);
  return {
    flashTimesMs: flashes.map(({ timestampMs }) => timestampMs),
    beepTimesMs: await findBeeps(page, bytes),
  };
}

/** Decodes an 8-bit 4:2:0 clip with WebCodecs alone, so that no code under test is involved. */
export async function decodeFrames(page: Page, bytes: Uint8Array): Promise<DecodedFrame[]> {
  const track = await new Input({
    source: new BufferSource(bytes),
    formats: ALL_FORMATS,
  }).getPrimaryVideoTrack();
  const { codec, description } = (await track!.getDecoderConfig())!;
  const { packets } = (await readMediaFacts(bytes)).video;
  const stream = {
    codec,
    description: description && toBytes(description).slice(),
    chunks: packets.map(({ type, data, microsecondTimestamp }) => ({
      type,
      data: data.slice(),
      timestamp: microsecondTimestamp,
    })),
  };
  return page.evaluate(async ({ chunks, ...config }) => {
    const frames: VideoFrame[] = [];
    const decoder = new VideoDecoder({ output: (frame) => frames.push(frame), error: reportError });
    decoder.configure(config);
    for (const chunk of chunks) decoder.decode(new EncodedVideoChunk(chunk));
    await decoder.flush();
    decoder.close();

    const decodedFrames: DecodedFrame[] = [];
    for (const frame of frames) {
      const samples = new Uint8Array(frame.allocationSize());
      const planes = await frame.copyTo(samples);
      const { width, height } = frame.visibleRect!;
      const columns = Array.from({ length: 8 }, (_, column) =>
        planes.map(({ offset, stride }, planeIndex) => {
          const shift = planeIndex === 0 ? 0 : 1;
          return samples[
            offset + ((height / 2) >> shift) * stride + ((((column + 0.5) * width) / 8) >> shift)
          ]!;
        }),
      );
      decodedFrames.push({ timestampMs: frame.timestamp / 1000, columns });
      frame.close();
    }
    return decodedFrames;
  }, stream);
}

/** Uses Chromium's own demuxer, so that it applies the edit list as a player does. */
function findBeeps(page: Page, bytes: Uint8Array): Promise<number[]> {
  return page.evaluate(async (file) => {
    const sampleRate = 48_000;
    const audio = await new OfflineAudioContext(1, 1, sampleRate).decodeAudioData(file.buffer);
    const startTimesMs: number[] = [];
    let lastLoudIndex = -Infinity;
    audio.getChannelData(0).forEach((sample, index) => {
      if (Math.abs(sample) < 0.3) return;
      if (index - lastLoudIndex > sampleRate / 4) startTimesMs.push((index / sampleRate) * 1000);
      lastLoudIndex = index;
    });
    return startTimesMs;
  }, new Uint8Array(bytes));
}
