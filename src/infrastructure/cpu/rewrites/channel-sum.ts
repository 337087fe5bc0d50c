import { getReducedAxes } from '../../onnx/operator-parameters';
import { getInput, getOutput } from '../../onnx/typed-graph';
import type { RewriteRule } from './rewrite-rule';

/** ReduceSum over a few channels is several times slower than a 1×1 convolution with weights of 1. */
export const rewriteChannelSum: RewriteRule = (builder, node, [input]) => {
  const { shape } = getInput(node, 0);
  const isNchw = shape.length === 4 && getOutput(node).shape.length === 4;
  if (!isNchw || getReducedAxes(node).some((axis) => axis !== 1)) return undefined;
  const channelCount = shape[1]!;
  const weights = builder.addFloats(new Float32Array(channelCount).fill(1), [1, channelCount, 1, 1]);
  return builder.addNode('Conv', [input, weights]);
};
