import { VoicingGrid } from '../components/chords/VoicingGrid.js';
import { Screen } from '../components/layout/Screen.js';
import { useSetting } from '../contexts/StoresContext.js';
import { useOpenChord } from '../hooks/useOpenChord.js';
import { usePlayNotes } from '../hooks/usePlayNotes.js';
import { formatChordName, formatSpokenName } from '../lib/chords/chordNames.js';
import { listReferenceVoicings } from '../lib/chords/slashPositions.js';

/** The route parameters are a chord reference with its current `frets` and `tuning`. */
export function AllVoicingsScreen({ route }) {
  const reference = route.params;
  const accidentals = useSetting('accidentals');
  const openChord = useOpenChord();
  const playNotes = usePlayNotes();

  function openVoicing({ frets, midiNotes }) {
    openChord({ ...reference, frets });
    playNotes(midiNotes);
  }

  return (
    <Screen
      hasBackButton
      title={`${formatChordName(reference, accidentals)} voicings`}
      spokenTitle={`${formatSpokenName(reference, accidentals)} voicings`}
    >
      <VoicingGrid
        voicings={listReferenceVoicings(reference, reference.tuning)}
        tuning={reference.tuning}
        selectedFrets={reference.frets}
        onSelect={openVoicing}
      />
    </Screen>
  );
}
