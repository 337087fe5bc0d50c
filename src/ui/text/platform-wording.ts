/** Words that differ between the phone app and a browser, by `VideoDelivery.saveTarget`. */
export const PLATFORM_WORDING = {
  photos: {
    saveLabel: 'Save to Photos',
    savedDetail: "It's in your photo library.",
    deleteAfterSaveDetail: 'Once they are safely in Photos',
    stayOpenHint: 'Keep Burnish open until it finishes.',
  },
  download: {
    saveLabel: 'Save video',
    savedDetail: 'Look for it with your downloads.',
    deleteAfterSaveDetail: 'Once the browser confirms the save',
    stayOpenHint: 'You can switch tabs, but keep this one open.',
  },
} as const;
