export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28 } as const;

/** The horizontal margin of every screen. */
export const GUTTER = spacing.xl;

export const radius = { field: 12, tile: 14, card: 18, cover: 24, sheet: 28, pill: 999 } as const;

export const sizes = {
  button: 54,
  field: 52,
  tapTarget: 44,
  chip: 38,
  centerButton: 60,
  smallThumbnail: 52,
  eventThumbnail: 76,
} as const;

/** The shape of a cover in a form and on an invitation card. */
export const COVER_ASPECT_RATIO = 16 / 9;

export const typography = {
  display: { fontSize: 40, lineHeight: 48, weight: 'bold' },
  title: { fontSize: 28, lineHeight: 36, weight: 'bold' },
  heading: { fontSize: 20, lineHeight: 27, weight: 'bold' },
  subheading: { fontSize: 18, lineHeight: 24, weight: 'bold' },
  strong: { fontSize: 16, lineHeight: 22, weight: 'bold' },
  body: { fontSize: 15, lineHeight: 22, weight: 'medium' },
  control: { fontSize: 14, lineHeight: 20, weight: 'bold' },
  small: { fontSize: 13, lineHeight: 18, weight: 'medium' },
  label: { fontSize: 13, lineHeight: 18, weight: 'bold' },
  caption: { fontSize: 12, lineHeight: 16, weight: 'bold' },
  micro: { fontSize: 11, lineHeight: 14, weight: 'bold' },
} as const;

/** Font scaling stops at this size, so that a title still fits a few words on a line. */
export const MAX_SCALED_FONT_SIZE = 48;

/** The limit for text in a header, which does not scroll and so takes its room from the content. */
export const MAX_HEADER_FONT_SCALE = 1.4;

/** Colors that are the same in every theme, because they lie on images or fixed fills. */
const fixedColors = {
  brand: '#5D0201',
  brandHighlight: '#8B1D18',
  onImage: '#FFFFFF',
  onImageMuted: '#F6DDD8',
  onImageTint: 'rgba(255, 255, 255, 0.18)',
  imageOverlay: 'rgba(24, 12, 11, 0.6)',
  imagePanel: 'rgba(24, 12, 11, 0.66)',
  imageButton: 'rgba(24, 12, 11, 0.78)',
  /** In the dark theme, a fill of `danger` would look like one of `primary`. */
  dangerButton: '#C0271D',
  onAvatar: '#3B1512',
  chartAmber: '#E9B44C',
};

/** Fills of avatars and illustrations. */
const accentColors = {
  accent1: '#F6CFC4',
  accent2: '#CFE0F5',
  accent3: '#E3D3F0',
  accent4: '#CFE8DA',
  accent5: '#F8E1A6',
};

const funeralAccentColors = {
  accent1: '#E4E2DF',
  accent2: '#D5D8DC',
  accent3: '#DDDBE0',
  accent4: '#D8DDD9',
  accent5: '#CFCFCD',
  onAvatar: '#1B1C1E',
  chartAmber: '#8E9095',
};

const lightColors = {
  ...fixedColors,
  ...accentColors,
  background: '#FFFFFF',
  surface: '#F8F4F2',
  /** Unlike `surface`, it differs from `card` in every theme. */
  chip: '#F8F4F2',
  card: '#FFFFFF',
  border: '#EAE2DF',
  text: '#1E1514',
  textMuted: '#6F6361',
  primary: '#5D0201',
  onPrimary: '#FFFFFF',
  primaryTint: '#FBECE9',
  success: '#0B7A55',
  successTint: '#E7F6EF',
  warning: '#935B00',
  warningTint: '#FDF3DF',
  danger: '#C0271D',
  dangerTint: '#FDECEA',
  chartNeutral: '#C9BDBA',
};

export type ThemeColors = typeof lightColors;
export type ColorName = keyof ThemeColors;
export type ColorScheme = 'light' | 'dark';
export type SpacingName = keyof typeof spacing;
export type TextVariant = keyof typeof typography;

export interface Theme {
  colorScheme: ColorScheme;
  colors: ThemeColors;
}

const darkColors: ThemeColors = {
  ...fixedColors,
  ...accentColors,
  background: '#151010',
  surface: '#211A19',
  chip: '#2E2524',
  card: '#211A19',
  border: '#382E2C',
  text: '#F7F0EE',
  textMuted: '#B3A5A2',
  primary: '#F2B5AC',
  onPrimary: '#3B0100',
  primaryTint: '#3A1E1B',
  success: '#62D2A6',
  successTint: '#15322A',
  warning: '#F0BF66',
  warningTint: '#382B12',
  danger: '#FF9187',
  dangerTint: '#421C19',
  chartNeutral: '#6F6361',
};

export const themes: Record<ColorScheme, Theme> = {
  light: { colorScheme: 'light', colors: lightColors },
  dark: { colorScheme: 'dark', colors: darkColors },
};

export const funeralThemes: Record<ColorScheme, Theme> = {
  light: {
    colorScheme: 'light',
    colors: {
      ...lightColors,
      ...funeralAccentColors,
      surface: '#F4F4F3',
      chip: '#F4F4F3',
      border: '#E2E2E1',
      text: '#1B1C1E',
      textMuted: '#63656A',
      primary: '#27282C',
      primaryTint: '#EBEBEA',
      success: '#45474C',
      successTint: '#EBEBEA',
      chartNeutral: '#C8C9CB',
      onImageMuted: '#DEDFE1',
      imagePanel: 'rgba(12, 12, 14, 0.66)',
    },
  },
  dark: {
    colorScheme: 'dark',
    colors: {
      ...darkColors,
      ...funeralAccentColors,
      background: '#121314',
      surface: '#1E1F21',
      chip: '#2B2C2F',
      card: '#1E1F21',
      border: '#333437',
      text: '#F2F2F3',
      textMuted: '#A8AAAE',
      primary: '#DEDFE1',
      onPrimary: '#1B1C1E',
      primaryTint: '#2B2C2F',
      success: '#C6C8CC',
      successTint: '#2B2C2F',
      chartNeutral: '#595B60',
      onImageMuted: '#DEDFE1',
      imagePanel: 'rgba(12, 12, 14, 0.66)',
    },
  },
};

/** The foreground and background of tinted components such as pills, banners and icon tiles. */
export const tones = {
  neutral: { foreground: 'textMuted', background: 'surface' },
  primary: { foreground: 'primary', background: 'primaryTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  onImage: { foreground: 'onImage', background: 'onImageTint' },
  onImageSolid: { foreground: 'brand', background: 'onImage' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;

export const shadows = {
  card: '0 2px 10px rgba(30, 21, 20, 0.06)',
  raised: '0 8px 20px rgba(60, 10, 8, 0.22)',
} as const;
