/** A phone app's code is already on the device. */
export function enableOfflineCache(): void {}
