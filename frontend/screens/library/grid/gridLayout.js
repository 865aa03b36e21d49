const MIN_COLUMN_WIDTH = 190;
const LARGE_FONT_SCALE = 1.5;

/** Phones get two columns, or one with large text. Wider windows get as many as fit. */
export function getColumnCount(gridWidth, fontScale) {
  const minColumnCount = fontScale < LARGE_FONT_SCALE ? 2 : 1;
  return Math.max(
    minColumnCount,
    Math.floor(gridWidth / (MIN_COLUMN_WIDTH * Math.max(1, fontScale))),
  );
}
