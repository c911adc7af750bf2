// Builds assets/fonts from Figtree, which has no ♭ or ♯, by adding both glyphs at its own weight.
const fs = require('node:fs');
const path = require('node:path');
const { createFont } = require('fonteditor-core');

const SOURCE_DIRECTORY = path.dirname(require.resolve('@expo-google-fonts/figtree/package.json'));
const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/fonts');

// Stroke widths are in font units: 1000 to the em, with capitals 700 high.
const WEIGHTS = [
  { name: 'Medium', sourceName: '500Medium', stem: 58, bar: 88 },
  { name: 'ExtraBold', sourceName: '800ExtraBold', stem: 84, bar: 122 },
];

// TrueType outlines run clockwise, and counterclockwise around a hole.
const createPoint = (x, y) => ({ x: Math.round(x), y: Math.round(y), onCurve: true });
const createControlPoint = (x, y) => ({ ...createPoint(x, y), onCurve: false });

function createParallelogram({ x, y, width, height, rise = 0 }) {
  return [
    createPoint(x, y),
    createPoint(x, y + height),
    createPoint(x + width, y + height + rise),
    createPoint(x + width, y + rise),
  ];
}

function drawSharp({ stem, bar }) {
  return [
    createParallelogram({ x: 155 - stem / 2, y: 40, width: stem, height: 690 }),
    createParallelogram({ x: 325 - stem / 2, y: 80, width: stem, height: 690 }),
    createParallelogram({ x: 40, y: 225 - bar / 2, width: 400, height: bar, rise: 105 }),
    createParallelogram({ x: 40, y: 480 - bar / 2, width: 400, height: bar, rise: 105 }),
  ];
}

function drawFlat({ stem, bar }) {
  const [left, right, bottom, top] = [55, 400, 60, 790];
  const stemRight = left + stem;
  const holeRight = right - 0.9 * bar;
  const holeTop = 500 - 0.8 * bar;
  const outline = [
    createPoint(left, bottom),
    createPoint(left, top),
    createPoint(stemRight, top),
    createPoint(stemRight, 440),
    createControlPoint(stemRight + 55, 500),
    createPoint(260, 500),
    createControlPoint(right, 500),
    createPoint(right, 370),
    createControlPoint(right, 215),
    createPoint(left + stem / 2, bottom),
  ];
  const hole = [
    createPoint(stemRight, bottom + bar),
    createControlPoint(holeRight, 270),
    createPoint(holeRight, 352),
    createControlPoint(holeRight, holeTop),
    createPoint(238, holeTop),
    createControlPoint(stemRight + 40, holeTop),
    createPoint(stemRight, holeTop - 65),
  ];
  return [outline, hole];
}

function createGlyph(name, character, contours) {
  const xs = contours.flat().map((point) => point.x);
  const ys = contours.flat().map((point) => point.y);
  const [xMin, xMax] = [Math.min(...xs), Math.max(...xs)];
  return {
    name,
    unicode: [character.codePointAt(0)],
    contours,
    xMin,
    xMax,
    yMin: Math.min(...ys),
    yMax: Math.max(...ys),
    leftSideBearing: xMin,
    advanceWidth: xMax + 30,
  };
}

function buildFont(weight) {
  const sourcePath = path.join(
    SOURCE_DIRECTORY,
    weight.sourceName,
    `Figtree_${weight.sourceName}.ttf`,
  );
  const options = { type: 'ttf', kerning: true };
  const font = createFont(fs.readFileSync(sourcePath), options);
  const tables = font.get();
  tables.glyf.push(
    createGlyph('flat', '♭', drawFlat(weight)),
    createGlyph('sharp', '♯', drawSharp(weight)),
  );
  Object.assign(tables.name, {
    fontFamily: `Koa Sans ${weight.name}`,
    preferredFamily: 'Koa Sans',
    fullName: `Koa Sans ${weight.name}`,
    postScriptName: `KoaSans-${weight.name}`,
    uniqueSubFamily: `KoaSans-${weight.name}`,
  });
  fs.writeFileSync(
    path.join(OUTPUT_DIRECTORY, `KoaSans-${weight.name}.ttf`),
    font.write({ ...options, toBuffer: true }),
  );
}

WEIGHTS.forEach(buildFont);
fs.copyFileSync(
  path.join(SOURCE_DIRECTORY, 'LICENSE_FONT'),
  path.join(OUTPUT_DIRECTORY, 'OFL.txt'),
);
