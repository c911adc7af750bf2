import { registerWidgetTaskHandler } from 'react-native-android-widget';
import { buildWidgetTree } from 'react-native-android-widget/src/api/build-widget-tree';

import { createAndroidWidgets } from '../../src/platform/widgets/androidWidgets.js';
import { createFakeStorage } from '../fakes/fakeStorage.js';

const WIDGET_SIZES = { small: { width: 150, height: 150 }, medium: { width: 320, height: 150 } };

const listNodes = (node) => [node, ...(node.children ?? []).flatMap(listNodes)];

/** Runs the headless widget task on `storage`, and summarizes the tree that Android would draw. */
export async function runAndroidWidgetTask(storage, size, scheme = 'light') {
  createAndroidWidgets(storage);
  const [handleTask] = registerWidgetTaskHandler.mock.lastCall;
  const renderWidget = jest.fn();
  await handleTask({ widgetInfo: WIDGET_SIZES[size], renderWidget });

  const tree = buildWidgetTree(renderWidget.mock.lastCall[0][scheme]);
  const nodeProps = listNodes(tree).map(({ props }) => props);
  const links = nodeProps.filter(({ clickAction }) => clickAction === 'OPEN_URI');
  return {
    backgroundColor: tree.props.backgroundColor,
    titles: nodeProps.flatMap(({ text }) => text ?? []),
    dotCounts: nodeProps.flatMap(({ svgString }) => svgString?.match(/<circle/g).length ?? []),
    urls: links.map(({ clickActionData }) => clickActionData.uri),
    labels: links.map(({ accessibilityLabel }) => accessibilityLabel),
  };
}

/** Writes `snapshot` as the app does, and draws the widget as a later process would. */
export async function renderAndroidWidget(snapshot, size, scheme) {
  const storage = createFakeStorage();
  await createAndroidWidgets(storage).writeSnapshot(snapshot);
  return runAndroidWidgetTask(storage, size, scheme);
}
