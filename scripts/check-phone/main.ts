// Checks the generated native projects and the release bundles. Run by .ci/check-phone.
import { runInTemporaryDirectory } from '../support/temporary-directory';
import { checkBundles } from './bundles';
import { checkNativeProjects } from './native-projects';

async function main(): Promise<void> {
  await runInTemporaryDirectory(checkNativeProjects);
  await runInTemporaryDirectory(checkBundles);
}

void main();
