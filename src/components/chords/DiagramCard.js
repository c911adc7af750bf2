import { StyleSheet } from 'react-native';

import { SPACE } from '../../constants/theme.js';
import { describeDiagram } from '../../lib/diagram/describeDiagram.js';
import { fitFontSize } from '../../lib/fitFontSize.js';
import { AppText } from '../controls/AppText.js';
import { Badge } from '../controls/Badge.js';
import { Touchable } from '../controls/Touchable.js';
import { useCardStyle } from '../layout/Card.js';
import { FretboardDiagram } from './FretboardDiagram.js';

const MAX_DIAGRAM_WIDTH = 120;
const MAX_TITLE_FONT_SIZE = 17;

/** A tappable card of `width` points: an optional `title`, a diagram and its `badges`. */
export function DiagramCard({
  title,
  spokenTitle,
  position,
  tuning,
  badges = [],
  width,
  isSelected,
  onPress,
}) {
  const contentWidth = width - SPACE.sm - 2;
  const label = `${[spokenTitle, ...badges].join(', ')}: ${describeDiagram(position, tuning)}`;
  return (
    <Touchable
      label={label}
      aria-selected={isSelected}
      style={[useCardStyle(isSelected), styles.card, { width }]}
      onPress={onPress}
    >
      {title && (
        <AppText
          variant="title"
          isSingleLine
          style={[
            styles.title,
            { fontSize: fitFontSize(title, contentWidth, MAX_TITLE_FONT_SIZE) },
          ]}
        >
          {title}
        </AppText>
      )}
      <FretboardDiagram
        position={position}
        tuning={tuning}
        width={Math.min(MAX_DIAGRAM_WIDTH, contentWidth)}
      />
      {badges.map((badge) => (
        <Badge key={badge} text={badge} />
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'flex-start', gap: SPACE.xs, paddingTop: SPACE.sm, paddingBottom: 10 },
  title: { lineHeight: 24 },
});
