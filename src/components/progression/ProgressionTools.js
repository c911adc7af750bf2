import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/theme.js';
import { transposeProgression } from '../../lib/progressions/progression.js';
import { formatCapoAdvice, formatSemitones } from '../../lib/progressions/progressionLabels.js';
import { Stepper } from '../controls/Stepper.js';
import { SwitchRow } from '../controls/SwitchRow.js';
import { Card } from '../layout/Card.js';
import { LinkCard } from '../layout/LinkCard.js';
import { ListRow } from '../layout/ListRow.js';
import { EasiestKeyRow } from './EasiestKeyRow.js';

export const ProgressionTools = memo(function ProgressionTools({ progression, onChange }) {
  const navigation = useNavigation();
  const { chords, transposition, hasSmoothChanges } = progression;
  const applyTransposition = (semitones) => onChange(transposeProgression(progression, semitones));

  return (
    <View style={styles.tools}>
      <LinkCard
        icon="add-circle"
        label="Add chords"
        description={
          chords.length > 0 ? 'Or tap a chord to edit it' : 'This progression has no chords yet'
        }
        onPress={() => navigation.navigate('AddChords', { progression })}
      />
      {chords.length > 0 && (
        <Card>
          <ListRow
            label="Transpose"
            description={formatCapoAdvice(transposition) ?? 'By semitones'}
          >
            <Stepper
              label="Transpose"
              text={formatSemitones(transposition)}
              onStep={applyTransposition}
            />
          </ListRow>
          <EasiestKeyRow progression={progression} onTranspose={applyTransposition} />
          <SwitchRow
            label="Smooth changes"
            description="Picks the positions with the least hand movement"
            value={hasSmoothChanges}
            onChange={(value) => onChange({ ...progression, hasSmoothChanges: value })}
          />
        </Card>
      )}
    </View>
  );
});

const styles = StyleSheet.create({ tools: { gap: SPACE.sm, paddingTop: SPACE.sm } });
