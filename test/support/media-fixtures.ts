import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { FixtureName } from '../fixtures/recipes';

export const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures/clips');

export function getFixturePath(name: FixtureName): string {
  return path.join(FIXTURE_DIRECTORY, name);
}

export function readFixture(name: FixtureName): Uint8Array {
  return new Uint8Array(readFileSync(getFixturePath(name)));
}
