import type { GraphRunner } from './graph-runner';

/** Lends each runner to one task at a time, oldest task first, so that frames finish in order. */
export class RunnerPool {
  readonly size: number;
  private readonly idleRunners: GraphRunner[];
  private readonly waiters: { sequenceNumber: number; resolve: (runner: GraphRunner) => void }[] = [];
  private sequenceCount = 0;

  constructor(runners: GraphRunner[]) {
    if (runners.length === 0) throw new Error('runners must not be empty');
    this.size = runners.length;
    this.idleRunners = [...runners];
  }

  /** Called when a task is enqueued, which may be long before its inputs are ready. */
  takeSequenceNumber(): number {
    return this.sequenceCount++;
  }

  async acquire(sequenceNumber: number): Promise<GraphRunner> {
    return (
      this.idleRunners.pop() ??
      new Promise((resolve) => {
        this.waiters.push({ sequenceNumber, resolve });
        this.waiters.sort((first, second) => first.sequenceNumber - second.sequenceNumber);
      })
    );
  }

  release(runner: GraphRunner): void {
    const waiter = this.waiters.shift();
    if (waiter) waiter.resolve(runner);
    else this.idleRunners.push(runner);
  }
}
