export const gutters = { list: 16, form: 20 };

export const radii = { field: 16, tile: 18, card: 22, sheet: 28, pill: 999 };

export const TOUCH_TARGET = 44;

/** On a tablet or a desktop browser the app keeps to a column this wide. */
export const COLUMN_WIDTH = 520;
