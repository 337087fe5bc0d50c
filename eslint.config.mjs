import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const LAYERS = ['domain', 'data', 'services', 'infrastructure', 'ui'];
const ALLOWED_IMPORTS = {
  domain: [],
  data: ['domain'],
  services: ['domain'],
  infrastructure: ['domain'],
  ui: ['services', 'domain'],
};

function createLayerRule(layer) {
  const allowed = [layer, ...ALLOWED_IMPORTS[layer]];
  const forbidden = [...LAYERS.filter((name) => !allowed.includes(name)), 'dev', 'test', 'scripts'];
  const pattern = {
    regex: `^(\\.\\./)+(${forbidden.join('|')})(/|$)`,
    message: `src/${layer} may import only: ${allowed.join(', ')}.`,
  };
  return {
    files: [`src/${layer}/**/*.{ts,tsx}`],
    ignores: ['**/*.test.ts'],
    rules: { 'no-restricted-imports': ['error', { patterns: [pattern] }] },
  };
}

export default defineConfig(
  globalIgnores(['dist', 'build', 'dev/public', 'ios', 'android', 'test-results', '**/.expo']),
  js.configs.recommended,
  typescript.configs.recommended,
  { files: ['src/ui/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  LAYERS.map(createLayerRule),
  {
    // Metro and Expo load their configuration as CommonJS.
    files: ['**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
