import {
  suggestionRequestSchema,
  suggestionResponseSchema,
} from '@tuckreel/core/schemas/suggestions.js';

import { createNotConfiguredError } from '../premium/errors.js';

/** `POST /suggest`. */
export async function suggestionRoutes(app, { hooks, modelClient }) {
  async function requireModel() {
    if (!modelClient) throw createNotConfiguredError('suggestions');
  }

  app.post(
    '/suggest',
    {
      preParsing: [requireModel, hooks.requirePremium],
      schema: { body: suggestionRequestSchema, response: { 200: suggestionResponseSchema } },
    },
    (request) => modelClient.suggestTags(request.body),
  );
}
