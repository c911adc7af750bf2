import { buildFileName, buildPositionFileName } from '../../../src/lib/export/fileNames.js';

test.each([
  ['C♯m7', 'C♯m7_pos2.mid'],
  ['C6/9', 'C6-9_pos2.mid'],
  ['C/G', 'C-G_pos2.mid'],
])('%s is exported as %s', (displayName, expectedName) => {
  expect(buildPositionFileName(displayName, { index: 2 }, 'mid')).toBe(expectedName);
});

test('a voicing outside the pager is named by its frets', () => {
  expect(buildPositionFileName('G', { index: null, frets: [-1, 2, 3, 2] }, 'png')).toBe(
    'G_x-2-3-2.png',
  );
});

test.each([
  ['../../notes', 'notes.pdf'],
  ['<b>R&B</b>', 'b-R&B-b.pdf'],
  ['Aloha ʻOe [live] | 2', 'Aloha ʻOe -live- - 2.pdf'],
  ['...', 'Chords.pdf'],
])('the title %s becomes %s', (title, expectedName) => {
  expect(buildFileName(title, 'pdf')).toBe(expectedName);
});

test('a long title fits the file system limit', () => {
  expect(Buffer.byteLength(buildFileName('🎸'.repeat(100), 'pdf'))).toBeLessThanOrEqual(255);
});
