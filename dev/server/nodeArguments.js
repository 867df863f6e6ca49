import { readFileSync } from 'node:fs';
import path from 'node:path';

const PACKAGE_PATH = path.join(import.meta.dirname, '../../package.json');

/** Returns the Node options of `npm run server:start`, so that a measured server runs as deployed. */
export function readServerNodeArguments() {
  const { scripts } = JSON.parse(readFileSync(PACKAGE_PATH, 'utf8'));
  return scripts['server:start'].split(' ').filter((argument) => argument.startsWith('--'));
}
