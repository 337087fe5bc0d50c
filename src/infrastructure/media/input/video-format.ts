import type { InputVideoTrack } from 'mediabunny';
import { TRANSFER } from '../../../domain/color';
import { AppError } from '../../../domain/errors';
import { rotateSize, type Size } from '../../../domain/geometry';
import type { HdrMetadata, StreamConfig } from '../../../domain/ports/codecs';
import type { HdrFormat, VideoInfo } from '../../../domain/video';
import { toBytes } from '../../bitstream/bytes';
import { inspectKeyFrame, type BitstreamInfo } from '../../bitstream/key-frame';
import { IDENTITY_MATRIX } from '../../bitstream/sequence-info';
import { hasCompatibleBaseLayer, readDolbyVisionProfile } from '../dolby-vision';
import type { VideoTrackHeader } from '../track-header';
import { isHdrTransfer, resolveColor } from './resolve-color';

type DisplayInfo = Pick<VideoInfo, 'width' | 'height' | 'rotationDeg' | 'mirrored'>;

export interface VideoFormat {
  /** Describes packets as the container stores them. */
  config: StreamConfig;
  hdrMetadata: HdrMetadata;
  info: DisplayInfo &
    Pick<
      VideoInfo,
      | 'codedWidth'
      | 'codedHeight'
      | 'codec'
      | 'hdr'
      | 'dolbyVisionProfile'
      | 'bitDepth'
      | 'color'
      | 'interlaced'
    >;
}

const LEGACY_CODEC_STRINGS = { mpeg4: 'mp4v.20', h263: 's263' };
const HDR_PAYLOAD_SIZES = { masteringDisplay: 24, contentLightLevel: 4 };

/** Determines a track's codec, geometry and colour from its container and its first key frame. */
export async function readVideoFormat(
  track: InputVideoTrack,
  header: VideoTrackHeader,
  keyFrame: Uint8Array,
): Promise<VideoFormat> {
  const { codec, codecString, description } = await identifyCodec(track, header);
  const bitstream = inspectKeyFrame(codec, keyFrame, description);
  if (bitstream.hasFullChroma && bitstream.colorTags.matrix === IDENTITY_MATRIX) {
    throw new AppError('unsupportedCodec', `The ${codec} stream holds RGB planes, not YUV`);
  }
  const size = bitstream.size ?? { width: await track.getCodedWidth(), height: await track.getCodedHeight() };
  if (size.width < 1 || size.height < 1) {
    throw new AppError('unreadable', `The frame size ${size.width}x${size.height} is invalid`);
  }
  const color = resolveColor(bitstream.colorTags, header.colorTags ?? {}, size);
  const isHdr = isHdrTransfer(color.transfer);
  const dolbyVisionProfile = identifyDolbyVision(header, bitstream);
  const codedBitDepth = bitstream.bitDepth > 8 ? 10 : 8;
  return {
    config: { codec, codecString, description, ...size, bitDepth: codedBitDepth, color },
    hdrMetadata: isHdr ? mergeHdrMetadata(bitstream.hdrMetadata, header.hdrMetadata ?? {}) : {},
    info: {
      ...(await readDisplayInfo(track, size)),
      codedWidth: size.width,
      codedHeight: size.height,
      codec,
      hdr: dolbyVisionProfile ? 'dolbyVision' : getHdrFormat(color.transfer),
      dolbyVisionProfile,
      bitDepth: isHdr ? 10 : codedBitDepth,
      color,
      interlaced: bitstream.interlaced || Boolean(header.interlaced),
    },
  };
}

async function identifyCodec(
  track: InputVideoTrack,
  header: VideoTrackHeader,
): Promise<Pick<StreamConfig, 'codec' | 'codecString' | 'description'>> {
  if (header.codec) {
    return {
      codec: header.codec,
      codecString: LEGACY_CODEC_STRINGS[header.codec],
      description: header.description,
    };
  }
  const codec = await track.getCodec();
  const config = await track.getDecoderConfig();
  if (!codec || !config) {
    throw new AppError(
      'unsupportedCodec',
      `The video codec "${await track.getInternalCodecId()}" is not supported`,
    );
  }
  const description =
    codec === 'av1' ? header.description : config.description && toBytes(config.description);
  return { codec, codecString: config.codec, description };
}

function identifyDolbyVision(header: VideoTrackHeader, bitstream: BitstreamInfo): string | undefined {
  // Remuxing can lose the record. Only profile 5 has RPUs over a base layer with no stated transfer.
  const isBareProfile5 =
    bitstream.hasDolbyVisionRpu && !(bitstream.colorTags.transfer ?? header.colorTags?.transfer);
  const statedProfile = header.dolbyVisionRecord && readDolbyVisionProfile(header.dolbyVisionRecord);
  const profile = statedProfile ?? (isBareProfile5 ? '5.0' : undefined);
  if (profile && !hasCompatibleBaseLayer(profile)) {
    throw new AppError(
      'unsupportedDolbyVision',
      `Dolby Vision profile ${profile} has no compatible base layer`,
    );
  }
  return profile;
}

function getHdrFormat(transfer: number): HdrFormat {
  if (transfer === TRANSFER.pq) return 'hdr10';
  return transfer === TRANSFER.hlg ? 'hlg' : 'none';
}

function mergeHdrMetadata(...candidates: HdrMetadata[]): HdrMetadata {
  const findPayload = (name: keyof HdrMetadata) =>
    candidates
      .map((candidate) => candidate[name])
      .find((payload) => payload?.length === HDR_PAYLOAD_SIZES[name]);
  return {
    masteringDisplay: findPayload('masteringDisplay'),
    contentLightLevel: findPayload('contentLightLevel'),
  };
}

async function readDisplayInfo(track: InputVideoTrack, codedSize: Size): Promise<DisplayInfo> {
  const { num, den } = await track.getPixelAspectRatio();
  const pixelAspect = num > 0 && den > 0 ? num / den : 1;
  // Stretching one axis, rather than shrinking the other, discards no detail.
  const squarePixelSize = {
    width: Math.round(codedSize.width * Math.max(1, pixelAspect)),
    height: Math.round(codedSize.height * Math.max(1, 1 / pixelAspect)),
  };
  const rotationDeg = await track.getRotation();
  return { ...rotateSize(squarePixelSize, rotationDeg), rotationDeg, mirrored: await track.getFlip() };
}
