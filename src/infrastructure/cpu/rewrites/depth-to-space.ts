import type { NchwShape } from '../../onnx/shapes';
import { getInput, getNumberAttribute, getOutput } from '../../onnx/typed-graph';
import { addRowGather, type RewriteRule } from './rewrite-rule';

/** Interleaves the rows by copying them, and the columns with Transpose's fast path for moving one axis. */
export const rewriteDepthToSpace: RewriteRule = (builder, node, [input]) => {
  const blockSize = getNumberAttribute(node, 'blocksize');
  const [batchSize, , inputHeight, inputWidth] = getInput(node, 0).shape as NchwShape;
  const { shape } = getOutput(node);
  const [, channelCount, height] = shape as NchwShape;
  if (batchSize !== 1) return undefined;

  const columnPhases = addRowGather(
    builder,
    input,
    inputWidth,
    [blockSize, channelCount, height],
    (columnPhase, channel, row) => {
      const phase = (row % blockSize) * blockSize + columnPhase;
      const inputChannel =
        node.attributes.mode === 'CRD' ? channel * blockSize ** 2 + phase : phase * channelCount + channel;
      return inputChannel * inputHeight + Math.floor(row / blockSize);
    },
  );
  return builder.addReshape(builder.addNode('Transpose', [columnPhases], { perm: [1, 2, 3, 0] }), shape);
};
