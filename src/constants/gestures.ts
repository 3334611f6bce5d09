/** From release to release: Android's double-tap timeout of 300 ms, plus the second touch. */
export const DOUBLE_TAP_INTERVAL_MS = 450;
