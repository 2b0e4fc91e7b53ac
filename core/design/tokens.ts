export interface Palette {
  background: string;
  card: string;
  bar: string;
  tint: string;
  divider: string;
  text: string;
  secondary: string;
  primary: string;
  accent: string;
  success: string;
  warning: string;
  error: string;
  /** Background of a filled button. */
  fill: string;
  /** Background of a filled destructive or stop button. */
  dangerFill: string;
  /** Text and icons on `fill`, `dangerFill`, gradients and avatars. */
  onFill: string;
}

export type ColorName = keyof Palette;

/** The colours that carry a meaning on badges and icon tiles. */
export type Tone = 'primary' | 'accent' | 'success' | 'warning' | 'error' | 'secondary';

const FILL_COLORS = {fill: '#2F74CC', dangerFill: '#CC3F3F', onFill: '#FFFFFF'};

export const PALETTES: Record<'dark' | 'light', Palette> = {
  dark: {
    background: '#1A1A2E',
    card: '#232641',
    bar: '#16213E',
    tint: '#253659',
    divider: '#313556',
    text: '#FFFFFF',
    secondary: '#B0B3C7',
    primary: '#7DB3F2',
    accent: '#B3A9FF',
    success: '#66D19E',
    warning: '#FFB454',
    error: '#FF8A87',
    ...FILL_COLORS,
  },
  light: {
    background: '#F6F6F9',
    card: '#FFFFFF',
    bar: '#FFFFFF',
    tint: '#EEF3FF',
    divider: '#E6E6F0',
    text: '#2C2C47',
    secondary: '#64647E',
    primary: '#2868BC',
    accent: '#5B4BD6',
    success: '#1B7A4B',
    warning: '#9A5700',
    error: '#C03434',
    ...FILL_COLORS,
  },
};

export const GRADIENTS = {
  highlight: ['#0F3460', '#2F5FB8', '#5B4BD6'],
  brand: ['#4A90E2', '#6C5CE7'],
};

export const MAP_COLORS = {
  dark: {land: '#253659', water: '#141C33', border: '#5A6A94'},
  light: {land: '#FFFFFF', water: '#CFE0FA', border: '#B0B3C7'},
};

export const AVATAR_COLORS = [
  '#2F74CC',
  '#6C5CE7',
  '#12806A',
  '#B5532A',
  '#B03A72',
  '#3F6F8F',
  '#7A5C1E',
];

export const SPACING = {screen: 20, card: 16, gap: 12, small: 8, tiny: 4};
export const RADII = {card: 18, input: 14, tile: 12, sheet: 24, pill: 999};
export const SIZES = {button: 54, touchTarget: 44, tile: 40, floatingButton: 58};

export const TYPOGRAPHY = {
  title: {fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.4},
  heading: {fontSize: 20, lineHeight: 26, fontWeight: '600'},
  section: {fontSize: 16, lineHeight: 22, fontWeight: '700'},
  button: {fontSize: 16, lineHeight: 22, fontWeight: '600'},
  strong: {fontSize: 15, lineHeight: 21, fontWeight: '600'},
  body: {fontSize: 15, lineHeight: 21, fontWeight: '400'},
  label: {fontSize: 14, lineHeight: 18, fontWeight: '600'},
  caption: {fontSize: 13, lineHeight: 18, fontWeight: '400'},
  badge: {fontSize: 12, lineHeight: 16, fontWeight: '600'},
} as const;

/** Adds an alpha channel to a `#RRGGBB` colour. The default is the background of a badge. */
export function applyOpacity(color: string, opacity: number = 0.13): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
