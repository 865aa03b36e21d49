// Paths in a bundle's source map start at the repository root: `/frontend/index.js`.

const FORBIDDEN_SOURCE_PATTERNS = [
  /^\/(dev|test|bench|backend)\//,
  /^\/(core|frontend)\/.*\.test\.jsx?$/,
  /\/node_modules\/(@tuckreel\/(dev|backend)|expo-dev-[^/]+|react-native-web)\//,
];
const PACKAGE_NAME_PATTERN = /.*\/node_modules\/((?:@[^/]+\/)?[^/]+)/;
const WORKSPACE_NAME_PATTERN = /^\/([^/]+)\//;

/** Returns the entries of `sources` that a production bundle must not contain. */
export function findForbiddenSources(sources) {
  return sources.filter((source) =>
    FORBIDDEN_SOURCE_PATTERNS.some((pattern) => pattern.test(source)),
  );
}

/** @returns {[packageName: string, sourceBytes: number][]} Largest first. */
export function measurePackages({ sources, sourcesContent }) {
  const bytesByPackage = new Map();
  sources.forEach((source, index) => {
    const match = source.match(PACKAGE_NAME_PATTERN) ?? source.match(WORKSPACE_NAME_PATTERN);
    const packageName = match?.[1] ?? '(generated)';
    const sourceBytes = Buffer.byteLength(sourcesContent[index] ?? '');
    bytesByPackage.set(packageName, (bytesByPackage.get(packageName) ?? 0) + sourceBytes);
  });
  return [...bytesByPackage].sort(([, first], [, second]) => second - first);
}
