import { createContext, use, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { THEME_COLORS } from '../constants/theme.js';
import { ignoreFailure } from '../lib/async.js';
import { useServices } from './ServicesContext.js';
import { useSetting } from './StoresContext.js';

const ColorsContext = createContext(THEME_COLORS.light);

export function ColorsProvider({ children }) {
  const { display } = useServices();
  const appearance = useSetting('appearance');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colors = THEME_COLORS[appearance === 'system' ? systemScheme : appearance];

  useEffect(() => {
    ignoreFailure(() => display.setAppearance(appearance));
  }, [display, appearance]);

  useEffect(() => {
    ignoreFailure(() => display.setWindowColor(colors.background));
  }, [display, colors]);

  return <ColorsContext value={colors}>{children}</ColorsContext>;
}

export function useColors() {
  return use(ColorsContext);
}
