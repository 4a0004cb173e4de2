/** Exports the Android and iOS bundles, then checks their sources and the native permissions. */
import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';

const EXPO_PATH = 'node_modules/.bin/expo';
const OUTPUT_DIRECTORY = 'build/release';
const NON_RELEASE_SOURCE = /^\/?(dev|test|e2e|bench)\/|\.test\.tsx?$|node_modules\/sql\.js\//;
const FORBIDDEN_ANDROID_PERMISSION = /LOCATION|CAMERA|STORAGE|MEDIA|c2dm|SYSTEM_ALERT/;
const FORBIDDEN_IOS_KEY = /UsageDescription$|^aps-environment$/;

function runExpo(...commandArguments: string[]): string {
  return execFileSync(EXPO_PATH, commandArguments, {
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

function checkHttpAddressIsRefused(): void {
  const { status, stderr } = spawnSync(EXPO_PATH, ['export', '--output-dir', OUTPUT_DIRECTORY], {
    encoding: 'utf8',
    env: { ...process.env, EXPO_PUBLIC_API_URL: 'http://florula.example.org' },
  });
  assert.notEqual(status, 0, 'expo export accepted an http:// EXPO_PUBLIC_API_URL');
  assert.match(stderr, /needs an https:\/\/ address/);
  console.log('An export with an http:// address is refused');
}

function checkBundle(platform: string): void {
  const directory = `${OUTPUT_DIRECTORY}/_expo/static/js/${platform}`;
  const mapName = readdirSync(directory).find((name) => name.endsWith('.map'))!;
  const { sources, sourcesContent }: Record<'sources' | 'sourcesContent', string[]> = JSON.parse(
    readFileSync(`${directory}/${mapName}`, 'utf8'),
  );
  assert.ok(sources.some((source) => source.endsWith('src/App.tsx')));
  assert.deepEqual(
    sources.filter((source) => NON_RELEASE_SOURCE.test(source)),
    [],
  );
  // Each start of Metro empties NativeWind's style files, and an export succeeds without them.
  const stylesIndex = sources.findIndex((source) => source.endsWith(`/.cache/${platform}.js`));
  assert.ok(
    sourcesContent[stylesIndex]?.includes('flexDirection'),
    `The ${platform} bundle has no NativeWind styles; start no other Metro during the export`,
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/, e2e/ or bench/`);
}

/** Introspection runs the config plugins as `expo prebuild` does, without writing the projects. */
function checkPermissions(): void {
  const config = JSON.parse(runExpo('config', '--type', 'introspect', '--json'));
  const { android, ios } = config._internal.modResults;
  const permissions: { $: Record<string, string> }[] = android.manifest.manifest['uses-permission'];
  const requestedPermissions = permissions
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);
  const iosKeys = Object.keys({ ...ios.infoPlist, ...ios.entitlements });

  assert.deepEqual(
    requestedPermissions.filter((name) => FORBIDDEN_ANDROID_PERMISSION.test(name)),
    [],
  );
  assert.deepEqual(
    iosKeys.filter((key) => FORBIDDEN_IOS_KEY.test(key)),
    [],
  );
  console.log('No location, camera, storage or push permission');
}

// The Hermes compiler on npm has no build for Linux on Arm.
const canCompileBytecode = process.platform !== 'linux' || process.arch === 'x64';
checkHttpAddressIsRefused();
runExpo(
  'export',
  // Metro's cache would otherwise keep the address of an earlier export.
  '--clear',
  '--source-maps',
  '--output-dir',
  OUTPUT_DIRECTORY,
  ...(canCompileBytecode ? [] : ['--no-bytecode']),
);
checkBundle('android');
checkBundle('ios');
checkPermissions();
