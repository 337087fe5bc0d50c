import { useEffect, useEffectEvent, useState } from 'react';
import { toAppError, type ErrorCode } from '../../domain/errors';

export interface ResourceOptions<Value> {
  /** JSON values that identify the request. A change loads again. */
  key: unknown[];
  load(): Promise<Value>;
  /** Called when a load in flight is no longer needed. */
  cancel?(): void;
  /** Called once for each loaded value, when it is no longer rendered. */
  release?(value: Value): void;
  enabled?: boolean;
  debounceMs?: number;
}

export interface Resource<Value> {
  /** The last loaded value, which belongs to an earlier key while `isPending` or after an error. */
  value: Value | undefined;
  isPending: boolean;
  errorCode: ErrorCode | undefined;
  retry(): void;
}

/** Loads a value that may own temporary files, and keeps it until its successor has loaded. */
export function useResource<Value>(options: ResourceOptions<Value>): Resource<Value> {
  const { enabled = true, debounceMs = 0 } = options;
  const key = JSON.stringify(options.key);
  const [value, setValue] = useState<Value>();
  const [outcome, setOutcome] = useState<{ key: string; errorCode?: ErrorCode }>();
  const isPending = outcome?.key !== key;

  const load = useEffectEvent(() => options.load());
  const cancel = useEffectEvent(() => options.cancel?.());
  const release = useEffectEvent((loaded: Value) => options.release?.(loaded));

  useEffect(() => {
    if (!enabled || !isPending) return;
    let isCurrent = true;
    let isInFlight = false;
    const timer = setTimeout(async () => {
      isInFlight = true;
      try {
        const loaded = await load();
        if (!isCurrent) return release(loaded);
        setValue(loaded);
        setOutcome({ key });
      } catch (error) {
        if (isCurrent) setOutcome({ key, errorCode: toAppError(error).code });
      } finally {
        isInFlight = false;
      }
    }, debounceMs);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
      if (isInFlight) cancel();
    };
  }, [key, enabled, isPending, debounceMs]);

  useEffect(() => {
    if (value !== undefined) return () => release(value);
  }, [value]);

  return {
    value,
    isPending,
    errorCode: isPending ? undefined : outcome.errorCode,
    retry: () => setOutcome(undefined),
  };
}
