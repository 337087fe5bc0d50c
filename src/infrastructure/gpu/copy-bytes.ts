import { WORD_BYTES } from './buffer-usage';
import type { BufferCopy } from './command-queue';
import type { SessionResources } from './session-memory';

const WORKGROUP_WIDTH = 64;
const WORKGROUPS_PER_ROW = 16;
const WORDS_PER_ROW = WORKGROUP_WIDTH * WORKGROUPS_PER_ROW;

const SOURCE = /* wgsl */ `
struct Copy { sourceOffset: u32, targetOffset: u32, byteLength: u32 }
@group(0) @binding(0) var<uniform> copy: Copy;
@group(0) @binding(1) var<storage, read> sourceWords: array<u32>;
@group(0) @binding(2) var<storage, read_write> targetWords: array<u32>;

@compute @workgroup_size(${WORKGROUP_WIDTH})
fn main(@builtin(global_invocation_id) thread: vec3<u32>) {
  let wordIndex = copy.targetOffset / 4 + thread.y * ${WORDS_PER_ROW} + thread.x;
  let start = max(wordIndex * 4, copy.targetOffset);
  let end = min(wordIndex * 4 + 4, copy.targetOffset + copy.byteLength);
  if (start >= end) { return; }
  var word = targetWords[wordIndex];
  for (var offset = start; offset < end; offset++) {
    let sourceOffset = offset - copy.targetOffset + copy.sourceOffset;
    word = insertBits(word, sourceWords[sourceOffset / 4] >> (sourceOffset % 4 * 8), offset % 4 * 8, 8);
  }
  targetWords[wordIndex] = word;
}`;

const pipelines = new WeakMap<object, GPUComputePipeline>();

/** Enqueues a copy of any byte range. WebGPU's own copy command handles only whole words. */
export function copyBytes(resources: SessionResources, copy: BufferCopy): void {
  const { context, queue, memory } = resources;
  const range = Uint32Array.of(copy.sourceOffset, copy.targetOffset, copy.byteLength);
  if (range.every((value) => value % WORD_BYTES === 0)) {
    queue.addCopy(copy);
    return;
  }

  const pipeline = pipelines.get(context) ?? createPipeline(context.device);
  pipelines.set(context, pipeline);
  const uniform = memory.uniforms.acquire(range.byteLength);
  memory.writeBuffer(uniform, range);
  const entries = [uniform, copy.source, copy.target].map((buffer, binding) => ({
    binding,
    resource: { buffer },
  }));
  const maxWordCount = Math.ceil(copy.byteLength / WORD_BYTES) + 1;
  queue.addDispatch({
    pipeline,
    getBindGroup: () => context.device.createBindGroup({ layout: pipeline.getBindGroupLayout(0), entries }),
    workgroups: { width: WORKGROUPS_PER_ROW, height: Math.ceil(maxWordCount / WORDS_PER_ROW), depth: 1 },
    work: copy.byteLength,
  });
  memory.uniforms.release(uniform);
}

function createPipeline(device: GPUDevice): GPUComputePipeline {
  const label = 'copy bytes';
  const module = device.createShaderModule({ label, code: SOURCE });
  return device.createComputePipeline({ label, layout: 'auto', compute: { module, entryPoint: 'main' } });
}
