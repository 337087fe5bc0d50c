import { cp } from 'node:fs/promises';
import { test as base, expect } from '@playwright/test';
import { resolveProjectPath } from '../../../scripts/support/paths';
import { serveDirectory } from '../../../scripts/support/static-server';
import { runInTemporaryDirectory } from '../../../scripts/support/temporary-directory';
import { AppDriver, type SiteUrls } from './app-driver';

export { expect };

/** Serves a copy of a built site from outside the checkout, for the duration of `operation`. */
export function runWithSite(
  buildDirectory: string,
  isolated: boolean,
  operation: (url: string) => Promise<void>,
): Promise<void> {
  return runInTemporaryDirectory(async (directory) => {
    await cp(resolveProjectPath(buildDirectory), directory, { recursive: true });
    const server = await serveDirectory(directory, { isolated });
    await operation(server.url).finally(server.close);
  });
}

/** A test that uses `app` fails if any page logs an error or throws. */
export const test = base.extend<{ app: AppDriver }, { siteUrls: SiteUrls }>({
  siteUrls: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    ({}, provide) =>
      runWithSite('dist', true, (release) =>
        runWithSite('build/dev-site', true, (dev) => provide({ release, dev })),
      ),
    { scope: 'worker' },
  ],

  async app({ page, context, siteUrls }, provide) {
    const errors: string[] = [];
    context.on('weberror', (webError) => errors.push(String(webError.error().stack)));
    context.on('console', (message) => {
      if (message.type() === 'error') errors.push(`${message.text()} (${message.location().url})`);
    });
    await provide(new AppDriver(page, siteUrls));
    expect(errors, 'console errors').toEqual([]);
  },
});
