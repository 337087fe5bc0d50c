// The program that runs inside Hermes. It prints one line of JSON.
import './globals';
import { FULL_RECT } from '../../../src/domain/geometry';
import type { JobSettings } from '../../../src/domain/job';
import { createMedia } from '../../../src/infrastructure/media/media';
import { createModelLoader } from '../../../src/infrastructure/onnx/model-loader';
import { createPhoneCodecs } from '../../../src/infrastructure/phone/codecs/phone-codecs';
import { createVideoEngine } from '../../../src/services/engine/video-engine';
import { createMemoryFileStore } from '../../support/memory-file-store';
import { createCannedCodecModule } from '../support/canned-codec-module';
import { createNullGpuBackend } from '../support/null-gpu';

/** The command line cannot read files, so the test defines this. File contents are Latin-1 strings. */
declare const INPUT: { files: Record<string, string>; sourceNames: string[]; settings: JobSettings };

function readFile(name: string): Uint8Array {
  return Uint8Array.from(INPUT.files[name]!, (character) => character.charCodeAt(0));
}

async function runEngine(): Promise<Record<string, number[]>> {
  const files = createMemoryFileStore(
    Object.fromEntries(INPUT.sourceNames.map((name) => [name, readFile(name)])),
  );
  const engine = createVideoEngine({
    media: createMedia(files, createPhoneCodecs(createCannedCodecModule(readFile('key-frame.hevc')))),
    compute: createNullGpuBackend(),
    loadModel: createModelLoader(async (name) => readFile(`${name}.onnx`)),
    images: { createImage: async () => 'image', releaseImage: async () => {}, saveJpeg: async () => {} },
    getThermalState: () => 'nominal',
  });

  const outputs: Record<string, number[]> = {};
  for (const sourceUri of INPUT.sourceNames) {
    const { durationMs } = await engine.probe(sourceUri);
    const request = {
      sourceUri,
      settings: { ...INPUT.settings, trimEndMs: durationMs },
      outputBasePath: 'output',
    };
    await engine.renderStills(sourceUri, [0, durationMs / 2], 32);
    await engine.renderPreview(request, durationMs / 2, FULL_RECT);
    const { outputUri } = await engine.start(request, () => {});
    outputs[sourceUri] = Array.from(files.contents.get(outputUri)!);
  }
  return outputs;
}

runEngine().then(
  (outputs) => console.log(JSON.stringify({ outputs })),
  (error: Error) =>
    console.log(JSON.stringify({ error: `${error.stack}\n${(error.cause as Error)?.stack}` })),
);
