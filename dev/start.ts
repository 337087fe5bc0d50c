// Serves the app from the dev entry at http://localhost:8081.
import { buildEngine } from '../scripts/support/build-engine';
import { runExpo } from '../scripts/support/expo-cli';
import { resolveProjectPath } from '../scripts/support/paths';

void buildEngine(resolveProjectPath('dev/public')).then(() =>
  runExpo('start', 'dev', ['--web', '--localhost', ...process.argv.slice(2)]),
);
