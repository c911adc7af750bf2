export const MAX_PROGRESSION_CHORD_COUNT = 64;
export const MAX_SONG_LENGTH = 100_000;
export const MAX_TITLE_LENGTH = 100;
