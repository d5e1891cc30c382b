/** The app's design tokens, for the pages and the mail. */
export const LIGHT_COLORS = {
  background: '#F4F6FA',
  surface: '#FFFFFF',
  surfaceVariant: '#E9EDF5',
  outlineVariant: '#DFE3EC',
  onSurface: '#14171F',
  onSurfaceVariant: '#586072',
  primary: '#1F5FE0',
  onPrimary: '#FFFFFF',
};

export const DARK_COLORS: typeof LIGHT_COLORS = {
  background: '#111318',
  surface: '#1D2027',
  surfaceVariant: '#2A2E38',
  outlineVariant: '#30343F',
  onSurface: '#F2F3F7',
  onSurfaceVariant: '#A5ACBC',
  primary: '#85B0FF',
  onPrimary: '#0E1420',
};

export const FONT_FAMILY =
  "Inter, system-ui, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif";
