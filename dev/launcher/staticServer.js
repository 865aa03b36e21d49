import { readFile } from 'node:fs/promises';
import path from 'node:path';

import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';

/** Serves the web export in `directory`, with `devSettings` set as a global in its page. */
export async function startStaticServer({ directory, host, port, devSettings }) {
  const settingsScript = `<script>globalThis.tuckreelDevSettings = ${JSON.stringify(devSettings)};</script>`;
  const exportedHtml = await readFile(path.join(directory, 'index.html'), 'utf8');
  const html = exportedHtml.replace('</head>', `${settingsScript}</head>`);

  const server = Fastify({ forceCloseConnections: true });
  server.register(fastifyStatic, { root: directory, index: false });
  server.get('/', (request, reply) => reply.type('text/html; charset=utf-8').send(html));
  await server.listen({ host, port });
  return { stop: () => server.close() };
}
