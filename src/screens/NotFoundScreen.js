import { EmptyMessage } from '../components/layout/EmptyMessage.js';
import { Screen } from '../components/layout/Screen.js';

export function NotFoundScreen({ navigation }) {
  return (
    <Screen hasBackButton title="Chord not found">
      <EmptyMessage
        icon="help-outline"
        message="This link doesn't lead to a chord that Koa Chords knows."
        action={{
          label: 'Go to Library',
          onPress: () => navigation.popTo('Tabs', { screen: 'Library' }),
        }}
      />
    </Screen>
  );
}
