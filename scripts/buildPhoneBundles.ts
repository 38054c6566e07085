/** Checks everything about the phone builds that needs no Android SDK or Xcode. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const PLATFORMS = ['android', 'ios'] as const;
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

type PhonePlatform = (typeof PLATFORMS)[number];

interface CliConfig {
  dependencies: Record<
    string,
    { platforms: Record<PhonePlatform, object | null> }
  >;
}

function runCommand(command: string, commandArguments: string[]): string {
  return execFileSync(command, commandArguments, {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
    maxBuffer: Infinity,
  });
}

const runCli = (...cliArguments: string[]): string =>
  runCommand(process.execPath, [
    path.join(ROOT_DIRECTORY, 'node_modules/react-native/cli.js'),
    ...cliArguments,
  ]);

function checkAutolinking(): void {
  const { dependencies }: CliConfig = JSON.parse(runCli('config'));
  for (const [name, { platforms }] of Object.entries(dependencies)) {
    const missingPlatform = PLATFORMS.find(platform => !platforms[platform]);
    if (missingPlatform) {
      throw new Error(
        `Autolinking finds no ${missingPlatform} project in ${name}.`,
      );
    }
  }
  console.log(
    `Autolinked ${Object.keys(dependencies).length} native libraries`,
  );
}

function checkSources(sourceMapPath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  const relativePaths = sources.map(source =>
    path.relative(ROOT_DIRECTORY, source),
  );
  if (!relativePaths.includes('index.js')) {
    throw new Error(
      `${sourceMapPath} does not list index.js, so its paths cannot be checked.`,
    );
  }
  const forbiddenPaths = relativePaths.filter(source =>
    /^(dev|web|src.platform.web)[/\\]/.test(source),
  );
  if (forbiddenPaths.length > 0) {
    throw new Error(
      `The release bundle contains ${forbiddenPaths.join(', ')}.`,
    );
  }
}

function buildBundle(platform: PhonePlatform): void {
  const outputDirectory = path.join(ROOT_DIRECTORY, 'dist', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  mkdirSync(outputDirectory, { recursive: true });
  runCli(
    'codegen',
    '--platform',
    platform,
    '--outputPath',
    path.join(outputDirectory, 'codegen'),
  );
  runCli(
    'bundle',
    '--platform',
    platform,
    '--dev',
    'false',
    '--minify',
    'false',
    '--entry-file',
    'index.js',
    '--bundle-output',
    bundlePath,
    '--sourcemap-output',
    `${bundlePath}.map`,
  );
  checkSources(`${bundlePath}.map`);
  const hermesc = path.join(
    ROOT_DIRECTORY,
    'node_modules/hermes-compiler/hermesc',
    HERMESC_PATHS[process.platform] ?? '',
  );
  runCommand(hermesc, [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    `${bundlePath}.hbc`,
    bundlePath,
  ]);
  console.log(`Compiled ${path.relative(ROOT_DIRECTORY, bundlePath)}.hbc`);
}

checkAutolinking();
PLATFORMS.forEach(buildBundle);
