import omitBy from 'lodash/omitBy.js';

import { THEME_COLORS } from '../../constants/theme.js';
import { buildDiagramGeometry, GRID_LINES } from '../diagram/geometry.js';
import { BARRE_OPACITY } from '../diagram/svgElements.js';

/** Converts a SharedSnapshot to all that the iOS widget needs, since it cannot import app code. */
export function buildIosWidgetProps(snapshot) {
  return {
    colors: { light: THEME_COLORS.light, dark: THEME_COLORS.dark },
    gridLines: GRID_LINES,
    barreOpacity: BARRE_OPACITY,
    chords: snapshot.recents.map((recent) => ({
      displayName: recent.displayName,
      url: recent.url,
      accessibilityLabel: recent.accessibilityLabel,
      // The props are stored as a property list, which cannot hold null.
      geometry: omitBy(buildDiagramGeometry(recent, snapshot), (value) => value === null),
    })),
  };
}
