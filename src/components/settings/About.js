import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/theme.js';
import { TUNINGS } from '../../constants/tunings.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useSetting } from '../../contexts/StoresContext.js';
import { resolveChord } from '../../lib/chords/resolveChord.js';
import { matchShape } from '../../lib/search/matchShape.js';
import { FretboardDiagram } from '../chords/FretboardDiagram.js';
import { AppText } from '../controls/AppText.js';
import { Card } from '../layout/Card.js';
import { ListRow } from '../layout/ListRow.js';

const PRIVACY_STATEMENT =
  'Koa Chords collects nothing. It has no account, no ads and no analytics, and it never uses the ' +
  'internet. Your chords stay on this device unless you share a file yourself.';

/** A major chord in every tuning, with a barre and root notes to point at. */
const EXAMPLE_FRETS = [3, 2, 1, 1];

const DIAGRAM_GUIDE = [
  'Vertical lines are strings and horizontal lines are frets. The thick line is the nut.',
  'Dots show where to press: 1 is your index finger, 2 middle, 3 ring and 4 little. Teal dots are the root note.',
  'A circle above a string means play it open. A cross means leave it silent.',
  'An arc is a barre: lay one finger across those strings.',
  'A number beside the diagram is the fret where it starts.',
];

export function About() {
  const { appVersion } = useServices();
  const tuning = useSetting('tuning');
  const { position } = resolveChord(matchShape(EXAMPLE_FRETS, tuning)[0], tuning);
  return (
    <>
      <Card>
        <ListRow label="Koa Chords" description={`Version ${appVersion}`} />
        <ListRow label="Privacy" description={PRIVACY_STATEMENT} />
      </Card>
      <Card style={styles.guide}>
        <AppText role="heading" variant="label">
          How to read a diagram
        </AppText>
        <View style={styles.example}>
          <FretboardDiagram
            position={position}
            tuning={tuning}
            width={140}
            stringLabels={TUNINGS[tuning].stringNames}
          />
        </View>
        {DIAGRAM_GUIDE.map((sentence) => (
          <AppText key={sentence} variant="caption" color="secondaryText">
            {sentence}
          </AppText>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  guide: { gap: SPACE.sm, padding: SPACE.md },
  example: { alignItems: 'center' },
});
