/** Words that differ between the phone app and a browser, by `VideoDelivery.saveTarget`. */
export const PLATFORM_WORDING = {
  photos: {
    saveLabel: 'Save to Photos',
    savedDetail: "It's in your photo library.",
    deleteAfterSaveDetail: 'Frees space once a video is safely in Photos',
    stayOpenHint: 'Keep Burnish open until it finishes.',
  },
  download: {
    saveLabel: 'Save video',
    savedDetail: 'Look for it with your downloads.',
    deleteAfterSaveDetail: 'Frees space when the browser confirms a save',
    stayOpenHint: 'You can switch tabs, but keep this one open.',
  },
} as const;
