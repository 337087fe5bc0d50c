import type { ErrorCode } from '../../domain/errors';
import type { ExportWarning } from '../../domain/export-rules';
import type { HdrFormat } from '../../domain/video';

export interface Message {
  title: string;
  /** The cause, and what to do next. */
  detail: string;
}

const CANNOT_OPEN = "This video can't be opened.";

export const ERROR_MESSAGES: Record<ErrorCode, Message> = {
  unreadable: { title: CANNOT_OPEN, detail: "The file is damaged or isn't a video. Try another one." },
  emptyFile: { title: CANNOT_OPEN, detail: 'The file is empty. Try copying or downloading it again.' },
  truncated: {
    title: CANNOT_OPEN,
    detail: 'Part of the file is missing. Try copying or downloading it again.',
  },
  drmProtected: { title: CANNOT_OPEN, detail: "It's copy-protected, like most bought or rented films." },
  noVideoTrack: { title: CANNOT_OPEN, detail: 'The file has no picture in it. Try another one.' },
  unsupportedCodec: {
    title: CANNOT_OPEN,
    detail: "It's in a format that can't be played here. Try an MP4 (H.264) copy of it.",
  },
  unsupportedDolbyVision: {
    title: CANNOT_OPEN,
    detail: 'It uses a kind of Dolby Vision whose colours would come out wrong. Try an HDR10 or HLG copy.',
  },
  sourceTooLarge: {
    title: CANNOT_OPEN,
    detail: "It's already larger than the largest video this device can make.",
  },
  sourceMissing: {
    title: 'Original no longer available',
    detail: 'Import the video again to enhance or compare it.',
  },
  hdrUnsupported: {
    title: "This device can't write HDR video.",
    detail: 'The colours would fade, so try this video on another device.',
  },
  frameRateUnsupported: {
    title: 'This frame rate is too high for this device.',
    detail: 'Choose a lower frame rate.',
  },
  notEnoughSpace: {
    title: 'Not enough space.',
    detail: 'Free up some storage, or use a shorter or smaller video.',
  },
  decoderFailed: {
    title: "Part of the video couldn't be read.",
    detail: 'The file may be damaged. Try trimming that part off.',
  },
  encoderFailed: {
    title: "The new video couldn't be written.",
    detail: 'Try a smaller scale or a lower frame rate.',
  },
  gpuUnavailable: {
    title: "This device can't enhance video.",
    detail:
      "Burnish does all its work on the device, and the graphics here don't support it. A system update may help, or try a newer device.",
  },
  gpuLost: {
    title: 'The graphics chip stopped responding.',
    detail: 'Close other apps and try again, perhaps at a smaller scale.',
  },
  busy: {
    title: 'A video is being enhanced.',
    detail: 'Burnish works on one at a time. Wait for it to finish, or cancel it.',
  },
  interrupted: {
    title: 'The export was interrupted.',
    detail: 'Burnish has to stay open while it works. Your settings are kept.',
  },
  cancelled: {
    title: 'Export cancelled',
    detail: 'The unfinished file was deleted. Your settings are kept.',
  },
  importPermissionDenied: {
    title: 'Allow Photos access to import',
    detail: 'Burnish opens only the videos you pick, and they stay on this device.',
  },
  savePermissionDenied: {
    title: 'Allow Photos access to save',
    detail: "Burnish only asks to add videos. It can't see your library.",
  },
  saveFailed: {
    title: "The video couldn't be saved.",
    detail: "It's still here in Burnish. Check your free space and try again.",
  },
  outputMissing: {
    title: 'The enhanced video was removed.',
    detail: "It's no longer stored in Burnish. Copies you saved or shared aren't affected.",
  },
  internal: { title: 'Something went wrong.', detail: 'Your original is untouched. Please try again.' },
};

export const HDR_LABELS: Record<HdrFormat, string> = {
  none: 'None',
  hdr10: 'HDR10',
  hlg: 'HLG',
  dolbyVision: 'Dolby Vision',
};

export function describeWarning(warning: ExportWarning, outputHdr: HdrFormat): Message {
  if (warning === 'audioTrackDropped') {
    return {
      title: "Some sound can't be kept.",
      detail: "An audio track in this video can't be copied and will be left out.",
    };
  }
  const format = outputHdr === 'none' ? 'standard video' : HDR_LABELS[outputHdr];
  return {
    title: `Dolby Vision will be saved as ${format}.`,
    detail: "This device can't write Dolby Vision, so the picture may look slightly different.",
  };
}
