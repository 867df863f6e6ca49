import { existsSync } from 'node:fs';
import path from 'node:path';

import { readEnvironment } from '../database/databaseServer.js';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromiumPath() {
  const { CHROMIUM_PATH, PATH } = readEnvironment();
  const candidatePaths = PATH.split(path.delimiter).flatMap((directory) =>
    EXECUTABLE_NAMES.map((name) => path.join(directory, name)),
  );
  const executablePath = CHROMIUM_PATH || candidatePaths.find((candidate) => existsSync(candidate));
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

export function getChromiumLaunchOptions() {
  return { executablePath: findChromiumPath(), args: ['--disable-quic', '--disable-sync'] };
}
