import { useWindowDimensions } from 'react-native';

import { SPACE } from '../constants/theme.js';

/** Fits as many cells of at least `minCellWidth` as possible, and two or more, across the window. */
export function useGridLayout({ minCellWidth, gap }) {
  const availableWidth = useWindowDimensions().width - 2 * SPACE.md;
  const columnCount = Math.max(2, Math.floor((availableWidth + gap) / (minCellWidth + gap)));
  return { columnCount, cellWidth: (availableWidth - gap * (columnCount - 1)) / columnCount };
}
