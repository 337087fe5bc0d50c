// Builds the static site: dist/ from the release entry or, with --dev, build/dev-site/ from the dev entry.
import { parseArgs } from 'node:util';
import { buildEngine } from './support/build-engine';
import { runExpo } from './support/expo-cli';
import { resolveProjectPath } from './support/paths';

const { dev } = parseArgs({ options: { dev: { type: 'boolean' } } }).values;
const outputDirectory = resolveProjectPath(dev ? 'build/dev-site' : 'dist');

runExpo('export', dev ? 'dev' : 'release', ['--platform', 'web', '--output-dir', outputDirectory]);
void buildEngine(outputDirectory);
