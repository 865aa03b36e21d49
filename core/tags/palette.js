export const TAG_PALETTE = [
  { name: 'Red', color: '#EF4444' },
  { name: 'Orange', color: '#F97316' },
  { name: 'Amber', color: '#F59E0B' },
  { name: 'Lime', color: '#84CC16' },
  { name: 'Green', color: '#22C55E' },
  { name: 'Teal', color: '#14B8A6' },
  { name: 'Sky', color: '#0EA5E9' },
  { name: 'Blue', color: '#3B82F6' },
  { name: 'Violet', color: '#8B5CF6' },
  { name: 'Fuchsia', color: '#D946EF' },
  { name: 'Pink', color: '#EC4899' },
  { name: 'Slate', color: '#64748B' },
];

/** Returns the palette color that `tags` use least. Palette order breaks a tie. */
export function getNextTagColor(tags) {
  const useCounts = TAG_PALETTE.map(
    ({ color }) => tags.filter((tag) => tag.color === color).length,
  );
  return TAG_PALETTE[useCounts.indexOf(Math.min(...useCounts))].color;
}
