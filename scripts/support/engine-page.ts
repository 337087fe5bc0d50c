import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { chromium, type Page } from 'playwright-core';
import { buildEngine } from './build-engine';
import { CHROMIUM_FLAGS, findChromium } from './chromium';
import { serveDirectory } from './static-server';
import { runInTemporaryDirectory } from './temporary-directory';

export interface EnginePageOptions {
  /** The page's script, relative to the repository root. */
  entryPoint: string;
  chromiumFlags: string[];
}

const PAGE_HTML =
  '<!doctype html><link rel="icon" href="data:,"><input type="file"><script type="module" src="/engine/page.js"></script>';

/** Runs `operation` on a headless Chromium page that has the engine's files and one script, but no app. */
export function runInEnginePage<Result>(
  { entryPoint, chromiumFlags }: EnginePageOptions,
  operation: (page: Page) => Promise<Result>,
): Promise<Result> {
  return runInTemporaryDirectory(async (directory) => {
    const siteDirectory = path.join(directory, 'site');
    await mkdir(siteDirectory);
    const [context, server] = await Promise.all([
      // A persistent profile keeps the origin private file system on disk rather than in memory.
      chromium.launchPersistentContext(path.join(directory, 'profile'), {
        executablePath: findChromium(),
        // An app window has no address bar, whose renderer costs a second of CPU time at start-up.
        args: [...CHROMIUM_FLAGS, ...chromiumFlags, '--app=data:,'],
      }),
      serveDirectory(siteDirectory),
      buildEngine(siteDirectory, { page: entryPoint }),
      writeFile(path.join(siteDirectory, 'index.html'), PAGE_HTML),
    ]);
    try {
      const page = context.pages()[0] ?? (await context.newPage());
      await page.goto(server.url);
      return await operation(page);
    } finally {
      server.close();
      await context.close();
    }
  });
}
