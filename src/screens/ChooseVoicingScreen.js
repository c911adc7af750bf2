import { VoicingGrid } from '../components/chords/VoicingGrid.js';
import { TextButton } from '../components/controls/Button.js';
import { Screen } from '../components/layout/Screen.js';
import { useSetting } from '../contexts/StoresContext.js';
import { formatChordName, formatSpokenName } from '../lib/chords/chordNames.js';
import { listReferenceVoicings } from '../lib/chords/slashPositions.js';
import { setChordFrets } from '../lib/progressions/progression.js';

export function ChooseVoicingScreen({ navigation, route }) {
  const { progression, chordIndex, frets: currentFrets } = route.params;
  const reference = progression.chords[chordIndex];
  const accidentals = useSetting('accidentals');
  const tuning = useSetting('tuning');

  function chooseFrets(frets) {
    navigation.popTo('Progression', { progression: setChordFrets(progression, chordIndex, frets) });
  }

  return (
    <Screen
      hasBackButton
      title={formatChordName(reference, accidentals)}
      spokenTitle={`Choose a voicing of ${formatSpokenName(reference, accidentals)}`}
      actions={
        reference.frets && (
          <TextButton
            label="Let the app choose"
            text="Auto"
            onPress={() => chooseFrets(undefined)}
          />
        )
      }
    >
      <VoicingGrid
        voicings={listReferenceVoicings(reference, tuning)}
        tuning={tuning}
        selectedFrets={currentFrets}
        onSelect={({ frets }) => chooseFrets(frets)}
      />
    </Screen>
  );
}
