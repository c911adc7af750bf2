import {
  MUTED_FRET,
  OPEN_FRET,
  STRING_COUNT,
  WINDOW_FRET_COUNT,
} from '../../constants/fretboard.js';
import { TUNINGS } from '../../constants/tunings.js';
import { getChordById } from '../chords/catalog.js';
import { getPitchClass } from '../chords/notes.js';

// All lengths are in diagram units. A renderer scales them to its own width.
export const DIAGRAM_WIDTH = 120;
const DIAGRAM_HEIGHT = 132;
export const LABELLED_DIAGRAM_HEIGHT = 146;
export const STRING_SPACING = 23;

const FRET_SPACING = 22;
const BOARD_WIDTH = STRING_SPACING * (STRING_COUNT - 1);
const BOARD_HEIGHT = FRET_SPACING * WINDOW_FRET_COUNT;
const BOARD_LEFT = (DIAGRAM_WIDTH - BOARD_WIDTH) / 2;
const BOARD_TOP = 19;
const LINE_WIDTH = 1;
const NUT_HEIGHT = 3.5;
const DOT_RADIUS = 8.5;
const BARRE_ARC_HEIGHT = 6;
const MARKER_RADIUS = 3.8;
const MARKER_Y = 8;
const BASE_FRET_LABEL_X = 8;
const STRING_LABEL_Y = BOARD_TOP + BOARD_HEIGHT + 9;
const FONT_SIZES = { finger: 11, baseFret: 12, stringLabel: 8 };

const STRING_LINES = Array.from({ length: STRING_COUNT }, (_, columnIndex) => ({
  x: BOARD_LEFT + columnIndex * STRING_SPACING - LINE_WIDTH / 2,
  y: BOARD_TOP,
  width: LINE_WIDTH,
  height: BOARD_HEIGHT,
}));

const FRET_LINES = Array.from({ length: WINDOW_FRET_COUNT + 1 }, (_, rowIndex) => ({
  x: BOARD_LEFT - LINE_WIDTH / 2,
  y: BOARD_TOP + rowIndex * FRET_SPACING - LINE_WIDTH / 2,
  width: BOARD_WIDTH + LINE_WIDTH,
  height: LINE_WIDTH,
}));

/** The rectangles of the strings and frets, which are the same in every diagram. */
export const GRID_LINES = [...STRING_LINES, ...FRET_LINES];

const NUT = { ...FRET_LINES[0], y: BOARD_TOP + LINE_WIDTH / 2 - NUT_HEIGHT, height: NUT_HEIGHT };

/** Returns the left-to-right column of `stringIndex`, where index 0 is string 4. */
function getStringColumn(stringIndex, leftHanded) {
  return leftHanded ? STRING_COUNT - 1 - stringIndex : stringIndex;
}

function getFretY(fret, baseFret) {
  return BOARD_TOP + (fret - baseFret + 0.5) * FRET_SPACING;
}

function buildBarreRectangle({ barre, baseFret }, stringXs) {
  const fromX = stringXs[STRING_COUNT - barre.fromString];
  const toX = stringXs[STRING_COUNT - barre.toString];
  return {
    x: Math.min(fromX, toX) - DOT_RADIUS,
    y: getFretY(barre.fret, baseFret) - DOT_RADIUS,
    width: Math.abs(toX - fromX) + 2 * DOT_RADIUS,
    height: 2 * DOT_RADIUS,
  };
}

/** The arc rests on the barre. At fret 1 it goes above the nut, as in printed charts. */
function buildBarreArc(barreRectangle, barreFret) {
  return {
    x: barreRectangle.x + DOT_RADIUS,
    y: barreFret === 1 ? NUT.y - NUT_HEIGHT : barreRectangle.y,
    width: barreRectangle.width - 2 * DOT_RADIUS,
    height: BARRE_ARC_HEIGHT,
  };
}

function buildBaseFretLabel(baseFret) {
  return {
    x: BASE_FRET_LABEL_X,
    y: getFretY(baseFret, baseFret),
    text: String(baseFret),
    fontSize: FONT_SIZES.baseFret,
  };
}

/**
 * Lays out the diagram of `position`. Rectangles are `{ x, y, width, height }` from their top-left
 * corner; dots, markers and labels are centred on `{ x, y }`. The optional `stringLabels`, string 4
 * first, go under the strings.
 */
export function buildDiagramGeometry(position, { tuning, leftHanded, stringLabels = [] }) {
  const { frets, fingers, baseFret } = position;
  const { root } = getChordById(position.chordId);
  const { openMidiNotes } = TUNINGS[tuning];
  const stringXs = frets.map(
    (_, stringIndex) => BOARD_LEFT + getStringColumn(stringIndex, leftHanded) * STRING_SPACING,
  );

  const barre = position.barre ? buildBarreRectangle(position, stringXs) : null;

  const buildMarkers = (markedFret) =>
    stringXs
      .filter((_, stringIndex) => frets[stringIndex] === markedFret)
      .map((x) => ({ x, y: MARKER_Y, radius: MARKER_RADIUS }));

  const buildDot = (fret, stringIndex) => ({
    x: stringXs[stringIndex],
    y: getFretY(fret, baseFret),
    radius: DOT_RADIUS,
    text: String(fingers[stringIndex]),
    fontSize: FONT_SIZES.finger,
    isRoot: getPitchClass(openMidiNotes[stringIndex] + fret) === root,
  });

  return {
    width: DIAGRAM_WIDTH,
    height: stringLabels.length > 0 ? LABELLED_DIAGRAM_HEIGHT : DIAGRAM_HEIGHT,
    nut: baseFret === 1 ? NUT : null,
    baseFretLabel: baseFret === 1 ? null : buildBaseFretLabel(baseFret),
    barre,
    barreArc: barre && buildBarreArc(barre, position.barre.fret),
    dots: frets.flatMap((fret, stringIndex) =>
      fret > OPEN_FRET ? buildDot(fret, stringIndex) : [],
    ),
    openMarkers: buildMarkers(OPEN_FRET),
    mutedMarkers: buildMarkers(MUTED_FRET),
    stringLabels: stringLabels.map((text, stringIndex) => ({
      x: stringXs[stringIndex],
      y: STRING_LABEL_Y,
      text,
      fontSize: FONT_SIZES.stringLabel,
    })),
  };
}
