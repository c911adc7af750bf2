import { areFretsEqual } from '../chords/frets.js';
import { resolveChord } from '../chords/resolveChord.js';
import { findSmoothestPositions } from './smoothChanges.js';

/**
 * Returns `{ reference, position, isChosen, isBassMissing }` for each of `chords`. `isChosen` marks
 * a voicing that the player chose, which smooth changes leave as it is.
 */
export function resolveProgression(chords, { hasSmoothChanges, tuning }) {
  const steps = chords.map((reference) => {
    // A slash chord would otherwise default to a position that can be far up the neck.
    const resolvedChord = resolveChord({ ...reference, positionIndex: 1 }, tuning);
    const isChosen =
      Boolean(reference.frets) && areFretsEqual(reference.frets, resolvedChord.position.frets);
    return { ...resolvedChord, reference, isChosen };
  });
  if (!hasSmoothChanges) return steps;

  const positions = findSmoothestPositions(
    steps.map((step) => (step.isChosen ? [step.position] : step.positions)),
  );
  return steps.map((step, index) => ({ ...step, position: positions[index] }));
}
