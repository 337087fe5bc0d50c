import type { ComputeBackend } from '../../domain/ports/compute';
import { openDeviceContext, type DeviceContext } from './device-context';
import { GpuSession } from './gpu-session';

/** Runs graphs as fused WGSL. Sessions share one device, which is requested on first use and after a loss. */
export function createGpuBackend(gpu: GPU): ComputeBackend {
  let currentContext: Promise<DeviceContext> | undefined;
  const forgetContext = () => (currentContext = undefined);

  function openContext(): Promise<DeviceContext> {
    const context = openDeviceContext(gpu);
    context.then((opened) => opened.addLossListener(forgetContext), forgetContext);
    return context;
  }

  return { createSession: async () => new GpuSession(await (currentContext ??= openContext())) };
}
