import escapeHtml from 'lodash/escape.js';

import { HANDOUT_MARGIN_POINTS } from '../../constants/export.js';
import { FONT_FAMILIES, THEME_COLORS } from '../../constants/theme.js';
import { TUNINGS } from '../../constants/tunings.js';
import { mapInTimeSlices } from '../async.js';
import { formatChordName } from '../chords/chordNames.js';
import {
  formatTuningLabel,
  listVoicingLabels,
  spellStringNotes,
} from '../chords/positionLabels.js';
import { resolveChord } from '../chords/resolveChord.js';
import { spellChordTones } from '../chords/spelling.js';
import { buildDiagramGeometry } from '../diagram/geometry.js';
import { renderSvgMarkup } from '../diagram/svgMarkup.js';

// A song gets large diagrams and a chart gets many. Heights are in points.
const LAYOUTS = [
  { maxChordCount: 12, columnCount: 4, diagramHeight: 144 },
  { maxChordCount: Infinity, columnCount: 5, diagramHeight: 114 },
];

function renderFontFace({ family, base64 }) {
  return `@font-face { font-family: ${family}; src: url(data:font/ttf;base64,${base64}); }`;
}

// A figure is an inline block because no print engine splits a line box across pages, whereas
// WebKit ignores break-inside on grid and flex items.
function renderStyles(paperSize, chordCount) {
  const { columnCount, diagramHeight } = LAYOUTS.find(
    ({ maxChordCount }) => chordCount <= maxChordCount,
  );
  return `
    @page { size: ${paperSize.cssName}; margin: ${HANDOUT_MARGIN_POINTS}pt; }
    body { margin: 0; color: #000; background: #fff; font: 11pt ${FONT_FAMILIES.regular}, sans-serif; }
    header { padding-bottom: 8pt; border-bottom: 1pt solid #000; }
    h1, h2 { margin: 0; font: 22pt ${FONT_FAMILIES.heavy}, sans-serif; overflow-wrap: anywhere; }
    h2 { font-size: 13pt; }
    p { margin: 2pt 0 0; }
    figure { display: inline-block; width: ${100 / columnCount}%; margin: 0; padding-top: 12pt;
      text-align: center; vertical-align: top; break-inside: avoid; }
    svg { display: block; width: 92%; height: ${diagramHeight}pt; margin: 2pt auto 0; }
    figcaption { height: 12pt; font-size: 8pt; }`;
}

function renderFigure(reference, { accidentals, leftHanded }, hasMixedTunings) {
  const { tuning } = reference;
  const { position } = resolveChord(reference, tuning);
  const stringLabels = spellStringNotes(
    position.frets,
    spellChordTones(reference, accidentals),
    tuning,
  );
  const geometry = buildDiagramGeometry(position, { tuning, leftHanded, stringLabels });
  const labels = [
    ...(hasMixedTunings ? [TUNINGS[tuning].name] : []),
    ...listVoicingLabels(position),
  ];
  return [
    `<figure><h2>${escapeHtml(formatChordName(reference, accidentals))}</h2>`,
    renderSvgMarkup(geometry, { colors: THEME_COLORS.print, fontFamily: FONT_FAMILIES.heavy }),
    `<figcaption>${escapeHtml(labels.join(' · '))}</figcaption></figure>`,
  ].join('');
}

/**
 * Resolves to a printable page of `chords`, which are references that may carry their own `tuning`.
 * The optional `note` follows the tuning. Each of `fonts` is `{ family, base64 }`.
 */
export async function renderHandoutHtml({ title, note, chords }, { settings, paperSize, fonts }) {
  const references = chords.map((chord) => ({ tuning: settings.tuning, ...chord }));
  const tunings = [...new Set(references.map(({ tuning }) => tuning))];
  const details = [
    `Tuning: ${tunings.map(formatTuningLabel).join(', ')}`,
    settings.leftHanded && 'Left-handed',
    note,
  ];
  const figures = await mapInTimeSlices(references, (reference) =>
    renderFigure(reference, settings, tunings.length > 1),
  );
  return `<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <title>${escapeHtml(title)}</title>
    <style>${fonts.map(renderFontFace).join('')}${renderStyles(paperSize, chords.length)}</style>
  </head>
  <body>
    <header>
      <h1>${escapeHtml(title)}</h1>
      <p>${escapeHtml(details.filter(Boolean).join(' · '))}</p>
    </header>
    <main>${figures.join('')}</main>
  </body>
</html>`;
}
