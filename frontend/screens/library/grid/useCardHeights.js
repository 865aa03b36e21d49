import { useWindowDimensions } from 'react-native';

// Line heights of the cardTitle, smallChip and caption text variants.
const TWO_TITLE_LINES_HEIGHT = 2 * 19;
const CHIP_AND_DATE_LINES_HEIGHT = 16 + 16;
const TOTAL_SPACING = 20;

/** Every card has these heights, so a title or tag that arrives moves no other card. */
export function useCardHeights() {
  const { fontScale } = useWindowDimensions();
  const titleHeight = TWO_TITLE_LINES_HEIGHT * fontScale;
  return {
    titleHeight,
    detailsHeight: titleHeight + CHIP_AND_DATE_LINES_HEIGHT * fontScale + TOTAL_SPACING,
  };
}
