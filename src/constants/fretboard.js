export const STRING_COUNT = 4;
export const MAX_FRET = 15;

/** The number of frets that a diagram shows. */
export const WINDOW_FRET_COUNT = 5;

/** Values of `frets[stringIndex]` for a string that no finger stops. */
export const MUTED_FRET = -1;
export const OPEN_FRET = 0;

/** The number of frets that four fingers cover without a stretch. */
export const HAND_FRET_COUNT = 4;
