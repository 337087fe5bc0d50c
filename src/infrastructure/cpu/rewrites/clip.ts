import type { RewriteRule } from './rewrite-rule';

/** Max and Min together are faster than Clip. */
export const rewriteClip: RewriteRule = (builder, _, [input, min, max]) => {
  if (!min && !max) return undefined;
  const raised = min ? builder.addNode('Max', [input, min]) : input;
  return max ? builder.addNode('Min', [raised, max]) : raised;
};
