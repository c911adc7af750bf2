import { createFileSharer, MAX_EXPORT_FILE_COUNT } from '../../../src/lib/export/fileSharer.js';
import { createFakeFiles } from '../../fakes/fakeFiles.js';

function createSharer() {
  const services = { files: createFakeFiles(), sharing: { openShareSheet: jest.fn() } };
  const { shareFile } = createFileSharer(services);
  return { ...services, shareFile: (fileName) => shareFile(fileName, () => new Uint8Array(1)) };
}

test('an export that starts during another is ignored', async () => {
  const { shareFile } = createSharer();
  expect(await Promise.all([shareFile('C.mid'), shareFile('C.mid')])).toEqual(['done', 'busy']);
});

test('an export works after one has failed', async () => {
  const { sharing, shareFile } = createSharer();
  sharing.openShareSheet.mockRejectedValueOnce(new Error('Sharing is unavailable'));
  await shareFile('C.mid');
  expect(await shareFile('C.mid')).toBe('done');
});

test('100 different exports leave a bounded number of files', async () => {
  const { files, shareFile } = createSharer();
  for (let index = 0; index < 100; index += 1) await shareFile(`${index}.mid`);
  expect(files.bytesByUri.size).toBe(MAX_EXPORT_FILE_COUNT);
});
