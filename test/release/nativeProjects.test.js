import { cp, mkdir, mkdtemp, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { runExpo } from './runExpo.js';

const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const PROJECT_FILES = [
  'package.json',
  'app.config.cjs',
  'createAppConfig.cjs',
  'config-plugins',
  'assets',
];
const PREBUILD_TIMEOUT_MS = 300_000;

let projectDirectory;

// Prebuild rewrites package.json, so it runs on a copy. The copy is inside the repository so that
// it resolves the same packages.
beforeAll(async () => {
  const cacheDirectory = path.join(ROOT_DIRECTORY, '.cache');
  await mkdir(cacheDirectory, { recursive: true });
  projectDirectory = await mkdtemp(path.join(cacheDirectory, 'prebuild-'));
  for (const name of PROJECT_FILES) {
    await cp(path.join(ROOT_DIRECTORY, 'frontend', name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  await runExpo(path.relative(ROOT_DIRECTORY, projectDirectory), ['prebuild', '--no-install']);
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rm(projectDirectory, { recursive: true }));

const readProjectFile = (filePath) => readFile(path.join(projectDirectory, filePath), 'utf8');
const readMainActivity = () =>
  readProjectFile('android/app/src/main/java/com/tuckreel/app/MainActivity.kt');

test('the Android activity holds a share that arrives before React starts', async () => {
  expect(await readMainActivity()).toMatch(
    /fun onNewIntent[^]*ExpoShareIntentSingleton\.intent = intent/,
  );
});

test('the Android activity drops a replayed share before the library reads it', async () => {
  expect(await readMainActivity()).toMatch(
    /fun onCreate[^]*LAUNCHED_FROM_HISTORY[^]*super\.onCreate/,
  );
});

test('the iOS extension handles a URL before any other attachment', async () => {
  const source = await readProjectFile('ios/SavetoTuckreel/ShareViewController.swift');
  expect(source).toMatch(
    /await handleUrl\(content: content, attachment: link[^]*for \(index, attachment\)/,
  );
});
