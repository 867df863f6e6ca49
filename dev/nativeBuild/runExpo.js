import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const PROJECT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/** Runs the Expo CLI through `npm run expo`, which keeps it offline. A failure throws with its output. */
export function runExpo(cliArguments, environment = {}) {
  execFileSync('npm', ['run', 'expo', '--', ...cliArguments], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...environment },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
