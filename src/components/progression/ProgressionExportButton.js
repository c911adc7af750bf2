import { useSetting } from '../../contexts/StoresContext.js';
import { useHandoutActions } from '../../hooks/useHandoutActions.js';
import { useShareFile } from '../../hooks/useShareFile.js';
import { buildFileName } from '../../lib/export/fileNames.js';
import { encodeProgressionMidiFile } from '../../lib/export/midi.js';
import {
  formatCapoAdvice,
  formatProgressionTitle,
} from '../../lib/progressions/progressionLabels.js';
import { ExportButton } from '../layout/ExportButton.js';

export function ProgressionExportButton({ progression, steps }) {
  const { tempoBpm, transposition } = progression;
  const title = formatProgressionTitle(progression, useSetting('accidentals'));
  const strumMs = useSetting('strumMs');
  const shareFile = useShareFile();

  const handoutActions = useHandoutActions(() => ({
    title,
    note: formatCapoAdvice(transposition),
    chords: steps.map(({ reference, position }) => ({ ...reference, frets: position.frets })),
  }));

  function createMidiBytes() {
    const chords = steps.map(({ position }) => position.midiNotes);
    return encodeProgressionMidiFile(chords, { strumMs, tempoBpm });
  }

  const midiAction = {
    icon: 'musical-notes-outline',
    label: 'MIDI file',
    description: `Every chord, at ${tempoBpm} BPM`,
    onPress: () => shareFile(buildFileName(title, 'mid'), createMidiBytes),
  };
  return (
    <ExportButton
      title={`Export ${title}`}
      actions={[...handoutActions, midiAction]}
      disabled={steps.length === 0}
    />
  );
}
