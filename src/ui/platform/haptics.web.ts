// A browser offers only a plain vibration, which is too coarse to use as feedback.

export function playSelectionHaptic(): void {}

export function playSuccessHaptic(): void {}
