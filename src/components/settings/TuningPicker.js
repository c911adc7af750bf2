import { TUNINGS } from '../../constants/tunings.js';
import { Icon } from '../controls/Icon.js';
import { Card } from '../layout/Card.js';
import { ListRow } from '../layout/ListRow.js';

const DESCRIPTIONS = {
  highG: 'standard, re-entrant',
  lowG: 'G an octave lower',
  baritone: 'like a guitar',
  dTuning: 'a tone higher',
};

export function TuningPicker({ value, onChange }) {
  return (
    <Card role="radiogroup" aria-label="Tuning">
      {Object.entries(TUNINGS).map(([tuning, { name, stringNames }]) => (
        <ListRow
          key={tuning}
          role="radio"
          aria-checked={tuning === value}
          label={name}
          description={`${stringNames.join(' ')} · ${DESCRIPTIONS[tuning]}`}
          onPress={() => onChange(tuning)}
        >
          {tuning === value ? (
            <Icon name="checkmark-circle" size={24} />
          ) : (
            <Icon name="ellipse-outline" size={24} color="fretboard" />
          )}
        </ListRow>
      ))}
    </Card>
  );
}
