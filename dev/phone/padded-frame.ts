import type { CodecFramework, FrameInfo } from '../../modules/burnish-codecs/types';
import { getBytesPerSample, getPlaneSizes } from '../../src/domain/frame';
import type { Size } from '../../src/domain/geometry';

/** An NV12 or P010 frame without padding, as ffmpeg writes it. */
export interface PackedFrame extends Size {
  timestampUs: number;
  bitDepth: 8 | 10;
  data: Uint8Array;
}

/** MediaCodec may leave part of the coded picture around the visible one. VideoToolbox crops by itself. */
const LAYOUTS = {
  MediaCodec: { strideAlignment: 128, cropLeft: 6, cropTop: 2 },
  VideoToolbox: { strideAlignment: 64, cropLeft: 0, cropTop: 0 },
};

/** Shows as bright magenta if padding leaks into a picture. */
const PADDING_BYTE = 0xee;

export function describePaddedFrame(framework: CodecFramework, frame: PackedFrame): FrameInfo {
  const { strideAlignment, cropLeft, cropTop } = LAYOUTS[framework];
  const { timestampUs, bitDepth } = frame;
  const size = { width: cropLeft + frame.width, height: cropTop + frame.height };
  const rowBytes = Math.max(...listPlanes(size, bitDepth).map((plane) => plane.rowBytes));
  const stride = (Math.floor(rowBytes / strideAlignment) + 1) * strideAlignment;
  return { ...size, timestampUs, bitDepth, cropLeft, cropTop, stride };
}

export function writePaddedFrame(frame: PackedFrame, info: FrameInfo, destination: Uint8Array): void {
  destination.fill(PADDING_BYTE);
  const leftBytes = info.cropLeft * Math.ceil(info.bitDepth / 8);
  let sourceOffset = 0;
  listPlanes(frame, frame.bitDepth).forEach(({ rowBytes, rowCount }, planeIndex) => {
    const firstRow = planeIndex === 0 ? info.cropTop : info.height + info.cropTop / 2;
    for (let row = firstRow; row < firstRow + rowCount; row++) {
      destination.set(
        frame.data.subarray(sourceOffset, sourceOffset + rowBytes),
        row * info.stride + leftBytes,
      );
      sourceOffset += rowBytes;
    }
  });
}

/** The luma plane and the interleaved chroma plane. */
export function listPlanes(size: Size, bitDepth: number): { rowBytes: number; rowCount: number }[] {
  const format = bitDepth === 10 ? 'P010' : 'NV12';
  return getPlaneSizes(format, size).map(({ width, height }) => ({
    rowBytes: width * getBytesPerSample(format),
    rowCount: height,
  }));
}
