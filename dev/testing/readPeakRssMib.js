import { existsSync, readFileSync } from 'node:fs';

/** Returns null on a system without /proc. */
export function readPeakRssMib(processId) {
  const statusPath = `/proc/${processId}/status`;
  const match =
    existsSync(statusPath) && /VmHWM:\s+(\d+) kB/.exec(readFileSync(statusPath, 'utf8'));
  return match ? Math.ceil(match[1] / 1024) : null;
}
