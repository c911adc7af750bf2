import { StyleSheet, View } from 'react-native';

import { COLUMN_STYLE, MIN_TOUCH_SIZE, SPACE } from '../../constants/theme.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useSetting } from '../../contexts/StoresContext.js';
import { useShowToast } from '../../contexts/ToastContext.js';
import { ignoreFailure } from '../../lib/async.js';
import { formatChordName, formatChordNotes, formatFullName } from '../../lib/chords/chordNames.js';
import { convertAccidentalsToWords } from '../../lib/chords/notes.js';
import { spellChordTones } from '../../lib/chords/spelling.js';
import { AppText } from '../controls/AppText.js';
import { IconButton } from '../controls/Button.js';

/** The full name of a chord, its notes above their degrees, and the copy action. */
export function ChordSummary({ reference }) {
  const { clipboard } = useServices();
  const accidentals = useSetting('accidentals');
  const showToast = useShowToast();
  const fullName = formatFullName(reference, accidentals);

  async function copyChord() {
    const text = `${formatChordName(reference, accidentals)}: ${formatChordNotes(reference, accidentals)}`;
    const isCopied = await ignoreFailure(() => clipboard.copyText(text));
    showToast(isCopied ? `Copied ${text}` : "Couldn't copy the chord.");
  }

  return (
    <View style={styles.summary}>
      <AppText
        isCentered
        color="secondaryText"
        aria-label={convertAccidentalsToWords(fullName)}
        style={styles.fullName}
      >
        {fullName}
      </AppText>
      <View style={styles.toneLine}>
        <View style={styles.tones}>
          {spellChordTones(reference, accidentals).map(({ noteName, degree }, index) => (
            <View
              key={degree}
              accessible
              aria-label={`${convertAccidentalsToWords(noteName)}, degree ${convertAccidentalsToWords(degree)}`}
              style={styles.tone}
            >
              <AppText variant="title" color={index === 0 ? 'rootDot' : 'text'}>
                {noteName}
              </AppText>
              <AppText variant="caption" color="secondaryText">
                {degree}
              </AppText>
            </View>
          ))}
        </View>
        <IconButton
          icon="copy-outline"
          size={20}
          label="Copy chord name and notes"
          onPress={copyChord}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { ...COLUMN_STYLE, padding: SPACE.xs, paddingTop: SPACE.sm },
  fullName: { paddingHorizontal: SPACE.sm, paddingVertical: 2 },
  toneLine: { flexDirection: 'row', paddingLeft: MIN_TOUCH_SIZE },
  tones: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: SPACE.xs,
  },
  tone: { minWidth: 28, alignItems: 'center' },
});
