/** Builds the Android and iOS release bundles into dist/ and compiles them with Hermes. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { getSum } from '../../src/lib/math';
import { APP_DIRECTORY } from '../system/paths';
import { runScript } from '../system/runScript';
import { findDevSources } from './findDevSources';

const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

interface OutputPaths {
  bundle: string;
  sourceMap: string;
  bytecode: string;
  assets: string;
}

const HERMES_COMPILERS: Partial<Record<typeof process.platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const sourceMapSchema = z.object({ sources: z.array(z.string()).nonempty() });

function createOutputDirectory(platform: Platform): OutputPaths {
  const outputDirectory = path.join(APP_DIRECTORY, 'dist', platform);
  const assets = path.join(outputDirectory, 'assets');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(assets, { recursive: true });
  return {
    bundle: path.join(outputDirectory, 'index.bundle'),
    sourceMap: path.join(outputDirectory, 'index.bundle.map'),
    bytecode: path.join(outputDirectory, 'index.hbc'),
    assets,
  };
}

/** Uses the options of the Gradle and Xcode builds, which leave minification to Hermes. */
function runMetro(platform: Platform, output: OutputPaths): void {
  execFileSync(
    process.execPath,
    [
      require.resolve('react-native/cli.js'),
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      `--bundle-output=${output.bundle}`,
      `--sourcemap-output=${output.sourceMap}`,
      `--assets-dest=${output.assets}`,
    ],
    { cwd: APP_DIRECTORY, stdio: 'inherit' },
  );
}

function assertNoDevSources(sourceMapPath: string): void {
  const { sources } = sourceMapSchema.parse(JSON.parse(readFileSync(sourceMapPath, 'utf8')));
  const devSources = findDevSources(sources, APP_DIRECTORY);
  if (devSources.length > 0) {
    throw new Error(`${sourceMapPath} lists modules from dev/:\n${devSources.join('\n')}`);
  }
}

function compileBytecode(output: OutputPaths): void {
  const compiler = require.resolve(`hermes-compiler/hermesc/${HERMES_COMPILERS[process.platform]}`);
  // The flags of React Native's Gradle plugin, which moves debug information to a source map.
  const flags = ['-w', '-O', '-output-source-map', '-emit-binary'];
  execFileSync(compiler, [...flags, '-out', output.bytecode, output.bundle], {
    stdio: 'inherit',
  });
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(1)} MB`;
}

function measureDirectoryBytes(directory: string): number {
  const fileStats = readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .map(entry => statSync(path.join(directory, entry)))
    .filter(stats => stats.isFile());
  return getSum(fileStats.map(stats => stats.size));
}

function printSizes(platform: Platform, output: OutputPaths): void {
  const bytecodeBytes = statSync(output.bytecode).size;
  const assetBytes = measureDirectoryBytes(output.assets);
  const fontBytes = measureDirectoryBytes(path.join(APP_DIRECTORY, 'assets/fonts'));
  console.log(
    `${platform}: ${formatMegabytes(bytecodeBytes + assetBytes + fontBytes)} ` +
      `(bytecode ${formatMegabytes(bytecodeBytes)}, assets ${formatMegabytes(assetBytes)}, ` +
      `fonts ${formatMegabytes(fontBytes)})`,
  );
}

function buildBundles(): void {
  for (const platform of PLATFORMS) {
    const output = createOutputDirectory(platform);
    runMetro(platform, output);
    assertNoDevSources(output.sourceMap);
    compileBytecode(output);
    printSizes(platform, output);
  }
}

runScript(buildBundles);
