import { formatFrets } from '../chords/frets.js';

// Characters that a file system forbids or that a file URI does not escape.
const UNSAFE_CHARACTER_PATTERN = /[\u0000-\u001f\u007f/\\:*?"<>|[\]{}^`]+/g;

// At four UTF-8 bytes each, this stays under the 255-byte limit of a file name.
const MAX_STEM_CODE_POINT_COUNT = 60;

/** Builds a safe file name from any `title`: ("C6/9", "png") gives "C6-9.png". */
export function buildFileName(title, extension) {
  const stem = [...title.replace(UNSAFE_CHARACTER_PATTERN, '-')]
    .slice(0, MAX_STEM_CODE_POINT_COUNT)
    .join('')
    .replace(/^[\s.-]+|[\s.-]+$/g, '');
  return `${stem || 'Chords'}.${extension}`;
}

/** Builds "Fmaj7_pos1.mid", or "D7_2-0-2-0.mid" for a voicing outside the pager. */
export function buildPositionFileName(displayName, position, extension) {
  const positionText =
    position.index === null ? formatFrets(position.frets) : `pos${position.index}`;
  return buildFileName(`${displayName}_${positionText}`, extension);
}
