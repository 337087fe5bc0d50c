/** Renders the bundled sample clip and the two stills on the empty Home screen. Needs ffmpeg on PATH. */
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildSync } from 'esbuild';
import { chromium } from 'playwright-core';
import { CHROMIUM_FLAGS, findChromium } from '../support/chromium';
import { runInTemporaryDirectory } from '../support/temporary-directory';
import { DURATION_SECONDS, FPS, HEIGHT, SAMPLE_RATE, WIDTH } from './format';
import { synthesizeSoundtrack } from './soundtrack';

const OUTPUT_DIRECTORY = 'assets/sample';
const FONT_PATH = require.resolve('@expo-google-fonts/manrope/800ExtraBold/Manrope_800ExtraBold.ttf');
const FRAME_COUNT = DURATION_SECONDS * FPS;

async function renderFrames(frameDirectory: string): Promise<void> {
  const entryPoints = [join(__dirname, 'scene.ts')];
  const bundle = buildSync({ entryPoints, bundle: true, write: false, globalName: 'scene' });
  const browser = await chromium.launch({ executablePath: findChromium(), args: CHROMIUM_FLAGS });
  try {
    const page = await browser.newPage();
    await page.evaluate(
      async (base64) => {
        document.fonts.add(await new FontFace('Manrope', `url(data:font/ttf;base64,${base64})`).load());
      },
      readFileSync(FONT_PATH, 'base64'),
    );
    await page.addScriptTag({ content: bundle.outputFiles[0]!.text });
    for (let index = 0; index < FRAME_COUNT; index++) {
      const base64 = await page.evaluate<string>(`scene.renderFrame(${index / FPS})`);
      writeFileSync(join(frameDirectory, `${index}.jpg`), base64, 'base64');
    }
  } finally {
    await browser.close();
  }
}

function runFfmpeg(inputPath: string, options: string, outputName: string, input?: Float32Array): void {
  const inputOptions = ['-v', 'error', '-y', '-framerate', `${FPS}`, '-i', inputPath];
  execFileSync('ffmpeg', [...inputOptions, ...options.split(/\s+/), join(OUTPUT_DIRECTORY, outputName)], {
    input,
  });
}

async function renderSample(frameDirectory: string): Promise<void> {
  await renderFrames(frameDirectory);
  const clipOptions = `-f f32le -ar ${SAMPLE_RATE} -ac 1 -i pipe:0
      -vf scale=${WIDTH}:${HEIGHT}:flags=bicubic:out_color_matrix=bt709:out_range=tv,format=yuv420p
      -c:v libx264 -preset slow -tune animation -crf 23 -g ${2 * FPS} -colorspace bt709 -color_primaries bt709 -color_trc bt709
      -c:a aac -b:a 96k -ac 2 -movflags +faststart`;
  runFfmpeg(join(frameDirectory, '%d.jpg'), clipOptions, 'sample.mp4', synthesizeSoundtrack());

  const middleFrame = join(frameDirectory, `${FRAME_COUNT / 2}.jpg`);
  runFfmpeg(middleFrame, '-vf scale=1280:720 -quality 80', 'poster.webp');
  runFfmpeg(
    middleFrame,
    '-vf scale=128:72,format=bgra,scale=1280:720:flags=neighbor -lossless 1',
    'poster-coarse.webp',
  );
}

void runInTemporaryDirectory(renderSample);
