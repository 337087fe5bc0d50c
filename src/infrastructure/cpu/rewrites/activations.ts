/** onnxruntime computes Relu and LeakyRelu in place, which measures several times slower than these operators. */
import { getNumberAttribute } from '../../onnx/typed-graph';
import type { RewriteRule } from './rewrite-rule';

export const rewriteRelu: RewriteRule = (builder, _, [input]) => builder.addNode('Max', [input, 0]);

export const rewriteLeakyRelu: RewriteRule = (builder, node, [input]) =>
  builder.addNode('PRelu', [input, getNumberAttribute(node, 'alpha', 0.01)]);
