// Builds the release bundle of each platform in build/<platform>/ and compiles it with Hermes.
// Arguments go to `react-native bundle`, for example `npm run bundle -- --max-workers 2`.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

const BUNDLE_NAMES = { ios: 'main.jsbundle', android: 'index.android.bundle' };
const HERMESC_DIRECTORIES = { darwin: 'osx-bin', linux: 'linux64-bin' };
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`;

function buildBundle(platform, bundlePath) {
  const options = [
    ['--platform', platform],
    ['--entry-file', 'index.js'],
    ['--dev', 'false'],
    // As in the Gradle and Xcode builds: Hermes does not need minified input.
    ['--minify', 'false'],
    ['--bundle-output', bundlePath],
    ['--sourcemap-output', `${bundlePath}.map`],
    ['--assets-dest', path.dirname(bundlePath)],
    process.argv.slice(2),
  ];
  execFileSync('react-native', ['bundle', ...options.flat()], { stdio: 'inherit' });
}

function assertNoDevelopmentModules(bundlePath) {
  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  const developmentDirectory = path.resolve('dev') + path.sep;
  const modulePaths = sources.filter((source) => source.startsWith(developmentDirectory));
  if (modulePaths.length > 0) {
    throw new Error(`${bundlePath} contains modules from dev/: ${modulePaths.join(', ')}`);
  }
}

function compileBundle(bundlePath) {
  if (process.platform === 'linux' && process.arch !== 'x64') {
    console.warn(
      `${bundlePath} is not compiled: Hermes has no compiler for linux-${process.arch}.`,
    );
    return;
  }
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(HERMESC, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath], {
    stdio: 'inherit',
  });
  console.log(`${bytecodePath}: ${(fs.statSync(bytecodePath).size / 1e6).toFixed(1)} MB`);
}

for (const [platform, bundleName] of Object.entries(BUNDLE_NAMES)) {
  const outputDirectory = path.join('build', platform);
  fs.rmSync(outputDirectory, { recursive: true, force: true });
  fs.mkdirSync(outputDirectory, { recursive: true });

  const bundlePath = path.join(outputDirectory, bundleName);
  buildBundle(platform, bundlePath);
  assertNoDevelopmentModules(bundlePath);
  compileBundle(bundlePath);
}
