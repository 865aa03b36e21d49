/** Reanimated skips its animations when the system asks for reduced motion. */
export const ANIMATION_DURATION_MS = 200;
