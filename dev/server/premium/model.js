import { randomUUID } from 'node:crypto';

import { z } from 'zod';

import { deriveSuggestions } from './deriveSuggestions.js';
import { MODEL } from './settings.js';

const completionRequestSchema = z.object({
  model: z.literal(MODEL.name),
  messages: z.array(z.object({ role: z.enum(['system', 'user']), content: z.string() })).min(1),
  response_format: z.object({ type: z.literal('json_schema') }),
});

const controlSchema = z.object({
  mode: z.enum(['normal', 'slow', 'error', 'refusal', 'malformed']),
  /** Limits the mode to one video, so that parallel tests do not affect each other. */
  title: z.string().optional(),
});

/** An OpenAI-style chat completions endpoint, and its control route. */
export async function modelRoutes(app) {
  const modesByTitle = new Map();
  let defaultMode = 'normal';

  app.post('/control/model', { schema: { body: controlSchema } }, async ({ body }) => {
    if (body.title) modesByTitle.set(body.title, body.mode);
    else defaultMode = body.mode;
    return body;
  });

  app.post(
    '/model.example.test/v1/chat/completions',
    { schema: { body: completionRequestSchema } },
    async ({ body, headers }, reply) => {
      if (headers.authorization !== `Bearer ${MODEL.apiKey}`) {
        return reply
          .code(401)
          .send({ error: { type: 'authentication_error', message: 'Invalid API key' } });
      }
      const video = JSON.parse(body.messages.at(-1).content);
      const content = JSON.stringify(deriveSuggestions(video));

      switch (modesByTitle.get(video.title) ?? defaultMode) {
        case 'slow':
          // Never responds, so the caller's timeout ends the request.
          return reply.hijack();
        case 'error':
          return reply.code(503).send({ error: { type: 'server_error', message: 'Overloaded' } });
        case 'refusal':
          return buildCompletion({ content: null, refusal: 'I cannot help with that.' }, 'stop');
        case 'malformed':
          return buildCompletion({ content: content.slice(0, content.length / 2) }, 'length');
        default:
          return buildCompletion({ content }, 'stop');
      }
    },
  );
}

function buildCompletion(message, finishReason) {
  return {
    id: `chatcmpl-${randomUUID()}`,
    object: 'chat.completion',
    model: MODEL.name,
    choices: [
      { index: 0, message: { role: 'assistant', ...message }, finish_reason: finishReason },
    ],
  };
}
