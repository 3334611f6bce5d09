/** Tiles and buttons on the call screen, which is dark green in both themes. */
export const CALL_SURFACE_COLOR = '#1F4636';
