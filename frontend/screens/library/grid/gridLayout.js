export const GRID_GAP = 16;

const MIN_COLUMN_WIDTH = 190;
const LARGE_FONT_SCALE = 1.5;
const MIN_CHIP_WIDTH = 52;
const MAX_CHIP_COUNT = 3;

// Line heights of the cardTitle, smallChip and caption text variants.
const TWO_TITLE_LINES_HEIGHT = 2 * 19;
const CHIP_AND_DATE_LINES_HEIGHT = 16 + 16;
const DETAILS_SPACING = 20;

/** Phones get two columns, or one with large text. Wider windows get as many as fit. */
function getColumnCount(gridWidth, fontScale) {
  const minColumnCount = fontScale < LARGE_FONT_SCALE ? 2 : 1;
  const minColumnWidth = MIN_COLUMN_WIDTH * Math.max(1, fontScale);
  return Math.max(minColumnCount, Math.floor(gridWidth / minColumnWidth));
}

/** Every card gets the same heights, so a title or tag that arrives moves no other card. */
export function getGridLayout(gridWidth, fontScale) {
  const columnCount = getColumnCount(gridWidth, fontScale);
  const cardWidth = (gridWidth - GRID_GAP) / columnCount - GRID_GAP;
  const titleHeight = TWO_TITLE_LINES_HEIGHT * fontScale;
  return {
    columnCount,
    titleHeight,
    detailsHeight: titleHeight + CHIP_AND_DATE_LINES_HEIGHT * fontScale + DETAILS_SPACING,
    maxChipCount: Math.min(MAX_CHIP_COUNT, Math.floor(cardWidth / (MIN_CHIP_WIDTH * fontScale))),
  };
}
