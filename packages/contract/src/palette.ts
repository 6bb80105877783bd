// The one colour table of the app and the guest page. Every text colour has a contrast of 4.5 on every surface.

const light = {
  canvas: '#FFFFFF',
  card: '#F6F6F6',
  sheet: '#FFFFFF',
  control: '#EBEBEB',
  line: '#DEDEDE',
  ink: '#171717',
  muted: '#5E5E5E',
  /** For large icons and the outlines of controls, never for text. */
  faint: '#858585',
  primary: '#1A1A1A',
  'on-primary': '#FFFFFF',
  success: '#166534',
  warning: '#8A4B08',
  danger: '#B91C1C',
};

export type ColorName = keyof typeof light;
export type Scheme = 'light' | 'dark';

const dark: Record<ColorName, string> = {
  canvas: '#121212',
  card: '#202020',
  sheet: '#1A1A1A',
  control: '#282828',
  line: '#333333',
  ink: '#F5F5F5',
  muted: '#A8A8A8',
  faint: '#757575',
  primary: '#F0F0F0',
  'on-primary': '#121212',
  success: '#4ADE80',
  warning: '#FBBF24',
  danger: '#F98080',
};

export const palette: Record<Scheme, Record<ColorName, string>> = { light, dark };

/** CSS variables for one scheme, as `r g b` so that Tailwind can add an opacity. */
export function colorVariables(scheme: Scheme): Record<string, string> {
  const channels = (hex: string): string => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16)).join(' ');
  return Object.fromEntries(Object.entries(palette[scheme]).map(([name, hex]) => [`--${name}`, channels(hex)]));
}

/** Tailwind's `theme.extend.colors`, reading the variables above. */
export const tailwindColors: Record<string, string> = Object.fromEntries(
  Object.keys(light).map((name) => [name, `rgb(var(--${name}) / <alpha-value>)`]),
);
