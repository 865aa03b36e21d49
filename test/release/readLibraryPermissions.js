import { existsSync, readFileSync } from 'node:fs';

const FRONTEND_URL = new URL('../../frontend/', import.meta.url);
const MODULE_DIRECTORIES = ['node_modules', '../node_modules'];
const MANIFEST_PATH = 'android/src/main/AndroidManifest.xml';
const PERMISSION_PATTERN = /<uses-permission[^>]+android:name="([^"]+)"/g;

/** Returns the Android permissions that the app's direct dependencies declare. */
export function readLibraryPermissions() {
  const { dependencies } = JSON.parse(readFileSync(new URL('package.json', FRONTEND_URL), 'utf8'));
  const manifestUrls = Object.keys(dependencies).flatMap((name) =>
    MODULE_DIRECTORIES.map(
      (directory) => new URL(`${directory}/${name}/${MANIFEST_PATH}`, FRONTEND_URL),
    ),
  );
  return manifestUrls
    .filter((url) => existsSync(url))
    .flatMap((url) => [...readFileSync(url, 'utf8').matchAll(PERMISSION_PATTERN)])
    .map(([, permission]) => permission);
}
