import { GRID_LINES } from './geometry.js';

const MARKER_STROKE_WIDTH = 1.3;
const BARRE_ARC_STROKE_WIDTH = 1.8;
export const BARRE_OPACITY = 0.38;

// Half the cap height, as a fraction of the font size. SVG renderers disagree on
// dominant-baseline, so text is centred by moving its baseline.
const BASELINE_OFFSET = 0.35;

function buildRectanglePath({ x, y, width, height }) {
  return `M${x} ${y}h${width}v${height}h${-width}z`;
}

const GRID_PATH = GRID_LINES.map(buildRectanglePath).join('');

function buildRingPath({ x, y, radius }) {
  const halfCircle = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${halfCircle} ${2 * radius} 0${halfCircle} ${-2 * radius} 0`;
}

function buildCrossPath({ x, y, radius }) {
  const size = 2 * radius;
  return `M${x - radius} ${y - radius}l${size} ${size}m0 ${-size}l${-size} ${size}`;
}

function createStroke(pathData, stroke, strokeWidth) {
  const attributes = { d: pathData, fill: 'none', stroke, strokeWidth, strokeLinecap: 'round' };
  return { tag: 'path', attributes };
}

function createBarreElements({ barre, barreArc }, color) {
  const { x, y, width, height } = barreArc;
  return [
    {
      tag: 'rect',
      attributes: { ...barre, rx: barre.height / 2, fill: color, fillOpacity: BARRE_OPACITY },
    },
    createStroke(
      `M${x} ${y}q${width / 2} ${-2 * height} ${width} 0`,
      color,
      BARRE_ARC_STROKE_WIDTH,
    ),
  ];
}

/**
 * Converts `geometry` to SVG elements `{ tag, attributes, text? }` in paint order.
 * Attribute names are camel case.
 */
export function buildSvgElements(geometry, { colors, fontFamily }) {
  const { nut, baseFretLabel, barre, dots, openMarkers, mutedMarkers, stringLabels } = geometry;
  const markerPath = [...openMarkers.map(buildRingPath), ...mutedMarkers.map(buildCrossPath)].join(
    '',
  );

  const createText = ({ x, y, text, fontSize }, fill) => ({
    tag: 'text',
    attributes: {
      x,
      y: y + fontSize * BASELINE_OFFSET,
      fill,
      fontFamily,
      fontSize,
      textAnchor: 'middle',
    },
    text,
  });

  const createDot = ({ x, y, radius, isRoot }) => ({
    tag: 'circle',
    attributes: { cx: x, cy: y, r: radius, fill: isRoot ? colors.rootDot : colors.accent },
  });

  return [
    { tag: 'path', attributes: { d: GRID_PATH, fill: colors.fretboard } },
    nut && { tag: 'rect', attributes: { ...nut, fill: colors.text } },
    baseFretLabel && createText(baseFretLabel, colors.text),
    markerPath && createStroke(markerPath, colors.secondaryText, MARKER_STROKE_WIDTH),
    ...(barre ? createBarreElements(geometry, colors.accent) : []),
    ...dots.map(createDot),
    ...dots.map((dot) => createText(dot, colors.onAccent)),
    ...stringLabels.map((label) => createText(label, colors.text)),
  ].filter(Boolean);
}
