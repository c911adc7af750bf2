/** The size of an exported PNG, in pixels. */
export const IMAGE_SIZE = { width: 1080, height: 1350 };

/** Paper sizes in points of 1/72 inch. */
export const PAPER_SIZES = [
  { name: 'A4', description: '210 × 297 mm', cssName: 'A4', width: 595, height: 842 },
  { name: 'US Letter', description: '8.5 × 11 in', cssName: 'letter', width: 612, height: 792 },
];

export const HANDOUT_MARGIN_POINTS = 40;
