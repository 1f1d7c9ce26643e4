/** Builds both release bundles and the server, and fails if any of them holds development code. */
import {execFileSync} from 'node:child_process';
import {mkdirSync, readdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import {dirname, join, relative, resolve} from 'node:path';
import {fileURLToPath} from 'node:url';
import ts from 'typescript';

const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const OUTPUT_DIRECTORY = join(ROOT_DIRECTORY, 'build/bundles');
const BYTECODE_GOAL_BYTES = 7_500_000;
const LISTED_PACKAGE_COUNT = 10;

const FORBIDDEN_BUNDLE_PATH =
  /^(dev|test|e2e)\/|^server\/(?!content\/rules\/)|node_modules\/react-native-web\/|^src\/.*\.test\./;
const FORBIDDEN_SERVER_PATH = /(^|\/)(dev|test|e2e)\/|\.test\./;

interface SourceMap {
  sources: string[];
  sourcesContent: (string | null)[];
}

interface BundledFile {
  path: string;
  sourceBytes: number;
}

const formatMegabytes = (bytes: number) => `${(bytes / 1e6).toFixed(2)} MB`;

function runCommand(command: string, commandArguments: string[]): void {
  execFileSync(command, commandArguments, {cwd: ROOT_DIRECTORY, stdio: 'inherit'});
}

/** Uses the options of the Xcode and Gradle release builds. */
function buildBundle(platform: string): {bytecodeBytes: number; files: BundledFile[]} {
  const bundlePath = join(OUTPUT_DIRECTORY, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  runCommand('react-native', [
    'bundle',
    ...['--platform', platform, '--entry-file', 'index.js'],
    ...['--dev', 'false', '--minify', 'false'],
    ...['--bundle-output', bundlePath, '--sourcemap-output', sourceMapPath],
    ...['--assets-dest', join(OUTPUT_DIRECTORY, platform)],
  ]);
  const hostDirectory = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
  runCommand(`node_modules/hermes-compiler/hermesc/${hostDirectory}/hermesc`, [
    ...['-w', '-O', '-emit-binary', '-output-source-map'],
    ...['-out', bytecodePath, bundlePath],
  ]);

  const {sources, sourcesContent}: SourceMap = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const files = sources.map((source, index) => ({
    path: relative(ROOT_DIRECTORY, resolve(ROOT_DIRECTORY, source)),
    sourceBytes: Buffer.byteLength(sourcesContent[index] ?? ''),
  }));
  return {bytecodeBytes: statSync(bytecodePath).size, files};
}

function printLargestPackages(files: BundledFile[]): void {
  const bytesByPackage = new Map<string, number>();
  for (const {path, sourceBytes} of files) {
    const name = path.match(/.*node_modules\/((?:@[^/]+\/)?[^/]+)/)?.[1] ?? 'the app';
    bytesByPackage.set(name, (bytesByPackage.get(name) ?? 0) + sourceBytes);
  }
  const largestPackages = [...bytesByPackage]
    .sort(([, firstBytes], [, secondBytes]) => secondBytes - firstBytes)
    .slice(0, LISTED_PACKAGE_COUNT);
  for (const [name, bytes] of largestPackages) {
    console.log(`  ${formatMegabytes(bytes)} of source: ${name}`);
  }
}

/** Returns the violations. A size above the goal is reported, but is not one. */
function checkBundle(platform: string): string[] {
  const {bytecodeBytes, files} = buildBundle(platform);
  console.log(
    `${platform}: ${formatMegabytes(bytecodeBytes)} of Hermes bytecode ` +
      `(goal: ${formatMegabytes(BYTECODE_GOAL_BYTES)})`,
  );
  printLargestPackages(files);
  return files
    .filter(({path}) => FORBIDDEN_BUNDLE_PATH.test(path))
    .map(({path}) => `The ${platform} bundle contains ${path}`);
}

/** Returns the violations: development files, and imports of those or of a development dependency. */
function checkServer(): string[] {
  const distDirectory = join(ROOT_DIRECTORY, 'server/dist');
  rmSync(distDirectory, {recursive: true, force: true});
  runCommand('npm', ['run', 'build', '--silent', '--prefix', 'server']);

  const serverPackage = JSON.parse(
    readFileSync(join(ROOT_DIRECTORY, 'server/package.json'), 'utf8'),
  );
  const developmentPackages = Object.keys(serverPackage.devDependencies);
  const isForbiddenImport = (importerPath: string, specifier: string) =>
    specifier.startsWith('.')
      ? FORBIDDEN_SERVER_PATH.test(join(dirname(importerPath), specifier))
      : developmentPackages.some(name => `${specifier}/`.startsWith(`${name}/`));

  const paths = readdirSync(distDirectory, {recursive: true, encoding: 'utf8'}).filter(path =>
    path.endsWith('.js'),
  );
  console.log(`server: ${paths.length} modules`);
  return paths.flatMap(path => {
    if (FORBIDDEN_SERVER_PATH.test(path)) {
      return `server/dist contains ${path}`;
    }
    return ts
      .preProcessFile(readFileSync(join(distDirectory, path), 'utf8'))
      .importedFiles.filter(({fileName}) => isForbiddenImport(path, fileName))
      .map(({fileName}) => `server/dist/${path} imports ${fileName}`);
  });
}

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
const violations = [...checkBundle('ios'), ...checkBundle('android'), ...checkServer()];
if (violations.length > 0) {
  console.error(violations.join('\n'));
  process.exitCode = 1;
} else {
  console.log('No release build contains development code.');
}
