import fs from 'node:fs';
import { PDFDocument } from 'pdf-lib';

import { launchChromium } from '../../scripts/launchChromium.js';
import { PAPER_SIZES } from '../../src/constants/export.js';
import { FONT_FAMILIES } from '../../src/constants/theme.js';
import { listFamilyChordIds } from '../../src/lib/chords/families.js';
import { renderHandoutHtml } from '../../src/lib/export/handoutHtml.js';

const TITLE = '<b>R&B</b>';
const SETTINGS = { tuning: 'highG', accidentals: 'flat', leftHanded: false };
const FONTS = Object.values(FONT_FAMILIES).map((family) => ({
  family,
  base64: fs.readFileSync(require.resolve(`../../assets/fonts/${family}.ttf`), 'base64'),
}));

let browser;

beforeAll(async () => {
  browser = await launchChromium();
});

afterAll(() => browser?.close());

async function openHandout(paperSize = PAPER_SIZES[0]) {
  const chords = listFamilyChordIds(10, 'all').map((chordId) => ({ chordId }));
  const page = await browser.newPage();
  await page.setContent(
    await renderHandoutHtml(
      { title: TITLE, chords },
      { settings: SETTINGS, paperSize, fonts: FONTS },
    ),
  );
  return page;
}

async function printHandout(paperSize) {
  return (await openHandout(paperSize)).pdf({ preferCSSPageSize: true });
}

test('a title with markup prints as typed', async () => {
  expect(await (await openHandout()).locator('h1').textContent()).toBe(TITLE);
});

test.each(PAPER_SIZES)('70 chords fill four $name pages', async (paperSize) => {
  const document = await PDFDocument.load(new Uint8Array(await printHandout(paperSize)));
  const expectedSize = {
    width: expect.closeTo(paperSize.width, -1),
    height: expect.closeTo(paperSize.height, -1),
  };
  expect(document.getPages().map((page) => page.getSize())).toEqual(Array(4).fill(expectedSize));
});

test('the PDF has no raster image', async () => {
  expect((await printHandout()).includes('/Subtype /Image')).toBe(false);
});

test('the PDF uses only the bundled fonts, for ♭ and ♯ too', async () => {
  const fontNames = (await printHandout())
    .toString('latin1')
    .match(/(?<=\/FontName \/\w+\+)[\w-]+/g);
  expect(new Set(fontNames)).toEqual(new Set(Object.values(FONT_FAMILIES)));
});
