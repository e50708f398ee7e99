export type ThemeName = 'dark' | 'light';

export type Tone = 'neutral' | 'success' | 'warning' | 'danger' | 'info';

/** A background and a foreground with a contrast ratio of at least 4.5:1. */
export interface Fill {
  background: string;
  foreground: string;
}

export type FillName =
  | 'success'
  | 'sending'
  | 'queued'
  | 'duplicate'
  | 'rejected'
  | 'otherBus'
  | 'inverse';

interface ThemeColors {
  background: string;
  surface: string;
  surfaceBorder: string;
  surfaceRaised: string;
  sheet: string;
  tabBar: string;
  border: string;
  text: string;
  textSecondary: string;
  accent: string;
  accentRing: string;
  switchThumb: string;
  ripple: string;
  scrim: string;
}

export interface Theme {
  name: ThemeName;
  colors: ThemeColors;
  /** Colors of text and icons, each with its translucent background. */
  tones: Record<Tone, Fill>;
  /** Opaque fills of buttons and scan outcomes. */
  fills: Record<FillName, Fill>;
}

const ACCENT = '#62C268';
const TINT_OPACITY = 0.14;

/** `hexColor` is `#RRGGBB`, and `opacity` is between 0 and 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}

function createTint(foreground: string): Fill {
  return { foreground, background: applyOpacity(foreground, TINT_OPACITY) };
}

const SHARED_FILLS = {
  success: { background: ACCENT, foreground: '#06210A' },
  queued: { background: '#FFB52E', foreground: '#291B00' },
  duplicate: { background: '#4B504C', foreground: '#FFFFFF' },
  rejected: { background: '#C92626', foreground: '#FFFFFF' },
  otherBus: { background: '#7DBBFF', foreground: '#04203F' },
};

export const THEMES: Record<ThemeName, Theme> = {
  dark: {
    name: 'dark',
    colors: {
      background: '#000000',
      surface: '#1C1C1C',
      surfaceBorder: '#1C1C1C',
      surfaceRaised: '#303030',
      sheet: '#1C1C1C',
      tabBar: '#111111',
      border: '#363636',
      text: '#FFFFFF',
      textSecondary: '#ADADAD',
      accent: ACCENT,
      accentRing: '#FFFFFF',
      switchThumb: '#FFFFFF',
      ripple: '#FFFFFF29',
      scrim: '#00000099',
    },
    tones: {
      neutral: createTint('#ADADAD'),
      success: createTint(ACCENT),
      warning: createTint('#FFB52E'),
      danger: createTint('#FF7A72'),
      info: createTint('#7DBBFF'),
    },
    fills: {
      ...SHARED_FILLS,
      sending: { background: '#303030', foreground: '#FFFFFF' },
      inverse: { background: '#FFFFFF', foreground: '#000000' },
    },
  },
  light: {
    name: 'light',
    colors: {
      background: '#FFFFFF',
      surface: '#F4F5F4',
      surfaceBorder: '#E4E6E4',
      surfaceRaised: '#E3E6E3',
      sheet: '#FFFFFF',
      tabBar: '#F5F5F5',
      border: '#D6D8D6',
      text: '#0B0D0B',
      textSecondary: '#5A605B',
      accent: ACCENT,
      accentRing: ACCENT,
      switchThumb: '#FFFFFF',
      ripple: '#0000001F',
      scrim: '#00000073',
    },
    tones: {
      neutral: createTint('#5A605B'),
      success: createTint('#1B6F28'),
      // A tint of this dark amber looks beige, so the background uses the fill.
      warning: {
        foreground: '#855400',
        background: applyOpacity(SHARED_FILLS.queued.background, 0.22),
      },
      danger: createTint('#B92020'),
      info: createTint('#175CB0'),
    },
    fills: {
      ...SHARED_FILLS,
      sending: { background: '#E3E6E3', foreground: '#0B0D0B' },
      inverse: { background: '#0B0D0B', foreground: '#FFFFFF' },
    },
  },
};
