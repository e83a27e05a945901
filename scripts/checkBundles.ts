// Bundles both entries for iOS and Android, and fails if a production bundle contains tooling.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const TOOLING_SOURCE_PATTERN = /^\/?(dev|test|e2e|scripts)\/|\.test\.tsx?$/;

function exportBundles(projectDirectory: string, extraArguments: string[]): void {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export',
      '--no-bytecode',
      '--no-minify',
      ...platformArguments,
      ...extraArguments,
    ],
    {
      cwd: projectDirectory,
      stdio: ['ignore', 'ignore', 'inherit'],
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
}

function listBundledSources(platform: string): string[] {
  const bundleDirectory = path.join('dist', '_expo', 'static', 'js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources,
    );
}

exportBundles('.', ['--source-maps']);
for (const platform of PLATFORMS) {
  const sources = listBundledSources(platform);
  if (!sources.includes('/registerApp.tsx')) {
    throw new Error(
      `the ${platform} source map must list /registerApp.tsx relative to the project root`,
    );
  }
  const toolingSources = sources.filter((source) => TOOLING_SOURCE_PATTERN.test(source));
  if (toolingSources.length > 0) {
    throw new Error(`the ${platform} production bundle contains ${toolingSources.join(', ')}`);
  }
  console.log(`${platform} production bundle: ${sources.length} modules, none from dev/`);
}

exportBundles('dev', []);
console.log(`dev entry bundled for ${PLATFORMS.join(' and ')}`);
