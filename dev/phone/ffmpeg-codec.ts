import type { CodecFramework } from '../../modules/burnish-codecs/types';
import type { FfmpegProcess } from './ffmpeg-process';

interface Session<Options, Header extends { byteLength: number }> {
  options: Options;
  ffmpeg: FfmpegProcess<Header>;
}

/** The life cycle that the stand-in decoder and encoder share. Like a native object, it throws once released. */
export abstract class FfmpegCodec<Options, Header extends { byteLength: number }> {
  private currentSession: Session<Options, Header> | undefined;

  constructor(protected readonly framework: CodecFramework) {}

  async configure(options: Options): Promise<void> {
    this.currentSession = { options, ffmpeg: this.startFfmpeg(options) };
  }

  release(): void {
    this.currentSession?.ffmpeg.kill();
    this.currentSession = undefined;
  }

  protected get session(): Session<Options, Header> {
    if (!this.currentSession) throw new Error('The codec is not configured, or has been released');
    return this.currentSession;
  }

  protected abstract startFfmpeg(options: Options): FfmpegProcess<Header>;
}
