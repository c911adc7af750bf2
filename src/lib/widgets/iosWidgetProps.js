import { THEME_COLORS } from '../../constants/theme.js';
import { buildDiagramGeometry, GRID_LINES } from '../diagram/geometry.js';
import { BARRE_OPACITY } from '../diagram/svgElements.js';

// The props are stored as a property list, which cannot hold null.
function removeNullFields(object) {
  return Object.fromEntries(Object.entries(object).filter(([, value]) => value !== null));
}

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
      geometry: removeNullFields(buildDiagramGeometry(recent, snapshot)),
    })),
  };
}
