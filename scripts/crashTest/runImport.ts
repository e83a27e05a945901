import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import type { Phase } from './importProcess';

/** SIGKILL is sent `delayMs` after `phase` starts. */
export type KillPoint = { phase: Phase; delayMs: number };

/** Runs importProcess.ts, and returns when each of its phases started. */
export async function runImport(processArguments: string[], killPoint?: KillPoint) {
  const child = spawn(
    process.execPath,
    [...process.execArgv, require.resolve('./importProcess'), ...processArguments],
    { stdio: ['ignore', 'pipe', 'inherit'] },
  );
  const phases: { phase: Phase; startTime: number }[] = [];
  createInterface({ input: child.stdout }).on('line', (phase: Phase) => {
    phases.push({ phase, startTime: performance.now() });
    if (phase === killPoint?.phase) setTimeout(() => child.kill('SIGKILL'), killPoint.delayMs);
  });

  const [exitCode, signal] = await once(child, 'close');
  if (signal !== 'SIGKILL' && exitCode !== 0)
    throw new Error(`exitCode must be 0, received ${exitCode}`);
  return phases;
}
