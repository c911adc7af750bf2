import { StyleSheet } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { Card } from '../layout/Card.js';
import { AppText } from './AppText.js';
import { IconButton } from './Button.js';

/** Minus and plus buttons around `text`. `onStep` receives -1 or 1. */
export function Stepper({ label, text, canDecrease = true, canIncrease = true, onStep }) {
  useAnnouncement(`${label} ${text}`);
  return (
    <Card style={styles.stepper}>
      <IconButton
        icon="remove"
        label={`${label} down`}
        disabled={!canDecrease}
        onPress={() => onStep(-1)}
      />
      <AppText variant="label" isCentered isSingleLine style={styles.text}>
        {text}
      </AppText>
      <IconButton
        icon="add"
        label={`${label} up`}
        disabled={!canIncrease}
        onPress={() => onStep(1)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  text: { minWidth: 28 },
});
