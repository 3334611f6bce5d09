/** Browsers have no light haptic feedback. */
export function playLightHaptic(): void {}
