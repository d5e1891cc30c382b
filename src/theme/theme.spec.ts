import { LIST_COLORS } from '../domain/list';
import { getTheme } from './theme';

const MIN_TEXT_CONTRAST = 4.5;

const TEXT_COLOR_PAIRS = [
  ['primary', 'background'],
  ['primary', 'surface'],
  ['primary', 'primaryContainer'],
  ['onPrimary', 'primary'],
  ['onSurface', 'surfaceVariant'],
  ['onSurfaceVariant', 'background'],
  ['onSurfaceVariant', 'surfaceVariant'],
  ['error', 'errorContainer'],
  ['inverseOnSurface', 'inverseSurface'],
  ['inversePrimary', 'inverseSurface'],
];

/** The relative luminance of "#RRGGBB", as WCAG defines it. */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'])('the %s theme', (scheme) => {
  it.each(LIST_COLORS)('keeps text readable with the %s accent', (accent) => {
    const { colors } = getTheme(scheme, accent);

    const unreadablePairs = TEXT_COLOR_PAIRS.filter(
      ([text, background]) => getContrast(colors[text], colors[background]) < MIN_TEXT_CONTRAST,
    );

    expect(unreadablePairs).toEqual([]);
  });

  it('gives a list without a colour the blue accent', () => {
    expect(getTheme(scheme, null)).toBe(getTheme(scheme, 'blue'));
  });
});
