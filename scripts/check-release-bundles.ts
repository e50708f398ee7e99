/** Fails if a release bundle does not build or includes development code. */
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const PLATFORMS = ['android', 'ios'];
const ENTRY_FILE = 'index.js';
const FORBIDDEN_DIRECTORIES = ['dev', 'tests', 'e2e'];

// The binaries that React Native's own build runs, by host platform and CPU.
const HERMESC_DIRECTORY = 'node_modules/hermes-compiler/hermesc';
const HERMESC_BINARIES: Partial<Record<string, string>> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

function runCommand(executable: string, commandArguments: string[]): void {
  execFileSync(executable, commandArguments, {
    cwd: PROJECT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function buildBundle(
  platform: string,
  bundlePath: string,
  sourceMapPath: string,
): void {
  runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // As in the native builds, which leave minification to hermesc.
    '--minify=false',
    `--entry-file=${ENTRY_FILE}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  ]);
}

/** Returns the bundled files, relative to the project directory. */
function readSourcePaths(sourceMapPath: string): string[] {
  const sourceMap: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return sourceMap.sources.map(source =>
    path.relative(PROJECT_DIRECTORY, source),
  );
}

function assertReleaseSources(platform: string, sourcePaths: string[]): void {
  // With another path format, the check below would pass for any bundle.
  if (!sourcePaths.includes(ENTRY_FILE)) {
    throw new Error(`The ${platform} source map does not list ${ENTRY_FILE}`);
  }
  const forbiddenPaths = sourcePaths.filter(sourcePath =>
    FORBIDDEN_DIRECTORIES.some(directory =>
      sourcePath.startsWith(directory + path.sep),
    ),
  );
  if (forbiddenPaths.length > 0) {
    throw new Error(
      `The ${platform} release bundle includes development files: ${forbiddenPaths.join(', ')}`,
    );
  }
}

function compileBytecode(bundlePath: string): void {
  const host = `${process.platform}-${process.arch}`;
  const binary = HERMESC_BINARIES[host];
  if (!binary) {
    console.log(`  bytecode not compiled: hermesc has no binary for ${host}`);
    return;
  }
  const hermescPath = path.join(PROJECT_DIRECTORY, HERMESC_DIRECTORY, binary);
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(hermescPath, [
    '-emit-binary',
    '-O',
    '-w',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  const sizeMegabytes = statSync(bytecodePath).size / 1e6;
  console.log(`  ${sizeMegabytes.toFixed(1)} MB of Hermes bytecode`);
}

function checkBundle(platform: string, outputDirectory: string): void {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  console.log(`Building the ${platform} release bundle`);
  buildBundle(platform, bundlePath, sourceMapPath);

  const sourcePaths = readSourcePaths(sourceMapPath);
  assertReleaseSources(platform, sourcePaths);
  console.log(`  ${sourcePaths.length} modules, no development files`);
  compileBytecode(bundlePath);
}

const temporaryDirectory = mkdtempSync(
  path.join(tmpdir(), 'tapaboard-bundles-'),
);
try {
  PLATFORMS.forEach(platform => checkBundle(platform, temporaryDirectory));
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
