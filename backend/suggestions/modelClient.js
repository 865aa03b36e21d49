import { createBoundedFetch } from '../premium/boundedFetch.js';
import { createUnavailableError } from '../premium/errors.js';
import { parseModelOutput } from './modelOutput.js';
import { RESPONSE_FORMAT, buildMessages } from './prompt.js';

/** A client for any server that implements the OpenAI-style chat completions protocol. */
export function createModelClient({ config, fetch }) {
  const boundedFetch = createBoundedFetch({ fetch, timeoutMs: config.MODEL_TIMEOUT_MS });
  const url = `${config.MODEL_BASE_URL.replace(/\/$/, '')}/chat/completions`;
  const headers = { 'content-type': 'application/json' };
  if (config.MODEL_API_KEY) headers.authorization = `Bearer ${config.MODEL_API_KEY}`;

  async function fetchCompletion(messages) {
    const body = JSON.stringify({
      model: config.MODEL_NAME,
      messages,
      response_format: RESPONSE_FORMAT,
    });
    const response = await boundedFetch(url, { method: 'POST', headers, body });
    const text = await response.text();
    if (!response.ok) {
      throw Object.assign(new Error('Chat completion failed'), { code: response.status });
    }
    return JSON.parse(text).choices[0].message.content;
  }

  return {
    /** Takes and resolves to the bodies of `POST /suggest`. */
    async suggestTags(video) {
      try {
        return parseModelOutput(await fetchCompletion(buildMessages(video)));
      } catch (error) {
        throw createUnavailableError('suggestions', error);
      }
    },
  };
}
