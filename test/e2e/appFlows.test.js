import fs from 'node:fs';
import { PNG } from 'pngjs';

import { launchChromium } from '../../scripts/launchChromium.js';
import { serveDevExport } from '../../scripts/serveDevExport.js';
import { readMidiFile } from '../support/readMidiFile.js';

let server;
let browser;
let page;
let externalUrls;
let pageErrors;

beforeAll(async () => {
  server = await serveDevExport();
  browser = await launchChromium();
}, 900_000);

afterAll(async () => {
  await browser?.close();
  server?.close();
});

afterEach(async () => {
  await page.close();
  expect({ externalUrls, pageErrors }).toEqual({ externalUrls: [], pageErrors: [] });
});

/** Opens the app. Any request that would leave the local server is blocked and fails the test. */
async function openApp(urlPath, pageOptions) {
  externalUrls = [];
  pageErrors = [];
  page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    ...pageOptions,
  });
  page.on('pageerror', (error) => pageErrors.push(error.message));
  await page.route(
    (url) => url.origin !== server.origin,
    (route) => {
      externalUrls.push(route.request().url());
      return route.abort();
    },
  );
  await page.goto(server.origin + urlPath);
}

const findControl = (label) => page.getByLabel(label, { exact: true }).filter({ visible: true });
const readVisibleText = (pattern) =>
  page.getByText(pattern).filter({ visible: true }).textContent();

async function downloadExport(actionLabel) {
  await findControl('Export').click();
  // The sheet starts below the viewport, where a click would scroll the page to reach it.
  await page.waitForTimeout(1000);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    findControl(actionLabel).click(),
  ]);
  return fs.readFileSync(await download.path());
}

async function swipeLeft(locator) {
  const { y, height } = await locator.boundingBox();
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, x) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y: y + height / 2 }] });
  await dispatchTouch('touchStart', 300);
  for (let x = 280; x >= 60; x -= 20) await dispatchTouch('touchMove', x);
  await dispatchTouch('touchEnd', 60);
}

/** Runs in the page, and records the duration of any audio that starts to play. */
function recordPlayback() {
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function playAndRecord() {
    return play.call(this).then(() => {
      window.playedSeconds = this.duration;
    });
  };
}

test('acceptance check 10: browsing, search, audio and export work offline', async () => {
  await openApp('/');
  await findControl('D').click();
  await page.context().setOffline(true);

  await findControl('Search tab').click();
  await findControl('Search chords').fill('F maj7');
  await findControl('F major seven').click();
  await page.evaluate(recordPlayback);
  await findControl('Play').click();
  await page.waitForFunction(() => window.playedSeconds > 1.5);
  const midiBytes = await downloadExport('MIDI file');

  expect(readMidiFile(midiBytes).listEvents('noteOn')).toHaveLength(4);
  expect(await page.getByRole('alert').count()).toBe(0);
});

describe('acceptance check 9: a real capture of B♭ in dark mode', () => {
  test.each([
    ['PNG image', 2, '16191fff'],
    ['PNG image', 3, '16191fff'],
    ['PNG for printing', 2.625, 'ffffffff'],
  ])(
    '%s at pixel ratio %d is 1080 by 1350 on %s',
    async (actionLabel, deviceScaleFactor, background) => {
      await openApp('/chord/Bb_maj', { colorScheme: 'dark', deviceScaleFactor });
      const { width, height, data } = PNG.sync.read(await downloadExport(actionLabel));
      expect({ width, height, background: data.toString('hex', 0, 4) }).toEqual({
        width: 1080,
        height: 1350,
        background,
      });
    },
  );

  test('the image contains the root dots', async () => {
    await openApp('/chord/Bb_maj', { colorScheme: 'dark' });
    const { data } = PNG.sync.read(await downloadExport('PNG image'));
    expect(data.includes('4fc3b5ff', 0, 'hex')).toBe(true);
  });
});

test('dragging the diagram changes the position', async () => {
  await openApp('/chord/C_maj');
  await swipeLeft(page.getByRole('img'));
  expect(await readVisibleText(/^Position 2/)).toBe('Position 2 of 12');
});

test('dragging a recent deletes it', async () => {
  await openApp('/chord/C_maj');
  await page.waitForFunction(() => localStorage.getItem('koa-chords/recents'));
  await findControl('Back').click();
  await findControl('Recents tab').click();
  await swipeLeft(findControl(/^C major, Viewed/));
  expect(await readVisibleText(/will appear/)).toBe('Chords you open will appear here.');
});

test('Play is on a 320 by 568 screen without scrolling', async () => {
  await openApp('/chord/G%23_7sus4b9', { viewport: { width: 320, height: 568 } });
  const { y, height } = await findControl('Play').boundingBox();
  expect(y + height).toBeLessThanOrEqual(568);
});

test('the dev inspector opens an entry of the fake system search', async () => {
  await openApp('/');
  await findControl('D').waitFor();
  await page.keyboard.press('F2');
  await page.getByText('Am · A C E').click();
  expect(await readVisibleText(/^A minor$/)).toBe('A minor');
});
