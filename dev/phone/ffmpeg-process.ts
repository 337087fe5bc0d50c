import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { createInterface } from 'node:readline';
import { setImmediate } from 'node:timers/promises';

/** A frame or packet on stdout, as a line on stderr describes it. */
interface OutputHeader {
  byteLength: number;
}

const LOG_TAIL_LINE_COUNT = 8;

/** ffmpeg as a codec: input on stdin and output on stdout, with back-pressure on both. */
export class FfmpegProcess<Header extends OutputHeader> {
  private readonly child: ChildProcessWithoutNullStreams;
  private readonly events = new EventEmitter();
  private readonly headers: Header[] = [];
  private chunks: Buffer[] = [];
  private bufferedByteCount = 0;
  private logTail: string[] = [];
  private isClosed = false;

  /** `parseHeader` returns undefined for a line that describes no output. */
  constructor(commandArguments: string[], parseHeader: (line: string) => Header | undefined) {
    this.child = spawn('ffmpeg', ['-hide_banner', '-nostats', ...commandArguments]);
    const appendLog = (line: string) => (this.logTail = [...this.logTail, line].slice(-LOG_TAIL_LINE_COUNT));

    createInterface(this.child.stderr).on('line', (line) => {
      const header = parseHeader(line);
      if (header) this.headers.push(header);
      else appendLog(line);
      this.update();
    });
    this.child.stdout.on('data', (chunk: Buffer) => {
      this.chunks.push(chunk);
      this.bufferedByteCount += chunk.length;
      this.update();
    });
    this.child.stdin.on('drain', () => this.update()).on('error', (error) => appendLog(error.message));
    this.child.on('error', (error) => appendLog(error.message));
    this.child.on('close', () => {
      this.isClosed = true;
      this.update();
    });
  }

  /** Resolves to false, without writing, if ffmpeg takes no more input until its output has been read. */
  async write(data: Uint8Array): Promise<boolean> {
    await this.waitUntil(() => !this.child.stdin.writableNeedDrain || this.hasOutput());
    if (this.child.stdin.writableNeedDrain) return false;
    this.child.stdin.write(data);
    return true;
  }

  get isInputEnded(): boolean {
    return this.child.stdin.writableEnded;
  }

  endInput(): void {
    this.child.stdin.end();
  }

  /** Resolves to undefined if no output is ready or, after `endInput`, if none is left. */
  async read(): Promise<(Header & { data: Buffer }) | undefined> {
    await this.waitUntil(() => !this.isInputEnded || this.hasOutput());
    const header = this.hasOutput() ? this.headers.shift() : undefined;
    if (!header) return undefined;
    const buffered = Buffer.concat(this.chunks);
    this.chunks = [buffered.subarray(header.byteLength)];
    this.bufferedByteCount -= header.byteLength;
    this.update();
    return { ...header, data: buffered.subarray(0, header.byteLength) };
  }

  kill(): void {
    this.child.kill('SIGKILL');
    this.child.stdout.destroy();
  }

  private hasOutput(): boolean {
    return this.bufferedByteCount >= (this.headers[0]?.byteLength ?? Infinity);
  }

  private update(): void {
    if (this.hasOutput()) this.child.stdout.pause();
    else this.child.stdout.resume();
    this.events.emit('update');
  }

  private async waitUntil(condition: () => boolean): Promise<void> {
    // Like a native call, this always takes a turn of the event loop, in which the pipes deliver.
    await setImmediate();
    while (!condition() && !this.isClosed) await once(this.events, 'update');
    if (this.isClosed && this.child.exitCode !== 0) {
      const status = this.child.exitCode ?? this.child.signalCode;
      throw new Error(`ffmpeg exited with ${status}:\n${this.logTail.join('\n')}`);
    }
  }
}
