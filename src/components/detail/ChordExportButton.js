import { THEME_COLORS } from '../../constants/theme.js';
import { useColors } from '../../contexts/ColorsContext.js';
import { useSetting } from '../../contexts/StoresContext.js';
import { useShareFile } from '../../hooks/useShareFile.js';
import { buildPositionFileName } from '../../lib/export/fileNames.js';
import { encodeMidiFile } from '../../lib/export/midi.js';
import { ExportButton } from '../layout/ExportButton.js';

export function ChordExportButton({ displayName, position, captureImage }) {
  const themeColors = useColors();
  const strumMs = useSetting('strumMs');
  const shareFile = useShareFile();

  const sharePosition = (extension, createBytes) =>
    shareFile(buildPositionFileName(displayName, position, extension), createBytes);

  const actions = [
    {
      icon: 'image-outline',
      label: 'PNG image',
      description: 'In the current theme',
      onPress: () => sharePosition('png', () => captureImage(themeColors)),
    },
    {
      icon: 'print-outline',
      label: 'PNG for printing',
      description: 'Black on white',
      onPress: () => sharePosition('png', () => captureImage(THEME_COLORS.print)),
    },
    {
      icon: 'musical-notes-outline',
      label: 'MIDI file',
      description: 'One strum, for a sequencer',
      onPress: () => sharePosition('mid', () => encodeMidiFile(position.midiNotes, strumMs)),
    },
  ];
  return <ExportButton title={`Export ${displayName}`} actions={actions} />;
}
