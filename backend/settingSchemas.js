import { z } from 'zod';

export const positiveIntegerSchema = z.coerce.number().int().positive();
export const nonNegativeIntegerSchema = z.coerce.number().int().nonnegative();

/** Parses a comma-separated variable into a non-empty array of `itemSchema`. */
export function createListSchema(itemSchema = z.string()) {
  return z
    .string()
    .transform((text) => text.split(/\s*,\s*/).filter(Boolean))
    .pipe(z.array(itemSchema).min(1));
}
