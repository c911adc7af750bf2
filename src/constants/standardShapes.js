/**
 * Shapes that are taught first by convention although the position order ranks another one higher.
 * Keys are chord ids in G-C-E-A tuning; in other tunings each shape belongs to the transposed chord.
 */
export const STANDARD_SHAPES = {
  E_m: [0, 4, 3, 2],
  'C#_m7': [1, 1, 0, 2],
  'G#_m': [1, 3, 4, 2],
  'A#_maj7': [3, 2, 1, 0],
  'C#_dim': [0, 1, 0, 4],
  A_sus2: [2, 4, 0, 2],
  A_add9: [2, 1, 0, 2],
  D_m6: [2, 2, 1, 2],
  B_m7b5: [2, 2, 1, 2],
  E_7sus4: [2, 2, 0, 2],
};
