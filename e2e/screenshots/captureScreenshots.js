// Writes the README's screenshots, taken from the browser preview with the demo data.
import path from 'node:path';

import { expect } from '@playwright/test';

import { COACH_EMAIL, DEMO_MEMBERS } from '../../dev/demo/demoMembers.js';
import { loadDemoData } from '../../dev/demo/loadDemoData.js';
import { createSession } from '../../server/features/sessions/sessionService.js';
import { openSignedIn, test, waitForTransitions } from '../fixtures.js';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../docs/screenshots');

async function openDemoAccount(page, backend, email) {
  await loadDemoData(backend.database, new Date());
  const account = await backend.repositories.account.findAccountByEmail(email);
  const token = await createSession(backend.repositories, account, new Date());
  await openSignedIn(page, backend, { token });
}

async function saveScreenshot(page, fileName, expectedLocator) {
  await expect(expectedLocator).toBeVisible();
  // The pointer would leave a hover colour on the last control.
  await page.mouse.move(0, 0);
  await waitForTransitions(page);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), quality: 85 });
}

test.describe('member', () => {
  test.beforeEach(({ page, backend }) => openDemoAccount(page, backend, DEMO_MEMBERS[0].email));

  test('Home', async ({ page }) => {
    await saveScreenshot(page, 'home.jpg', page.getByRole('button', { name: 'Health score' }));
  });

  test('health score', async ({ page }) => {
    await page.getByRole('button', { name: 'Health score' }).click();

    await saveScreenshot(page, 'health-score.jpg', page.getByRole('img', { name: 'last 30 days' }));
  });

  test('Track', async ({ page }) => {
    await page.getByRole('tab', { name: 'Track' }).click();
    await page.getByRole('radio', { name: '365 days' }).click();

    await saveScreenshot(page, 'track.jpg', page.getByRole('img', { name: 'last 365 days' }));
  });

  test('Portion Tool', async ({ page }) => {
    await page.getByRole('button', { name: /^Log (breakfast|lunch|dinner|snack)$/ }).click();
    await page.getByRole('radio', { name: 'Lunch' }).click();
    await page.getByRole('button', { name: 'Italian' }).click();
    await page.getByRole('button', { name: 'Spaghetti bolognese' }).click();
    await page.getByRole('radio', { name: '1½ servings' }).click();

    await saveScreenshot(page, 'portion.jpg', page.getByRole('button', { name: 'Save' }));
  });

  test.describe('in the dark theme', () => {
    test.use({ colorScheme: 'dark' });

    test('thread', async ({ page }) => {
      await page.getByRole('tab', { name: 'Coach' }).click();

      await saveScreenshot(page, 'thread.jpg', page.getByText('A whole year, Maya'));
    });
  });
});

test('Member List', async ({ page, backend }) => {
  await openDemoAccount(page, backend, COACH_EMAIL);

  await saveScreenshot(page, 'member-list.jpg', page.getByText('Robert Okafor'));
});
