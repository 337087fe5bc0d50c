import { toAppError, type AppError } from '../../domain/errors';

/** Lets a session reject its unsettled promises at once, without waiting for the work behind them. */
export class PendingOperations {
  private readonly rejecters = new Set<(error: AppError) => void>();
  private abortReason: AppError | undefined;

  get isAborted(): boolean {
    return this.abortReason !== undefined;
  }

  /** Settles as `operation` does, but always with an AppError, unless `abort` comes first. */
  track<Result>(operation: Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      if (this.abortReason) reject(this.abortReason);
      this.rejecters.add(reject);
      operation
        .then(resolve, (error: unknown) => reject(toAppError(error)))
        .then(() => this.rejecters.delete(reject));
    });
  }

  /** Rejects every tracked and future operation. The first reason is kept. */
  abort(reason: AppError): void {
    this.abortReason ??= reason;
    for (const reject of this.rejecters) reject(this.abortReason);
  }

  throwIfAborted(): void {
    if (this.abortReason) throw this.abortReason;
  }
}
