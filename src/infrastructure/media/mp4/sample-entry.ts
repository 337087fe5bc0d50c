import { AppError } from '../../../domain/errors';
import { decodeLatin1, readUint, sliceBytes } from '../../bitstream/bytes';
import { convertFixedPointMasteringDisplay } from '../../bitstream/mastering-display';
import { createColorTags, type ColorTags } from '../../bitstream/sequence-info';
import type { VideoTrackHeader } from '../track-header';
import { findBox, FULL_BOX_PREFIX_SIZE, parseBoxes, type Box } from './boxes';

/** The fixed fields of a VisualSampleEntry, which its child boxes follow. */
const VISUAL_FIELDS_SIZE = 78;
const H263_ENTRY_TYPES = ['s263', 'h263', 'H263'];
const DESCRIPTOR_TAGS = { elementaryStream: 3, decoderConfig: 4, decoderSpecificInfo: 5 };
const MPEG4_VISUAL_OBJECT_TYPE = 0x20;

export function parseVideoSampleEntries(entries: Box[]): VideoTrackHeader {
  const [entry] = entries;
  if (!entry) return {};
  // mediabunny decodes every sample with one entry's parameter sets, which would corrupt the others' frames.
  if (new Set(entries.map((other) => findDecoderRecord(other)?.join())).size > 1) {
    throw new AppError(
      'unsupportedCodec',
      `The video track switches between ${entries.length} sample descriptions`,
    );
  }
  const children = entry.payload.subarray(VISUAL_FIELDS_SIZE);
  const vp9MasteringDisplay = findFullBox(children, 'SmDm');
  return {
    ...identifyCodec(entry.type, children),
    colorTags: readColorBox(children) ?? readVp9ColorTags(children),
    hdrMetadata: {
      masteringDisplay:
        findBox(children, 'mdcv') ??
        (vp9MasteringDisplay && convertFixedPointMasteringDisplay(vp9MasteringDisplay)),
      contentLightLevel: findBox(children, 'clli') ?? findFullBox(children, 'CoLL'),
    },
    dolbyVisionRecord: findBox(children, 'dvcC') ?? findBox(children, 'dvvC') ?? findBox(children, 'dvwC'),
    interlaced: findBox(children, 'fiel')?.[0] === 2,
  };
}

function findDecoderRecord({ payload }: Box): Uint8Array | undefined {
  const children = payload.subarray(VISUAL_FIELDS_SIZE);
  return findBox(children, 'avcC') ?? findBox(children, 'hvcC');
}

function findFullBox(bytes: Uint8Array, type: string): Uint8Array | undefined {
  return findBox(bytes, type)?.subarray(FULL_BOX_PREFIX_SIZE);
}

function readColorBox(children: Uint8Array): ColorTags | undefined {
  // An entry may hold a second colr box, with an ICC profile.
  for (const { payload } of parseBoxes(children).filter(({ type }) => type === 'colr')) {
    const colorType = decodeLatin1(payload.subarray(0, 4));
    if (colorType !== 'nclx' && colorType !== 'nclc') continue;
    const rangeByte = colorType === 'nclx' ? payload[10] : undefined;
    const codePoints = [4, 6, 8].map((offset) => readUint(payload, offset, 2));
    return createColorTags(codePoints, rangeByte === undefined ? undefined : rangeByte >= 0x80);
  }
  return undefined;
}

function readVp9ColorTags(children: Uint8Array): ColorTags | undefined {
  const record = findFullBox(children, 'vpcC');
  return record && createColorTags([...record.subarray(3, 6)]);
}

function identifyCodec(
  entryType: string,
  children: Uint8Array,
): Pick<VideoTrackHeader, 'codec' | 'description'> {
  if (H263_ENTRY_TYPES.includes(entryType)) return { codec: 'h263' };
  const descriptors = findFullBox(children, 'esds');
  const decoderConfig = descriptors && readDecoderConfigDescriptor(descriptors);
  if (decoderConfig?.[0] === MPEG4_VISUAL_OBJECT_TYPE) {
    // 13 bytes of object type, buffer size and bitrates precede the VOL header.
    const description = readDescriptor(decoderConfig.subarray(13), DESCRIPTOR_TAGS.decoderSpecificInfo);
    return { codec: 'mpeg4', description };
  }
  return { description: findBox(children, 'av1C') };
}

function readDecoderConfigDescriptor(descriptors: Uint8Array): Uint8Array | undefined {
  const stream = readDescriptor(descriptors, DESCRIPTOR_TAGS.elementaryStream);
  if (!stream) return undefined;
  const flags = readUint(stream, 2, 1);
  let offset = 3;
  if (flags & 0x80) offset += 2; // dependsOn_ES_ID
  if (flags & 0x40) offset += 1 + readUint(stream, offset, 1); // URL
  if (flags & 0x20) offset += 2; // OCR_ES_Id
  return readDescriptor(stream.subarray(offset), DESCRIPTOR_TAGS.decoderConfig);
}

/** The body of the ISO/IEC 14496-1 descriptor that starts `bytes`, if it has `tag`. */
function readDescriptor(bytes: Uint8Array, tag: number): Uint8Array | undefined {
  if (bytes[0] !== tag) return undefined;
  let size = 0;
  for (let offset = 1; ; offset++) {
    const byte = readUint(bytes, offset, 1);
    size = size * 0x80 + (byte & 0x7f);
    if (byte < 0x80) return sliceBytes(bytes, offset + 1, size);
  }
}
