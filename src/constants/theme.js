/** Colours by scheme. `print` is black on white, for exported images and handouts. */
export const THEME_COLORS = {
  dark: {
    background: '#16191F',
    card: '#20252E',
    surface: '#2A303B',
    border: '#343B48',
    text: '#F5F6F8',
    secondaryText: '#A9B1BF',
    accent: '#F2A541',
    onAccent: '#1B1407',
    rootDot: '#4FC3B5',
    fretboard: '#737D8E',
    danger: '#FF9088',
  },
  light: {
    background: '#F4F5F7',
    card: '#FFFFFF',
    surface: '#E9ECF1',
    border: '#DADEE6',
    text: '#171B22',
    secondaryText: '#566070',
    accent: '#A8500A',
    onAccent: '#FFFFFF',
    rootDot: '#0F766E',
    fretboard: '#858E9D',
    danger: '#B3261E',
  },
  print: {
    background: '#FFFFFF',
    text: '#000000',
    secondaryText: '#000000',
    accent: '#000000',
    onAccent: '#FFFFFF',
    rootDot: '#000000',
    fretboard: '#000000',
  },
};

export const SPACE = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 };

export const RADIUS = { control: 10, card: 14, pill: 999 };

export const MIN_TOUCH_SIZE = 44;

/** A single padded column, which stays centred and readable on a tablet. */
export const COLUMN_STYLE = {
  width: '100%',
  maxWidth: 640,
  alignSelf: 'center',
  padding: SPACE.md,
};

/** Each name is a file in assets/fonts. */
export const FONT_FAMILIES = { regular: 'KoaSans-Medium', heavy: 'KoaSans-ExtraBold' };

export const TEXT_STYLES = {
  display: { fontFamily: FONT_FAMILIES.heavy, fontSize: 24 },
  title: { fontFamily: FONT_FAMILIES.heavy, fontSize: 18 },
  label: { fontFamily: FONT_FAMILIES.heavy, fontSize: 15 },
  badge: { fontFamily: FONT_FAMILIES.heavy, fontSize: 12 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13 },
};
