import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/theme.js';
import { useSetting } from '../../contexts/StoresContext.js';
import {
  formatChordName,
  formatChordNotes,
  formatSpokenName,
} from '../../lib/chords/chordNames.js';
import { listVoicingLabels } from '../../lib/chords/positionLabels.js';
import { NO_BASS_VOICING_LABEL, resolveChord } from '../../lib/chords/resolveChord.js';
import { describeDiagram } from '../../lib/diagram/describeDiagram.js';
import { AppText } from '../controls/AppText.js';
import { Badge } from '../controls/Badge.js';
import { Icon } from '../controls/Icon.js';
import { Touchable } from '../controls/Touchable.js';
import { useCardStyle } from '../layout/Card.js';
import { FretboardDiagram } from './FretboardDiagram.js';

/** A list row for a chord `reference`: a search result, a recent or a favourite. */
export const ChordRow = memo(function ChordRow({
  reference,
  caption,
  icon = 'chevron-forward',
  onSelect,
  ...touchableProps
}) {
  const accidentals = useSetting('accidentals');
  const currentTuning = useSetting('tuning');
  const tuning = reference.tuning ?? currentTuning;
  const { position, shownReference, isBassMissing } = resolveChord(reference, tuning);
  const matchLabel = isBassMissing ? NO_BASS_VOICING_LABEL : reference.label;
  const badges = [...new Set([matchLabel, ...listVoicingLabels(position)])].filter(Boolean);
  const label = [formatSpokenName(shownReference, accidentals), ...badges, caption]
    .filter(Boolean)
    .join(', ');

  return (
    <Touchable
      label={label}
      accessibilityHint={describeDiagram(position, tuning)}
      style={[useCardStyle(), styles.row]}
      onPress={() => onSelect(reference)}
      {...touchableProps}
    >
      <FretboardDiagram position={position} tuning={tuning} width={72} />
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <AppText variant="title">{formatChordName(shownReference, accidentals)}</AppText>
          {badges.map((badge) => (
            <Badge key={badge} text={badge} />
          ))}
        </View>
        <AppText color="secondaryText">{formatChordNotes(reference, accidentals)}</AppText>
        {caption && (
          <AppText variant="caption" color="secondaryText">
            {caption}
          </AppText>
        )}
      </View>
      <Icon name={icon} size={20} color="secondaryText" />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.sm, padding: SPACE.sm, paddingRight: SPACE.md },
  texts: { flex: 1, gap: 2 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
});
