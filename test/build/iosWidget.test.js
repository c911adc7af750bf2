import fs from 'node:fs';
import path from 'node:path';
import vm from 'node:vm';
import { createWidget } from 'expo-widgets';

import { runOfflineScript } from '../../scripts/runExpo.js';
import { createIosWidgets } from '../../src/platform/widgets/iosWidgets.js';
import { createSnapshot, testWidgetContract } from '../support/widgetContract.js';

// The widget runs in the real runtime of expo-widgets, which provides the SwiftUI components.
jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}));
jest.mock('expo-widgets', () => ({ createWidget: jest.fn() }));

const runtime = vm.createContext({ console });
const updateSnapshot = jest.fn();
let widgets;

beforeAll(() => {
  const packageDirectory = path.dirname(require.resolve('expo-widgets/package.json'));
  runOfflineScript(path.join(packageDirectory, 'scripts/build-bundle.mjs'), []);
  vm.runInContext(
    fs.readFileSync(path.join(packageDirectory, 'bundle/build/ExpoWidgets.bundle'), 'utf8'),
    runtime,
  );

  createWidget.mockReturnValue({ updateSnapshot });
  widgets = createIosWidgets();
  const [, layoutSource] = createWidget.mock.lastCall;
  vm.runInContext(`globalThis.__expoWidgetLayout = (${layoutSource});`, runtime);
}, 600_000);

function listNodes(node) {
  return node?.type ? [node, ...[node.props.children].flat(Infinity).flatMap(listNodes)] : [];
}

const findNodes = (tree, type) => listNodes(tree).filter((node) => node.type === type);
const findModifier = (node, type) => node.props.modifiers?.find(({ $type }) => $type === type);
const readText = (node) => node.props.text;

async function renderTree(snapshot, size, colorScheme = 'light') {
  await widgets.writeSnapshot(snapshot);
  const widgetFamily = size === 'small' ? 'systemSmall' : 'systemMedium';
  return runtime.__expoWidgetRender(updateSnapshot.mock.lastCall[0], { widgetFamily, colorScheme });
}

testWidgetContract(async (snapshot, size, colorScheme) => {
  const tree = await renderTree(snapshot, size, colorScheme);
  const links = findNodes(tree, 'LinkView');
  const isDot = (circle) => !findModifier(circle, 'strokeBorder');
  return {
    backgroundColor: findModifier(tree, 'containerBackground').style.color,
    titles: findNodes(tree, 'TextView')
      .map(readText)
      .filter((text) => !/^\d+$/.test(text)),
    dotCounts: links.map((link) => findNodes(link, 'CircleView').filter(isDot).length),
    urls: links.map((link) => link.props.destination),
    labels: listNodes(tree).flatMap(
      (node) => findModifier(node, 'accessibilityLabel')?.label ?? [],
    ),
  };
});

test('the gallery preview, which has no props, shows the empty message', () => {
  const tree = runtime.__expoWidgetRender({}, { widgetFamily: 'systemMedium' });
  expect(findNodes(tree, 'TextView').map(readText)).toEqual(['Open a chord in the app.']);
});

test('a finger number is offset once, to the centre of its dot', async () => {
  const tree = await renderTree(createSnapshot(1), 'small');
  const getLastOffset = (type) => findModifier(findNodes(tree, type).at(-1), 'offset');
  expect(['ZStackView', 'TextView'].map(getLastOffset)).toEqual([
    getLastOffset('CircleView'),
    undefined,
  ]);
});

test('the whole small widget is a link', async () => {
  const tree = await renderTree(createSnapshot(4), 'small');
  expect(findModifier(tree, 'widgetURL').url).toBe('chords://chord/C_maj?pos=1');
});

test('the props hold no null, which a property list cannot store', async () => {
  await widgets.writeSnapshot(createSnapshot(4));
  expect(
    JSON.stringify(updateSnapshot.mock.lastCall[0], (key, value) => value ?? null),
  ).not.toContain('null');
});
