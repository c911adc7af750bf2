// Repetition in the patterns of this directory is bounded or stops at the next opening bracket, so
// that reading a song takes linear time.

const LINE_BREAK_PATTERN = /[\n\r\v\f\u0085\u2028\u2029]+/;

// Replacements that apply to the whole text, in order.
const TEXT_REPLACEMENTS = [
  // A ChordPro comment may list chords. Other directives and site markup never do.
  [/\{(?:c|ci|comment\w{0,8}):([^{}\n\r]*)\}/gi, '$1'],
  [/\{[^{}\n\r]*\}|\[\/?(ch|tab)\]|<\/?[a-z]{1,6}>/g, ' '],
  // Letters that name a section or stand for the copyright sign.
  [/\b(part|section|riff|verse|chorus) [A-D](?=[:\])]|$)|\[[A-D] (part|section)\]/gim, '$1'],
  [/\(C\) ?\d{4}/g, ' '],
];

const METADATA_PATTERN =
  /^(#|(?!key change)((\w{1,12} )?(title|artist|album|author|by|key|note|tuning|tempo|strum|strumming|pattern)( \w{1,12})? ?[:=]|(key|(\w{1,12} )?tuning)\b))/i;
const TABLATURE_PATTERN =
  /^[A-Ga-g][#b]?\d? {0,3}([|:]{1,2} ?\d{0,2}-|-{1,20}\d[^A-H]*$|-{6}[^A-H]*$)/;
const STRUM_NOTATION_PATTERN = /^(?=.*u)[dux\s,|/-]+$/i;

/** Splits normalized song `text` into trimmed lines without markup. */
export function splitSongLines(text) {
  return TEXT_REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  )
    .split(LINE_BREAK_PATTERN)
    .map((line) => line.trim());
}

/** Recognizes headers, tablature and strum notation, whose note letters are not chords. */
export function isAnnotationLine(line) {
  return (
    METADATA_PATTERN.test(line) || TABLATURE_PATTERN.test(line) || STRUM_NOTATION_PATTERN.test(line)
  );
}
