const sharedColors = {
  primary: '#C91D24',
  primaryGradientStart: '#DA252B',
  primaryGradientEnd: '#A81319',
  primaryGlow: 'rgba(201, 29, 36, 0.35)',
  secondary: '#1F63D6',
  /** Text and icons on a primary, secondary or avatar fill. */
  onFill: '#FFFFFF',
  position: '#2F7BFF',
  scrim: 'rgba(0, 0, 0, 0.62)',
  shadow: 'rgba(0, 0, 0, 0.22)',
  /** For what must not follow the theme, such as a QR code or the camera's backdrop. */
  black: '#08080A',
  white: '#FFFFFF',
  transparent: 'transparent',
};

export const darkColors = {
  ...sharedColors,
  background: '#08080A',
  surface: '#141519',
  surfaceVariant: '#1F2026',
  border: '#2C2E36',
  text: '#FFFFFF',
  textMuted: '#A9ABB4',
  primaryText: '#FF6B66',
  primaryContainer: '#2E1013',
  secondaryText: '#7DB0FF',
  secondaryContainer: '#0F1D36',
  highlightText: '#F1D48D',
  highlightContainer: '#2B2414',
  successText: '#4ADE94',
  successContainer: '#0F2A1D',
};

export type Colors = typeof darkColors;
export type ColorName = keyof Colors;

export const lightColors: Colors = {
  ...sharedColors,
  background: '#F6F4F0',
  surface: '#FFFFFF',
  surfaceVariant: '#EDEAE4',
  border: '#DDD9D1',
  text: '#141519',
  textMuted: '#5B5D66',
  primaryText: '#B3161C',
  primaryContainer: '#FBE7E6',
  secondaryText: '#1850B0',
  secondaryContainer: '#E3EDFC',
  highlightText: '#7A5600',
  highlightContainer: '#FAF0D4',
  successText: '#0B6E3E',
  successContainer: '#DFF3E7',
};

/** Each keeps a contrast of 4.5:1 with white. */
export const avatarColors = [
  '#BE185D',
  '#7C4AC4',
  '#0F766E',
  '#B45309',
  '#1F63D6',
  '#4D7C0F',
  '#A21CAF',
  '#0E7490',
];

/** Gradient stops of the illustrations, from highlight to shadow. */
export const materialColors = {
  steel: ['#FFFFFF', '#B9BEC8', '#6A707C', '#2B2E36'],
  jack: ['#FF9A92', '#E8393C', '#C01A20', '#7E0C11'],
  groove: '#2B2E36',
} as const;

export const toneColors = {
  neutral: {text: 'text', container: 'surfaceVariant'},
  primary: {text: 'primaryText', container: 'primaryContainer'},
  secondary: {text: 'secondaryText', container: 'secondaryContainer'},
  highlight: {text: 'highlightText', container: 'highlightContainer'},
  success: {text: 'successText', container: 'successContainer'},
} as const;

export type Tone = keyof typeof toneColors;
