import { execSync } from 'node:child_process';
import { test as setup } from '@playwright/test';

const BUILD_TIMEOUT_MS = 600_000;

setup('the release site and the dev site build', () => {
  setup.setTimeout(BUILD_TIMEOUT_MS);
  execSync('npm run build', { stdio: 'pipe' });
  execSync('npm run build -- --dev', { stdio: 'pipe' });
});
