import * as Sentry from '@sentry/react-native';

import { createCrashReporter } from './crashReporter.js';

const DSN = 'http://publickey@127.0.0.1/1';
const VIDEO_URL = 'https://www.youtube.com/watch?v=kY0t0_3dAys';
const VIDEO_TITLE = 'Weeknight pasta';
const PRIVATE_TEXT_PATTERN = /youtube|kY0t0_3dAys|Weeknight|pasta/i;

const fetchMock = jest.fn(async () => ({ status: 200, headers: new Headers() }));
const defaultErrorHandler = jest.fn();
let globalErrorHandler = defaultErrorHandler;

beforeAll(() => {
  globalThis.fetch = fetchMock;
  globalThis.ErrorUtils = {
    getGlobalHandler: () => globalErrorHandler,
    setGlobalHandler: (handler) => (globalErrorHandler = handler),
  };
});

afterEach(() => {
  Sentry.getCurrentScope().setClient(undefined);
  Sentry.getIsolationScope().clear();
  jest.clearAllMocks();
});

function startReporter() {
  return createCrashReporter({ dsn: DSN, appVersion: '1.2.3' });
}

/** Returns the body of each request that the SDK's own transport made. */
async function getSentEnvelopes() {
  await Sentry.flush();
  return fetchMock.mock.calls.map(([, request]) => request.body);
}

async function getSentEvent() {
  const [envelope] = await getSentEnvelopes();
  return JSON.parse(envelope.split('\n').at(-1));
}

test.each([
  ['the message', new Error(`Cannot save ${VIDEO_TITLE} from ${VIDEO_URL}`)],
  ['later lines of the message', new Error(`Failed\n${VIDEO_TITLE}@${VIDEO_URL}\n${VIDEO_URL}`)],
  ['a line shaped like a frame', new Error(`Failed\n    at ${VIDEO_TITLE} (${VIDEO_URL}:1:2)`)],
  ['the name', Object.assign(new Error(VIDEO_URL), { name: VIDEO_TITLE })],
  ['the cause', new Error('Failed', { cause: new Error(`${VIDEO_TITLE} ${VIDEO_URL}`) })],
  ['properties', Object.assign(new Error('Failed'), { url: VIDEO_URL, title: VIDEO_TITLE })],
  ['a thrown string', `${VIDEO_TITLE} ${VIDEO_URL}`],
  ['a thrown object', { [VIDEO_URL]: VIDEO_TITLE }],
])('sends no URL or title from %s', async (_description, error) => {
  startReporter().reportError(error);

  expect(await getSentEnvelopes()).toEqual([expect.stringContaining('"exception"')]);
  expect(JSON.stringify(fetchMock.mock.calls)).not.toMatch(PRIVATE_TEXT_PATTERN);
});

test('reports an uncaught error as fatal, without its URL or title', async () => {
  startReporter();

  await globalErrorHandler(new TypeError(`${VIDEO_TITLE} ${VIDEO_URL}`), true);

  expect(await getSentEvent()).toMatchObject({
    level: 'fatal',
    release: 'tuckreel@1.2.3',
    exception: { values: [{ type: 'TypeError', mechanism: { handled: false } }] },
  });
  expect(JSON.stringify(fetchMock.mock.calls)).not.toMatch(PRIVATE_TEXT_PATTERN);
});

test('sends only the allowed fields, whatever the scope holds', async () => {
  const reporter = startReporter();
  Sentry.setUser({ username: VIDEO_TITLE });
  Sentry.setExtra('url', VIDEO_URL);
  Sentry.setContext('video', { title: VIDEO_TITLE });
  Sentry.addBreadcrumb({ message: VIDEO_URL });

  reporter.reportError(new Error('Failed'));

  const event = await getSentEvent();
  expect(Object.keys(event).sort()).toEqual([
    'contexts',
    'environment',
    'event_id',
    'exception',
    'level',
    'platform',
    'release',
    'sdk',
    'timestamp',
  ]);
  expect(Object.keys(event.contexts)).toEqual(['os']);
});

test.each([
  ['index.android.bundle', 'app:///index.android.bundle'],
  ['/var/containers/Bundle/Application/7F3A/Tuckreel.app/main.jsbundle', 'app:///main.jsbundle'],
])('keeps the position of a Hermes frame in %s', async (bundlePath, expectedFilename) => {
  const error = new Error('Failed');
  error.stack = `Error: Failed\n    at saveVideo (address at ${bundlePath}:1:5120)`;

  startReporter().reportError(error);

  const { exception } = await getSentEvent();
  expect(exception.values[0].stacktrace.frames).toEqual([
    { filename: expectedFilename, function: 'saveVideo', lineno: 1, colno: 5121 },
  ]);
});

test('drops an event that is not an error', async () => {
  startReporter();

  Sentry.captureEvent({ message: VIDEO_TITLE });

  expect(await getSentEnvelopes()).toEqual([]);
});

test('disables the native layer, sessions, client reports and breadcrumbs', () => {
  startReporter();

  expect(Sentry.getClient().getOptions()).toMatchObject({
    enableNative: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
  });
});

test('installs no integration except the error handler', () => {
  startReporter();

  const { integrations } = Sentry.getClient().getOptions();
  expect(integrations.map(({ name }) => name)).toEqual(['ReactNativeErrorHandlers']);
});

test.each([undefined, ''])('does not start the SDK when dsn is %p', (dsn) => {
  createCrashReporter({ dsn, appVersion: '1.2.3' }).reportError(new Error('Failed'));

  expect(Sentry.getClient()).toBeUndefined();
});
