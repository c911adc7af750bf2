/** Tunings by id. `openMidiNotes` and `stringNames` list string 4 first. */
export const TUNINGS = {
  highG: { name: 'High G', openMidiNotes: [67, 60, 64, 69], stringNames: ['G', 'C', 'E', 'A'] },
  lowG: { name: 'Low G', openMidiNotes: [55, 60, 64, 69], stringNames: ['G', 'C', 'E', 'A'] },
  baritone: {
    name: 'Baritone',
    openMidiNotes: [50, 55, 59, 64],
    stringNames: ['D', 'G', 'B', 'E'],
  },
  dTuning: {
    name: 'D tuning',
    openMidiNotes: [69, 62, 66, 71],
    stringNames: ['A', 'D', 'F♯', 'B'],
  },
};

export const TUNING_IDS = Object.keys(TUNINGS);
