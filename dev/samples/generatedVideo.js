import { SCENE_NAMES } from './scenes.js';

const OPENINGS = ['A short guide to', 'One week of', 'Ten tips for', 'A first try at', 'Notes on'];
const AUTHOR_NAMES = ['Field Notes', 'Open Road', 'Weekend Studio', 'Plain Sight', 'North Window'];
const SUBJECTS_BY_SCENE = {
  hills: 'trail running',
  mountains: 'alpine hiking',
  gate: 'temple walks',
  sea: 'coastal cruising',
  desert: 'desert camping',
  city: 'street photography',
  aurora: 'stargazing',
  plate: 'noodle making',
  guitar: 'open chords',
  shelf: 'houseplant care',
};
const HUES = [8, 140, 165, 185, 205, 225, 255, 280, 320, 345];

/** Derives a video's details from `digest`, a hex string of at least 14 characters. */
export function generateVideo(digest, platform) {
  const selectItem = (items, offset) =>
    items[parseInt(digest.slice(offset, offset + 2), 16) % items.length];
  const scene = selectItem(SCENE_NAMES, 6);
  const authorName = selectItem(AUTHOR_NAMES, 10);
  return {
    title: `${selectItem(OPENINGS, 8)} ${SUBJECTS_BY_SCENE[scene]} (${digest.slice(0, 6)})`,
    // A Twitch channel name has no spaces.
    authorName: platform === 'twitch' ? authorName.replaceAll(' ', '') : authorName,
    artwork: { scene, hue: selectItem(HUES, 12) },
  };
}
