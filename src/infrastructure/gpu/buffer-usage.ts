/** The values of GPUBufferUsage and GPUMapMode, which TypeScript's DOM library does not declare. */
const MAP_READ = 0x1;
const COPY_SRC = 0x4;
const COPY_DST = 0x8;
const UNIFORM = 0x40;
const STORAGE = 0x80;

export const BUFFER_USAGES = {
  storage: STORAGE | COPY_SRC | COPY_DST,
  uniform: UNIFORM | COPY_DST,
  readback: MAP_READ | COPY_DST,
};

export const MAP_MODE_READ = 0x1;

/** WebGPU copies and binds whole 32-bit words. */
export const WORD_BYTES = 4;
