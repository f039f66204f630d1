/**
 * Checks the phone builds as far as is possible without a platform SDK: autolinking, codegen,
 * release bundles and their Hermes bytecode.
 */
import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdtemp, readdir, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { DEMO_LOGINS, DEMO_PASSWORD } from '../dev/demo/demoAccounts';
import packageJson from '../package.json';
import { findDevelopmentSources } from './native/bundleContents';

type PlatformName = 'android' | 'ios';

interface AutolinkingConfig {
  project: Partial<Record<PlatformName, unknown>>;
  dependencies: Record<string, { platforms: Record<PlatformName, unknown> } | undefined>;
}

const PLATFORM_NAMES: PlatformName[] = ['android', 'ios'];
const REACT_NATIVE_CLI = 'node_modules/react-native/cli.js';
const CODEGEN_CLI = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';
const HERMES_COMPILER = path.join(
  'node_modules/hermes-compiler/hermesc',
  { darwin: 'osx-bin', win32: 'win64-bin' }[process.platform as string] ?? 'linux64-bin',
  'hermesc',
);
const DEMO_CREDENTIALS = [DEMO_PASSWORD, ...DEMO_LOGINS.map(login => login.email)];

async function runCommand(executable: string, commandArguments: string[]): Promise<string> {
  try {
    const options = { maxBuffer: Infinity };
    return (await promisify(execFile)(executable, commandArguments, options)).stdout;
  } catch (error) {
    // The message has only stderr, and Metro and codegen report their errors on stdout.
    const { message, stdout } = error as Error & { stdout: string };
    throw new Error(`${message}\n${stdout}`, { cause: error });
  }
}

async function hasNativeCode(packageName: string): Promise<boolean> {
  if (packageName === 'react-native') return false;
  const fileNames = await readdir(path.join('node_modules', packageName));
  return fileNames.some(fileName => fileName.endsWith('.podspec'));
}

async function checkAutolinking(): Promise<void> {
  const output = await runCommand(process.execPath, [REACT_NATIVE_CLI, 'config']);
  const config: AutolinkingConfig = JSON.parse(output);

  for (const platformName of PLATFORM_NAMES) {
    if (!config.project[platformName]) throw new Error(`No ${platformName} project was found.`);
    for (const packageName of Object.keys(packageJson.dependencies)) {
      const isLinked = config.dependencies[packageName]?.platforms[platformName];
      if (!isLinked && (await hasNativeCode(packageName))) {
        throw new Error(`${packageName} has native code but is not linked on ${platformName}.`);
      }
    }
  }
  console.log(`Autolinking: ${Object.keys(config.dependencies).length} native packages`);
}

async function checkCodegen(outputDirectory: string): Promise<void> {
  await runCommand(process.execPath, [
    CODEGEN_CLI,
    ...['--path', process.cwd(), '--targetPlatform', 'all'],
    ...['--outputPath', outputDirectory, '--forceOutputPath'],
  ]);
  if (!existsSync(outputDirectory)) throw new Error('Codegen produced no files.');
  console.log('Codegen: android and ios');
}

async function checkBundleContents(bundlePath: string, sourceMapPath: string): Promise<void> {
  const bundleName = path.basename(bundlePath);
  const sourceMap: { sources: string[] } = JSON.parse(await readFile(sourceMapPath, 'utf8'));
  const developmentSources = findDevelopmentSources(sourceMap.sources, process.cwd());
  if (developmentSources.length > 0) {
    throw new Error(`${bundleName} contains development code: ${developmentSources.join(', ')}`);
  }

  const code = await readFile(bundlePath, 'utf8');
  const credential = DEMO_CREDENTIALS.find(text => code.includes(text));
  if (credential) throw new Error(`${bundleName} contains the demo login "${credential}".`);
}

async function checkBundle(platformName: PlatformName, outputDirectory: string): Promise<void> {
  const bundlePath = path.join(outputDirectory, `${platformName}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;

  // Release builds leave minification to Hermes, as this does.
  await runCommand(process.execPath, [
    ...[REACT_NATIVE_CLI, 'bundle', '--platform', platformName, '--entry-file', 'index.js'],
    ...['--dev', 'false', '--minify', 'false'],
    ...['--bundle-output', bundlePath, '--sourcemap-output', sourceMapPath],
  ]);
  await checkBundleContents(bundlePath, sourceMapPath);
  await runCommand(HERMES_COMPILER, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);

  const megabytes = (await stat(bytecodePath)).size / 1e6;
  console.log(`Release bundle for ${platformName}: ${megabytes.toFixed(1)} MB of Hermes bytecode`);
}

async function main(): Promise<void> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'evenday-native-'));
  try {
    await checkAutolinking();
    await checkCodegen(path.join(outputDirectory, 'codegen'));
    for (const platformName of PLATFORM_NAMES) await checkBundle(platformName, outputDirectory);
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
