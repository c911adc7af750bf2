import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import { THEME_COLORS } from '../../constants/theme.js';
import { readStoredSnapshot, writeStoredSnapshot } from '../../lib/widgets/snapshotStorage.js';
import { AndroidWidget } from './AndroidWidget.js';

// These match the widget names in app.config.js.
const WIDGET_NAMES = ['LastChord', 'RecentChords'];

function renderThemedWidgets(snapshot, { width, height }) {
  const renderWidget = (colors) => (
    <AndroidWidget snapshot={snapshot} colors={colors} width={width} height={height} />
  );
  return { light: renderWidget(THEME_COLORS.light), dark: renderWidget(THEME_COLORS.dark) };
}

/**
 * Creates the Android widgets service. It also registers the headless task that draws a widget from
 * the stored snapshot when the launcher adds or resizes it, so call it while the bundle loads.
 */
export function createAndroidWidgets(storage) {
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    renderWidget(renderThemedWidgets(await readStoredSnapshot(storage), widgetInfo));
  });

  return {
    async writeSnapshot(snapshot) {
      await writeStoredSnapshot(storage, snapshot);
      const renderWidget = (widgetInfo) => renderThemedWidgets(snapshot, widgetInfo);
      await Promise.all(
        WIDGET_NAMES.map((widgetName) => requestWidgetUpdate({ widgetName, renderWidget })),
      );
    },
  };
}
