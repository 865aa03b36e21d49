import cors from '@fastify/cors';
import Fastify from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';

import { linkControlRoutes } from './platforms/controlRoutes.js';
import { platformRoutes } from './platforms/routes.js';
import { playerRoutes } from './player/routes.js';
import { RELAY_HEADERS, relayRoutes } from './relay/routes.js';

/** Builds the server that hosts every fake outside service, the relay and the control routes. */
export function buildFakesApp({ appOrigins, catalog, premiumFakes, sendRequest }) {
  const app = Fastify();
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.register(cors, { origin: appOrigins, methods: '*', exposedHeaders: RELAY_HEADERS });

  app.register(platformRoutes, { catalog });
  app.register(linkControlRoutes, { catalog });
  app.register(playerRoutes, { catalog });
  app.register(relayRoutes, { sendRequest });
  app.register(premiumFakes.routes);
  return app;
}
