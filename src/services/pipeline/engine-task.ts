import { throwIfAborted, toAppError } from '../../domain/errors';
import type { DeviceCapability } from '../../domain/capability';
import type { ComputeSession } from '../../domain/ports/compute';
import type { EngineAdapters } from '../../domain/ports/engine-adapters';
import type { Media, VideoInput } from '../../domain/ports/media';
import type { StoredPath } from '../../domain/video';

/** What one export or preview works with. */
export interface EngineTask extends EngineAdapters {
  capability: DeviceCapability;
  session: ComputeSession;
  signal: AbortSignal;
}

/** Runs `operation` in its own compute session, which is disposed when it ends or is aborted. */
export async function runTask<Result>(
  environment: Omit<EngineTask, 'session'>,
  operation: (task: EngineTask) => Promise<Result>,
): Promise<Result> {
  const { compute, signal } = environment;
  const session = await compute.createSession();
  const disposeSession = () => session.dispose();
  signal.addEventListener('abort', disposeSession);
  try {
    throwIfAborted(signal);
    return await operation({ ...environment, session });
  } catch (error) {
    // Using a disposed session fails in arbitrary ways, all of which mean "cancelled".
    throwIfAborted(signal);
    throw toAppError(error);
  } finally {
    signal.removeEventListener('abort', disposeSession);
    disposeSession();
  }
}

/** Runs `operation` on the opened file, and closes it afterwards. */
export async function readInput<Result>(
  media: Media,
  path: StoredPath,
  operation: (input: VideoInput) => Promise<Result>,
): Promise<Result> {
  const input = await media.openInput(path);
  return operation(input).finally(() => input.close());
}
