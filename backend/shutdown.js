import closeWithGrace from 'close-with-grace';

const SHUTDOWN_TIMEOUT_MS = 25_000;
const STOP_SIGNALS = ['SIGINT', 'SIGTERM'];

/** Runs `closeResources` on a stop signal or an uncaught error, then exits the process. */
export function addShutdownHandler(logger, closeResources) {
  const options = { delay: SHUTDOWN_TIMEOUT_MS, logger, skip: STOP_SIGNALS };
  const shutdown = closeWithGrace(options, async ({ err }) => {
    if (err) logger.error({ err }, 'shutting down after an uncaught error');
    else logger.info('shutting down');
    await closeResources();
  });

  // Under npm, a signal to the process group arrives twice. close-with-grace would exit
  // immediately on the second one.
  const firstSignal = new Promise((resolve) => {
    for (const signal of STOP_SIGNALS) process.on(signal, resolve);
  });
  firstSignal.then(shutdown.close);
}

/** Without this, a connection that is busy when closing starts stays open after its response. */
export function drainConnectionsOnClose(app) {
  let isClosing = false;
  app.addHook('preClose', async () => {
    isClosing = true;
  });
  app.addHook('onResponse', async () => {
    if (isClosing) app.server.closeIdleConnections();
  });
}
