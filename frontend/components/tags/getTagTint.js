/** Returns the `#RRGGBB` tag `color` at 20% opacity. */
export function getTagTint(color) {
  return `${color}33`;
}
