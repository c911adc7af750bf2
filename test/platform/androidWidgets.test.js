import { requestWidgetUpdate } from 'react-native-android-widget';

import { createFakeStorage } from '../fakes/fakeStorage.js';
import { renderAndroidWidget, runAndroidWidgetTask } from '../support/renderAndroidWidget.js';
import { createSnapshot, testWidgetContract } from '../support/widgetContract.js';

testWidgetContract(renderAndroidWidget);

test('a damaged stored snapshot draws the empty message', async () => {
  const storage = createFakeStorage({ 'widget-snapshot': '{"version":1,"data":{"recents":[{"cho' });
  expect((await runAndroidWidgetTask(storage, 'medium')).titles).toEqual([
    'Open a chord in the app.',
  ]);
});

test('writing a snapshot updates both kinds of widget', async () => {
  requestWidgetUpdate.mockClear();
  await renderAndroidWidget(createSnapshot(1), 'small');
  expect(requestWidgetUpdate.mock.calls.map(([{ widgetName }]) => widgetName)).toEqual([
    'LastChord',
    'RecentChords',
  ]);
});
