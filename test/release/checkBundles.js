// Compiles the production bundles, prints their sizes, and fails if one contains development code.
import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findForbiddenSources, measurePackages } from './bundleSources.js';
import { runExpo } from './runExpo.js';

const PLATFORMS = ['android', 'ios'];
const ENTRY_SOURCE = '/frontend/index.js';
const LISTED_PACKAGE_COUNT = 12;
// The Hermes compiler has no build for Linux on Arm.
const CAN_COMPILE_BYTECODE = !(process.platform === 'linux' && process.arch === 'arm64');

const readJson = async (filePath) => JSON.parse(await readFile(filePath, 'utf8'));
const formatSize = (bytes) => `${(bytes / 1e6).toFixed(2)} MB`;

async function exportBundles(outputDirectory) {
  await runExpo('frontend', [
    'export',
    ...PLATFORMS.map((platform) => `--platform=${platform}`),
    `--output-dir=${outputDirectory}`,
    '--source-maps',
    ...(CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode']),
  ]);
}

async function readBundle(outputDirectory, platform) {
  const { fileMetadata } = await readJson(path.join(outputDirectory, 'metadata.json'));
  const { bundle, assets } = fileMetadata[platform];
  const getFileSize = async (file) => (await stat(path.join(outputDirectory, file))).size;
  const assetSizes = await Promise.all(assets.map((asset) => getFileSize(asset.path)));
  return {
    platform,
    bundleBytes: await getFileSize(bundle),
    assetBytes: assetSizes.reduce((total, size) => total + size, 0),
    sourceMap: await readJson(path.join(outputDirectory, `${bundle}.map`)),
  };
}

function printSizes({ platform, bundleBytes, assetBytes, sourceMap }) {
  const format = CAN_COMPILE_BYTECODE ? 'Hermes bytecode' : 'JavaScript';
  console.log(
    `\n${platform}: ${formatSize(bundleBytes)} of ${format}, ${formatSize(assetBytes)} of assets`,
  );
  console.log('Largest packages, by source size before minification:');
  for (const [name, bytes] of measurePackages(sourceMap).slice(0, LISTED_PACKAGE_COUNT)) {
    console.log(`  ${formatSize(bytes)}  ${name}`);
  }
}

function checkSources({ platform, sourceMap: { sources } }) {
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`The ${platform} source map does not list ${ENTRY_SOURCE}`);
  }
  const forbiddenSources = findForbiddenSources(sources);
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains:\n${forbiddenSources.join('\n')}`);
  }
  console.log(`None of its ${sources.length} modules is development, test or server code.`);
}

const outputDirectory = await mkdtemp(path.join(tmpdir(), 'tuckreel-bundles-'));
try {
  console.log(`Compiling the ${PLATFORMS.join(' and ')} production bundles...`);
  await exportBundles(outputDirectory);
  for (const platform of PLATFORMS) {
    const bundle = await readBundle(outputDirectory, platform);
    printSizes(bundle);
    checkSources(bundle);
  }
} finally {
  await rm(outputDirectory, { recursive: true, force: true });
}
