// Bundles both entries for iOS and Android, and fails if a production bundle contains tooling.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = 'dist';
const TOOLING_DIRECTORIES = ['dev', 'test', 'e2e', 'scripts'];

/**
 * Runs the bundling step of a native build, and returns the bundle's source paths. Both entries
 * use one project root, so the second reuses Metro's transform cache.
 */
function bundleEntry(entryFile: string, platform: string): string[] {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export:embed',
      ...['--entry-file', entryFile, '--platform', platform, '--dev', 'false', '--minify', 'false'],
      ...['--unstable-transform-profile', 'hermes'],
      ...['--bundle-output', bundlePath, '--sourcemap-output', `${bundlePath}.map`],
    ],
    {
      stdio: ['ignore', 'ignore', 'inherit'],
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  return JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;
}

function isToolingSource(source: string): boolean {
  return TOOLING_DIRECTORIES.some((directory) => source.startsWith(`/${directory}/`));
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of PLATFORMS) {
  if (!bundleEntry('dev/index.ts', platform).some(isToolingSource)) {
    throw new Error(`isToolingSource must match a source of the ${platform} dev bundle`);
  }
  const toolingSources = bundleEntry('index.ts', platform).filter(isToolingSource);
  if (toolingSources.length > 0) {
    throw new Error(`the ${platform} production bundle contains ${toolingSources.join(', ')}`);
  }
  console.log(`${platform}: both entries bundle, and the production bundle contains no tooling`);
}
