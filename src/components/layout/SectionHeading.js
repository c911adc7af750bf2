import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/theme.js';
import { AppText } from '../controls/AppText.js';

/** The title of a group of rows, with optional trailing `children`. */
export function SectionHeading({ title, children }) {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="label" color="secondaryText" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACE.xs },
  title: { flex: 1, paddingTop: SPACE.sm },
});
