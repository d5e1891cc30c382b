import type { ListColor } from '../domain/list';

export type ColorScheme = 'light' | 'dark';

interface Palette {
  background: string;
  surface: string;
  surfaceVariant: string;
  outlineVariant: string;
  onSurface: string;
  onSurfaceVariant: string;
  onPrimary: string;
  backdrop: string;
  accents: Record<ListColor, string>;
  /** The share of an accent in its container colour; the rest is `surface`. */
  tintRatio: number;
}

export const PALETTES: Record<ColorScheme, Palette> = {
  light: {
    background: '#F4F6FA',
    surface: '#FFFFFF',
    surfaceVariant: '#E9EDF5',
    outlineVariant: '#DFE3EC',
    onSurface: '#14171F',
    onSurfaceVariant: '#586072',
    onPrimary: '#FFFFFF',
    backdrop: '#00000061',
    accents: {
      blue: '#1F5FE0',
      teal: '#0B7672',
      green: '#1B773A',
      amber: '#8F5E00',
      orange: '#B54708',
      red: '#C22F2F',
      pink: '#B92C74',
      violet: '#6D43DB',
    },
    tintRatio: 0.11,
  },
  dark: {
    background: '#111318',
    surface: '#1D2027',
    surfaceVariant: '#2A2E38',
    outlineVariant: '#30343F',
    onSurface: '#F2F3F7',
    onSurfaceVariant: '#A5ACBC',
    onPrimary: '#0E1420',
    backdrop: '#00000099',
    accents: {
      blue: '#85B0FF',
      teal: '#4FD1C7',
      green: '#62D28A',
      amber: '#F2C055',
      orange: '#FFA168',
      red: '#FF9490',
      pink: '#FF94C6',
      violet: '#B9A1FF',
    },
    tintRatio: 0.18,
  },
};

/** Returns `ratio` of `foreground` over `background`. Both are "#RRGGBB". */
export function mixColors(foreground: string, background: string, ratio: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const readChannel = (color: string) => parseInt(color.slice(offset, offset + 2), 16);
    const channel = readChannel(foreground) * ratio + readChannel(background) * (1 - ratio);
    return Math.round(channel).toString(16).padStart(2, '0');
  });
  return `#${channels.join('')}`;
}
