import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';

import { THEME_COLORS } from '../constants/theme.js';
import { useColors } from '../contexts/ColorsContext.js';
import { useServices } from '../contexts/ServicesContext.js';
import { ignoreFailure } from '../lib/async.js';
import { AddChordsScreen } from '../screens/AddChordsScreen.js';
import { AllVoicingsScreen } from '../screens/AllVoicingsScreen.js';
import { ChooseVoicingScreen } from '../screens/ChooseVoicingScreen.js';
import { ChordDetailScreen } from '../screens/ChordDetailScreen.js';
import { NameShapeScreen } from '../screens/NameShapeScreen.js';
import { NewProgressionScreen } from '../screens/NewProgressionScreen.js';
import { NotFoundScreen } from '../screens/NotFoundScreen.js';
import { ProgressionScreen } from '../screens/ProgressionScreen.js';
import { TabNavigator } from './TabNavigator.js';

const RootStack = createNativeStackNavigator();

// iOS 26 goes back on a swipe from anywhere, which would take over the swipe between positions.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function RootNavigator({ linking }) {
  const { display } = useServices();
  const colors = useColors();
  const theme = {
    ...DefaultTheme,
    dark: colors === THEME_COLORS.dark,
    colors: { ...DefaultTheme.colors, ...colors, primary: colors.accent, card: colors.surface },
  };

  return (
    <NavigationContainer
      linking={linking}
      theme={theme}
      onReady={() => ignoreFailure(display.hideSplashScreen)}
    >
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      <RootStack.Navigator screenOptions={SCREEN_OPTIONS}>
        <RootStack.Screen name="Tabs" component={TabNavigator} />
        <RootStack.Screen name="ChordDetail" component={ChordDetailScreen} />
        <RootStack.Screen name="AllVoicings" component={AllVoicingsScreen} />
        <RootStack.Screen name="NameShape" component={NameShapeScreen} />
        <RootStack.Screen name="NewProgression" component={NewProgressionScreen} />
        <RootStack.Screen name="Progression" component={ProgressionScreen} />
        <RootStack.Screen name="AddChords" component={AddChordsScreen} />
        <RootStack.Screen name="ChooseVoicing" component={ChooseVoicingScreen} />
        <RootStack.Screen name="NotFound" component={NotFoundScreen} />
      </RootStack.Navigator>
    </NavigationContainer>
  );
}
