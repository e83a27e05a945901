// Runs the date-dependent tests once in each time zone. Node reads TZ when a process starts.
import { spawnSync } from 'node:child_process';

const TIME_ZONES = [
  'Pacific/Pago_Pago', // UTC−11
  'America/Anchorage', // UTC−9, and UTC−8 in July
  'America/Santiago', // Changes at midnight, so one day has no 00:00
  'Europe/London', // UTC in winter only
  'Asia/Kathmandu', // UTC+5:45
  'Australia/Lord_Howe', // Changes by 30 minutes
  'Pacific/Kiritimati', // UTC+14
];

const TEST_PATH_PATTERNS = [
  'lib/domain/(budget|csv/reading|dates|forecast|quickEntry|recurring|reports)/',
  'lib/platform/device(Clock|Notifications)',
  'lib/services/(budget|commitChange|export|recurring|reports)',
  'test/acceptance/household',
  'test/reliability/(daylightSaving|timeZone)',
];

const JEST_ARGUMENTS = ['--selectProjects', 'lib', 'app', '--', ...TEST_PATH_PATTERNS];

for (const timeZone of TIME_ZONES) {
  const { status, stderr } = spawnSync(
    process.execPath,
    [require.resolve('jest/bin/jest'), ...JEST_ARGUMENTS],
    {
      env: { ...process.env, TZ: timeZone },
      encoding: 'utf8',
      maxBuffer: Infinity,
    },
  );
  if (status !== 0) {
    console.error(stderr);
    process.exitCode = 1;
  }
  console.log(timeZone.padEnd(20), /^Tests: +(.*)/m.exec(stderr)?.[1] ?? `exit status ${status}`);
}
