import { resolveChord } from '../../../src/lib/chords/resolveChord.js';
import { buildDiagramGeometry } from '../../../src/lib/diagram/geometry.js';
import { parseShape } from '../../support/shapes.js';

function buildGeometry(chordId, shape, leftHanded = false) {
  const { position } = resolveChord({ chordId, frets: parseShape(shape) }, 'highG');
  return buildDiagramGeometry(position, { tuning: 'highG', leftHanded });
}

test('base fret 1 has a nut and no fret number', () => {
  expect(buildGeometry('C_maj', '0003')).toMatchObject({ nut: { width: 70 }, baseFretLabel: null });
});

test('a higher base fret has a number and no nut', () => {
  expect(buildGeometry('C_maj', '5433')).toMatchObject({ nut: null, baseFretLabel: { text: '3' } });
});

test('left-handed mode mirrors the dots', () => {
  const { dots, width } = buildGeometry('G_maj', '0232');
  expect(buildGeometry('G_maj', '0232', true).dots).toEqual(
    dots.map((dot) => ({ ...dot, x: width - dot.x })),
  );
});

test('dots on the root note are flagged', () => {
  expect(buildGeometry('G_maj', '0232').dots.map((dot) => dot.isRoot)).toEqual([
    false,
    true,
    false,
  ]);
});

test.each([false, true])(
  'the barre covers the dots of finger 1 when leftHanded is %p',
  (leftHanded) => {
    const { barre, dots } = buildGeometry('B_m', '4222', leftHanded);
    const coveredDots = dots.filter(({ x }) => x > barre.x && x < barre.x + barre.width);
    expect(coveredDots.map((dot) => dot.text)).toEqual(['1', '1', '1']);
  },
);

test('a muted string has a marker', () => {
  expect(buildGeometry('D_dim', '121x').mutedMarkers).toHaveLength(1);
});
