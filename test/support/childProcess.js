import { fork, spawn } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { fileURLToPath } from 'node:url';

const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/** Runs a command in the repository root, in a process group of its own, and collects its output. */
export function startProcess(command, args, environment = {}) {
  const child = spawn(command, args, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, NODE_ENV: undefined, ...environment },
    detached: true,
  });
  const events = new EventEmitter();
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => {
      output += text;
      events.emit('change');
    });
  }

  // 'close' waits for every descendant that inherited the output pipes.
  let isClosed = false;
  const result = once(child, 'close').then(([exitCode]) => {
    isClosed = true;
    events.emit('change');
    return { exitCode, output };
  });

  return {
    result,
    signalProcess: (signal) => child.kill(signal),
    signalGroup: (signal) => isClosed || process.kill(-child.pid, signal),
    async waitForOutput(pattern) {
      while (!pattern.test(output)) {
        if (isClosed) throw new Error(`The process exited without printing ${pattern}:\n${output}`);
        await once(events, 'change');
      }
      return pattern.exec(output);
    },
  };
}

/**
 * Forks a server whose first IPC message is its URL. The arguments are those of `fork`.
 * `requestReport` sends it a message and resolves to its reply.
 */
export async function forkServer(moduleUrl, args, options) {
  const modulePath = fileURLToPath(moduleUrl);
  const child = fork(modulePath, args, options);
  const exitEvent = once(child, 'exit');

  async function receiveMessage() {
    const exitFailure = exitEvent.then(([exitCode, signal]) => {
      throw new Error(`${modulePath} exited with ${signal ?? exitCode} before sending a message.`);
    });
    const [message] = await Promise.race([once(child, 'message'), exitFailure]);
    return message;
  }

  return {
    url: await receiveMessage(),
    requestReport() {
      child.send('report');
      return receiveMessage();
    },
    async stop() {
      child.kill();
      await exitEvent;
    },
  };
}
