import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/theme.js';
import { TUNINGS } from '../../constants/tunings.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { formatPositionLabel, listVoicingLabels } from '../../lib/chords/positionLabels.js';
import { NO_BASS_VOICING_LABEL } from '../../lib/chords/resolveChord.js';
import { describeDiagram } from '../../lib/diagram/describeDiagram.js';
import { AppText } from '../controls/AppText.js';
import { Badge } from '../controls/Badge.js';
import { TextButton } from '../controls/Button.js';

export function PositionCaption({ resolvedChord, tuning, onOpenAllVoicings }) {
  const { position, positions, isBassMissing } = resolvedChord;
  const positionLabel = formatPositionLabel(position, positions.length);
  useAnnouncement(`${positionLabel}: ${describeDiagram(position, tuning)}`);
  return (
    <View style={styles.caption}>
      <View style={styles.texts}>
        <AppText variant="label">{positionLabel}</AppText>
        <View style={styles.details}>
          <AppText variant="caption" color="secondaryText">
            {`Base fret ${position.baseFret} · ${TUNINGS[tuning].name}`}
          </AppText>
          {listVoicingLabels(position).map((label) => (
            <Badge key={label} text={label} />
          ))}
          {isBassMissing && <Badge text={NO_BASS_VOICING_LABEL} />}
        </View>
      </View>
      <TextButton label="All voicings" onPress={onOpenAllVoicings} />
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.md,
    paddingRight: SPACE.sm,
  },
  texts: { flex: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.xs },
});
