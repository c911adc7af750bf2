// Draws the app icon, the Android adaptive icon and the splash image into assets/.
const path = require('node:path');

const { launchChromium } = require('./launchChromium.js');

const ICON_SIZE = 1024;
const [BROWN, AMBER, CREAM] = ['#3A1F0B', '#F2A541', '#FFF1DB'];

const BODY_PATH =
  'M0-70C95-70 140-25 140 40C140 85 118 105 118 135C118 170 185 200 185 285C185 380 105 420 0 420' +
  'C-105 420-185 380-185 285C-185 200-118 170-118 135C-118 105-140 85-140 40C-140-25-95-70 0-70Z';

const SILHOUETTE = `
  <path d="${BODY_PATH}"/>
  <rect x="-40" y="-340" width="80" height="290"/>
  <rect x="-58" y="-480" width="116" height="160" rx="32"/>
  ${[-435, -370].map((y) => `<circle cx="-84" cy="${y}" r="19"/><circle cx="84" cy="${y}" r="19"/>`).join('')}`;

const CUTOUTS = '<circle cy="85" r="62"/><rect x="-68" y="262" width="136" height="38" rx="15"/>';

const STRINGS = [-27, -9, 9, 27]
  .map((x) => `<rect x="${x - 3}" y="-330" width="6" height="612" rx="3"/>`)
  .join('');

const IMAGES = [
  { fileName: 'icon.png', scale: 1, background: BROWN },
  // Android shows only the central two thirds of an adaptive icon.
  { fileName: 'adaptive-icon.png', scale: 0.66, background: 'none' },
  { fileName: 'splash-icon.png', scale: 1, background: 'none' },
];

function renderPage({ scale, background }) {
  return `<body style="margin: 0"><svg width="${ICON_SIZE}" height="${ICON_SIZE}" style="display: block">
    <rect width="100%" height="100%" fill="${background}"/>
    <g transform="translate(512 512) scale(${scale}) rotate(45) translate(0 10)">
      <mask id="cutouts"><g fill="white">${SILHOUETTE}</g><g fill="black">${CUTOUTS}</g></mask>
      <g fill="${AMBER}" mask="url(#cutouts)">${SILHOUETTE}</g>
      <g fill="${CREAM}">${STRINGS}</g>
    </g>
  </svg></body>`;
}

async function buildIcons() {
  const browser = await launchChromium();
  const page = await browser.newPage({ viewport: { width: ICON_SIZE, height: ICON_SIZE } });
  for (const image of IMAGES) {
    await page.setContent(renderPage(image));
    await page.screenshot({
      path: path.join(__dirname, '../assets', image.fileName),
      omitBackground: image.background === 'none',
    });
  }
  await browser.close();
}

buildIcons();
