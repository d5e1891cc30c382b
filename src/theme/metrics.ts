/** Distances and sizes are in points. */
export const spacing = {
  /** Between list rows. */
  rowGap: 6,
  /** Between stacked buttons, and between chips. */
  controlGap: 8,
  /** Between cards. */
  cardGap: 10,
  /** Between the parts of a form. */
  formGap: 12,
  /** The screen margin, and the padding of a card. */
  margin: 16,
} as const;

export const radius = { small: 10, card: 14, sheet: 24, pill: 999 } as const;

export const size = {
  border: 1,
  touchTarget: 44,
  button: 52,
  row: 54,
  floatingButton: 56,
  header: 64,
  tabBar: 62,
} as const;

export const opacity = { pressed: 0.65, disabled: 0.45 } as const;

export const durationMs = { short: 150, long: 250 } as const;

/** iOS scales text up to 3.6 times, at which a sheet's title leaves no room above the keyboard. */
export const MAX_FONT_SCALE = 2;

/** Limits the text size in bars, whose height must leave room for the content. */
export const MAX_BAR_FONT_SCALE = 1.3;
