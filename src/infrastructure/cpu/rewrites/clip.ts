import type { RewriteRule } from './rewrite-rule';

/** Max and Min together are faster than Clip. */
export const rewriteClip: RewriteRule = (builder, _, [input, min, max]) => {
  const raised = min ? builder.addNode('Max', [input, min]) : input;
  return max ? builder.addNode('Min', [raised, max]) : raised;
};
