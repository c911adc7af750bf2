import { FONT_FAMILIES } from './theme.js';

export const FONT_ASSETS = {
  [FONT_FAMILIES.regular]: require('../../assets/fonts/KoaSans-Medium.ttf'),
  [FONT_FAMILIES.heavy]: require('../../assets/fonts/KoaSans-ExtraBold.ttf'),
};
