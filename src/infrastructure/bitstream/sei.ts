import {
  getNalHeaderSize,
  getNalType,
  NAL_TYPES,
  removeEmulationPrevention,
  type NalCodec,
} from './nal-units';

export const SEI_TYPES = {
  recoveryPoint: 6,
  masteringDisplay: 137,
  contentLightLevel: 144,
  alternativeTransfer: 147,
} as const;

/** The payload of each SEI message among `nalUnits`, by payload type. Skips a message that ends early. */
export function readSeiMessages(codec: NalCodec, nalUnits: readonly Uint8Array[]): Map<number, Uint8Array> {
  const seiUnits = nalUnits.filter((nalUnit) => getNalType(codec, nalUnit) === NAL_TYPES[codec].sei);
  return new Map(
    seiUnits.flatMap((nalUnit) =>
      parseMessages(removeEmulationPrevention(nalUnit).subarray(getNalHeaderSize(codec))),
    ),
  );
}

function parseMessages(bytes: Uint8Array): [number, Uint8Array][] {
  const messages: [number, Uint8Array][] = [];
  let offset = 0;

  function readExtendedByte(): number {
    let value = 0;
    for (; bytes[offset] === 0xff; offset++) value += 0xff;
    return value + (bytes[offset++] ?? 0);
  }

  while (offset < bytes.length) {
    const type = readExtendedByte();
    const size = readExtendedByte();
    if (offset + size <= bytes.length) messages.push([type, bytes.subarray(offset, offset + size)]);
    offset += size;
  }
  return messages;
}
