import { randomBytes } from 'node:crypto';

import { AxeBuilder } from '@axe-core/playwright';
import { test as baseTest, expect } from '@playwright/test';

import { dropNamedDatabase } from '../dev/database/databaseServer.js';
import { prepareDatabase } from '../dev/database/prepareDatabase.js';
import { startDevelopmentApi } from '../dev/server/startDevelopmentApi.js';
import { startPreviewServer } from '../dev/server/startPreviewServer.js';
import { createAccountFactory } from '../dev/testing/createAccountFactory.js';

/** Runs the production server on its own database, with real SMTP, and serves the browser preview. */
// eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern here.
async function runBackend({}, provideFixture) {
  const databaseName = `fourfold_e2e_${randomBytes(4).toString('hex')}`;
  const { databaseUrl, database, repositories } = await prepareDatabase(databaseName);
  const receivedMails = [];
  const server = await startDevelopmentApi({
    databaseUrl,
    host: '127.0.0.1',
    port: 0,
    onMail: (mail) => receivedMails.push(mail),
  });
  const previewServer = await startPreviewServer();

  await provideFixture({
    ...createAccountFactory({ server, repositories, clock: { now: () => new Date() } }),
    appUrl: `http://127.0.0.1:${previewServer.address().port}/?apiPort=${server.server.address().port}`,
    database,
    receivedMails,
    repositories,
  });

  previewServer.close();
  await server.close();
  await database.close();
  await dropNamedDatabase(databaseName);
}

/** Fails a test whose page throws or writes an error or warning to the console. */
async function monitorConsole({ page }, provideFixture) {
  const messages = [];
  page.on('pageerror', (error) => messages.push(error.message));
  page.on('console', (message) => {
    // Chromium itself logs each refused request.
    const isNetworkLog = message.text().startsWith('Failed to load resource');
    if (['error', 'warning'].includes(message.type()) && !isNetworkLog) {
      messages.push(message.text());
    }
  });
  await provideFixture(page);
  expect(messages).toEqual([]);
}

export const test = baseTest.extend({
  backend: [runBackend, { scope: 'worker' }],
  page: monitorConsole,
});

/** Opens the app with account's session in the preview's storage. */
export async function openSignedIn(page, backend, account) {
  await page.addInitScript((token) => {
    if (!localStorage.getItem('storage:installationId')) {
      localStorage.setItem('storage:installationId', crypto.randomUUID());
      localStorage.setItem('secureStore:sessionToken', token);
    }
  }, account.token);
  await page.goto(backend.appUrl);
}

/** A change of colour scheme renders in the next frames, and its backgrounds then fade. */
export async function waitForTransitions(page) {
  await page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });
  await page.waitForFunction(
    () => !document.getAnimations().some((animation) => animation instanceof CSSTransition),
  );
}

export async function expectNoAccessibilityViolations(page) {
  await waitForTransitions(page);
  const { violations } = await new AxeBuilder({ page }).analyze();
  const descriptions = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
  expect(descriptions).toEqual([]);
}
