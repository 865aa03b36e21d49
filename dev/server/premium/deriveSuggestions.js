import { getPlatformName } from '@tuckreel/core/platforms/index.js';

const SUGGESTION_COUNT = 3;

const TOPICS = [
  [
    'recipe',
    ['Cooking', 'Recipes'],
    'recipe|cook|kitchen|pasta|bread|bak(e|ing)|noodle|ramen|food|dinner|cake|sourdough|receta|recette|rezept',
  ],
  [
    'music',
    ['Music', 'Listen later'],
    'music|song|guitar|piano|jazz|concert|album|lo-?fi|synth|remix',
  ],
  ['gaming', ['Gaming', 'Highlights'], 'gam(e|ing)|speedrun|boss|minecraft|playthrough|chess'],
  [
    'sports',
    ['Fitness', 'Training'],
    'workout|yoga|stretch|running|climb|football|fitness|marathon|mobility|skate',
  ],
  ['comedy', ['Funny', 'Comedy'], 'funny|comedy|prank|meme|stand-?up|blooper'],
  ['vlog', ['Travel', 'Inspiration'], 'travel|trip|tour|hik(e|ing)|island|train\\b|weekend|vlog'],
  ['vlog', ['Animals', 'Feel good'], 'cats?\\b|dogs?\\b|pupp|kitten|bird|otter'],
  ['review', ['Tech', 'Reviews'], 'review|unboxing|laptop|phone|camera|keyboard'],
  ['news', ['News', 'Current events'], 'news|election|breaking|interview'],
  [
    'documentary',
    ['Science', 'Learning'],
    'documentary|science|history|space|ocean|nature|rocket|aurora|explained',
  ],
  ['tutorial', ['How-to', 'DIY'], 'how to|tutorial|diy|guide|beginner|repair|build|tips|learn'],
].map(([contentType, tagNames, keywords]) => ({
  contentType,
  tagNames,
  pattern: new RegExp(`\\b(${keywords})`),
}));

const LANGUAGE_PATTERNS = Object.entries({
  ja: /[\p{Script=Hiragana}\p{Script=Katakana}]/u,
  ko: /\p{Script=Hangul}/u,
  zh: /\p{Script=Han}/u,
  ru: /\p{Script=Cyrillic}/u,
  ar: /\p{Script=Arabic}/u,
  hi: /\p{Script=Devanagari}/u,
  es: /[¿¡ñ]|\b(receta|para|con|cómo)\b/,
  fr: /\b(recette|les|avec|pour|une)\b/,
  de: /ß|\b(rezept|und|mit|der|das)\b/,
});

/** Imitates a model with keyword rules. Takes and returns the bodies of `POST /suggest`. */
export function deriveSuggestions({ title, author, platform, tagNames }) {
  const text = `${title} ${author ?? ''}`.toLowerCase();
  const topic = TOPICS.find(({ pattern }) => pattern.test(text));
  const candidates = [
    ...tagNames.filter((name) => name.length > 2 && text.includes(name.toLowerCase())),
    ...(topic?.tagNames ?? []),
    ...findKeywords(title).slice(0, 1),
    ...(platform === 'other' ? [] : [getPlatformName(platform)]),
    'Watch later',
    'Ideas',
  ];
  const knownNames = [...tagNames, ...candidates];
  const distinctNames = new Set(
    candidates.map((name) =>
      knownNames.find((known) => known.toLowerCase() === name.toLowerCase()),
    ),
  );

  return {
    suggestions: [...distinctNames]
      .slice(0, SUGGESTION_COUNT)
      .map((tagName, index) => ({ tagName, confidence: (90 - 15 * index) / 100 })),
    language: LANGUAGE_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? 'en',
    contentType: topic?.contentType ?? 'other',
  };
}

/** Returns the title's words, capitalized, longest first. */
function findKeywords(title) {
  return (title.match(/[\p{L}\p{M}]+/gu) ?? [])
    .filter((word) => word.length >= 5 && word.length <= 20)
    .sort((first, second) => second.length - first.length)
    .map((word) => word[0].toUpperCase() + word.slice(1).toLowerCase());
}
