import type { NativeCodecModule } from '../../../../modules/burnish-codecs/types';
import { MEDIA_CODEC_FORMAT } from './media-codec-format';
import type { StreamFormat } from './stream-format';
import { VIDEO_TOOLBOX_FORMAT } from './video-toolbox-format';

/** The native module, with the stream format that its framework uses. */
export interface CodecContext {
  nativeModule: NativeCodecModule;
  format: StreamFormat;
}

export function createCodecContext(nativeModule: NativeCodecModule): CodecContext {
  const format = nativeModule.framework === 'VideoToolbox' ? VIDEO_TOOLBOX_FORMAT : MEDIA_CODEC_FORMAT;
  return { nativeModule, format };
}
