import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';

import { runCommand } from '../../server/runCommand.js';
import { readIntegerSetting } from '../../server/settings.js';
import { getDevelopmentDatabaseName, readEnvironment } from '../database/databaseServer.js';
import { prepareDatabase } from '../database/prepareDatabase.js';
import { describeDemoLogins, loadDemoData } from '../demo/loadDemoData.js';
import { describePhoneAddress } from '../server/describePhoneAddress.js';
import { assertPortIsFree } from '../server/ports.js';
import { startDevelopmentApi } from '../server/startDevelopmentApi.js';

const PARENT_POLL_INTERVAL_MS = 500;

function printMail({ to, subject, text }) {
  console.log(`\n--- E-mail to ${to}: ${subject}\n${text.trim()}\n---`);
}

function startExpo(apiPort, expoPort) {
  const cliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  return spawn(
    process.execPath,
    [cliPath, 'start', '--port', expoPort, ...process.argv.slice(2), 'dev'],
    {
      stdio: 'inherit',
      env: {
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        // With 0, Expo offers its keyboard commands and downloads React Native DevTools.
        EXPO_UNSTABLE_HEADLESS: '1',
        ...process.env,
        EXPO_PUBLIC_DEV_API_PORT: apiPort,
      },
    },
  );
}

function forwardStopSignals(expoProcess) {
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => expoProcess.kill(signal));
  }
  // npm passes SIGTERM to its shell, and dash then exits without passing it on.
  const parentId = process.ppid;
  setInterval(() => {
    if (process.ppid !== parentId) {
      expoProcess.kill();
    }
  }, PARENT_POLL_INTERVAL_MS).unref();
}

await runCommand(async () => {
  const environment = readEnvironment();
  const apiPort = readIntegerSetting(environment, 'PORT', 3000);
  const expoPort = readIntegerSetting(environment, 'EXPO_PORT', 8081);
  if (apiPort === expoPort) {
    throw new Error(`PORT and EXPO_PORT must differ, received ${apiPort} for both`);
  }
  await assertPortIsFree('PORT', apiPort);
  await assertPortIsFree('EXPO_PORT', expoPort);

  const { databaseUrl, database } = await prepareDatabase(getDevelopmentDatabaseName());
  await loadDemoData(database, new Date());
  const loginDescription = await describeDemoLogins(database);
  await database.close();

  const server = await startDevelopmentApi({
    databaseUrl,
    host: '0.0.0.0',
    port: apiPort,
    onMail: printMail,
  });
  console.log(describePhoneAddress(environment, expoPort));
  console.log(`API:              http://localhost:${apiPort}`);
  console.log(`Browser preview:  http://localhost:${expoPort}`);
  console.log(`${loginDescription}\nE-mails, with their sign-in codes, are printed here.\n`);

  const expoProcess = startExpo(apiPort, expoPort);
  forwardStopSignals(expoProcess);
  const [exitCode] = await once(expoProcess, 'exit');
  await server.close();
  process.exitCode = exitCode ?? 0;
});
