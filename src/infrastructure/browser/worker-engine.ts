import { expose, proxy, wrap } from 'comlink';
import { AppError, toAppError, type ErrorCode } from '../../domain/errors';
import type { VideoEngine } from '../../domain/ports/video-engine';

type Method = keyof VideoEngine;
/** Comlink keeps only the name and message of a thrown error, so failures travel as values. */
type Reply = { value: unknown } | { code: ErrorCode; message: string };
type Dispatcher = (method: Method, ...parameters: unknown[]) => Promise<Reply>;

/** Worker side: serves calls from `connectToEngine`. */
export function exposeEngine(engine: VideoEngine): void {
  const dispatchCall: Dispatcher = async (method, ...parameters) => {
    try {
      return { value: await Reflect.apply(engine[method], engine, parameters) };
    } catch (error) {
      const { code, message } = toAppError(error);
      return { code, message };
    }
  };
  expose(dispatchCall);
}

/** Page side: a VideoEngine that forwards every call to `worker`. */
export function connectToEngine(worker: Worker): VideoEngine {
  const dispatchCall = wrap<Dispatcher>(worker);
  // Without this check, calls to a worker whose script did not load would never settle.
  const startup = new Promise((resolve, reject) => {
    worker.addEventListener('error', () =>
      reject(new AppError('internal', 'The engine worker failed to start')),
    );
    dispatchCall('capabilities').then(resolve, reject);
  });

  function forwardMethod<Name extends Method>(method: Name): VideoEngine[Name] {
    const callWorker = async (...parameters: unknown[]) => {
      await startup;
      const reply = await dispatchCall(method, ...parameters);
      if ('code' in reply) throw new AppError(reply.code, reply.message);
      return reply.value;
    };
    return callWorker as VideoEngine[Name];
  }

  return {
    capabilities: forwardMethod('capabilities'),
    probe: forwardMethod('probe'),
    renderPreview: forwardMethod('renderPreview'),
    renderComparison: forwardMethod('renderComparison'),
    renderMotionPreview: forwardMethod('renderMotionPreview'),
    estimateFrameTime: forwardMethod('estimateFrameTime'),
    cancelPreview: forwardMethod('cancelPreview'),
    renderStills: forwardMethod('renderStills'),
    saveThumbnail: forwardMethod('saveThumbnail'),
    releaseImages: forwardMethod('releaseImages'),
    start: (request, onProgress) => forwardMethod('start')(request, proxy(onProgress)),
    cancel: forwardMethod('cancel'),
  };
}
