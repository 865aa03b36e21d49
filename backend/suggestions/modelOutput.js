import {
  CONTENT_TYPES,
  MAX_SUGGESTION_COUNT,
  suggestionResponseSchema,
  suggestionSchema,
} from '@tuckreel/core/schemas/suggestions.js';
import { getTagNameKey, tagNameSchema } from '@tuckreel/core/tags/tag.js';
import { z } from 'zod';

const validSuggestionSchema = suggestionSchema.extend({ tagName: tagNameSchema });

const outputSchema = z.object({
  suggestions: z.array(z.unknown()).transform(selectSuggestions),
  language: z
    .string()
    .transform((languageTag) => languageTag.toLowerCase().split(/[-_]/)[0])
    .refine((language) => language !== 'und')
    .pipe(suggestionResponseSchema.shape.language)
    .catch(null),
  contentType: z.string().toLowerCase().pipe(z.enum(CONTENT_TYPES)).catch('other'),
});

/** Throws unless `text` is a JSON object with a `suggestions` array. Drops invalid values. */
export function parseModelOutput(text) {
  return outputSchema.parse(JSON.parse(text));
}

function selectSuggestions(items) {
  const suggestions = items
    .flatMap((item) => validSuggestionSchema.safeParse(item).data ?? [])
    .sort((first, second) => second.confidence - first.confidence);

  const suggestionsByName = new Map();
  for (const suggestion of suggestions) {
    const nameKey = getTagNameKey(suggestion.tagName);
    if (!suggestionsByName.has(nameKey)) suggestionsByName.set(nameKey, suggestion);
  }
  return [...suggestionsByName.values()].slice(0, MAX_SUGGESTION_COUNT);
}
