import { createWidget } from 'expo-widgets';

import { buildIosWidgetProps } from '../../lib/widgets/iosWidgetProps.js';
import { IosWidget } from './IosWidget.js';

/** Creates the iOS widgets service. The widget name matches the one in app.config.js. */
export function createIosWidgets() {
  const widget = createWidget('RecentChords', IosWidget);
  return {
    writeSnapshot: async (snapshot) => widget.updateSnapshot(buildIosWidgetProps(snapshot)),
  };
}
