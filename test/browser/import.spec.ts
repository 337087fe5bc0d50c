import { readFixture } from '../support/media-fixtures';
import { expect, test } from './support/fixtures';

const BAD_FILES = [
  {
    kind: 'a text file',
    bytes: new TextEncoder().encode('Not a video. '.repeat(50)),
    cause: "isn't a video",
  },
  { kind: 'an empty file', bytes: new Uint8Array(), cause: 'is empty' },
  { kind: 'an audio file', bytes: readFixture('audio-only.mp4'), cause: 'no picture' },
  { kind: 'an encrypted file', bytes: readFixture('encrypted.mp4'), cause: 'copy-protected' },
];

for (const { kind, bytes, cause } of BAD_FILES) {
  test(`${kind} is refused with its cause, and nothing is stored`, async ({ app, page }) => {
    await app.open();
    await app.importFile('clip.mp4', bytes);

    await expect(app.getText("This video can't be opened.")).toBeVisible();
    await expect(page.getByRole('alert')).toContainText(cause);
    expect(await app.listStoredFiles('sources')).toEqual([]);
  });
}

const ODD_NAMES = [
  {
    kind: 'reserved and non-Latin characters',
    fileName: '夏 🎆 50% #1 a:b?.MP4',
    expected: '夏 🎆 50% #1 a b 256x256.mp4',
  },
  { kind: 'only an extension', fileName: '.mp4', expected: 'Video 256x256.mp4' },
  {
    kind: '240 characters and no extension',
    fileName: 'w'.repeat(240),
    expected: `${'w'.repeat(50)} 256x256.mp4`,
  },
];

for (const { kind, fileName, expected } of ODD_NAMES) {
  test(`a file name with ${kind} gives a usable output name`, async ({ app }) => {
    await app.open();
    await app.importFixture('square.mp4', fileName);
    await app.runExport();

    expect((await app.saveOutput()).fileName).toBe(expected);
  });
}

test('denied photo access explains itself in the Import sheet', async ({ app }) => {
  await app.open('photos-denied');
  await app.pressButton('Import');
  await app.pressButton('From Photos');

  await expect(app.getText('Allow Photos access to import')).toBeVisible();
  await expect(app.getButton('Open Settings')).toBeVisible();
});
