export const STRUM_MS_RANGE = { min: 20, max: 120 };

/** The time between strings when they are plucked one at a time. */
export const PLUCK_INTERVAL_MS = 400;

export const BEATS_PER_CHORD = 2;
export const TEMPO_BPM_RANGE = { min: 40, max: 200 };
export const DEFAULT_TEMPO_BPM = 90;
