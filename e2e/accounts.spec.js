import { expect } from '@playwright/test';

import { expectNoAccessibilityViolations, openSignedIn, test } from './fixtures.js';
import { readEmailCode } from '../dev/testing/auth.js';

test('the sign-in screens have no accessibility violations', async ({ page, backend }) => {
  const { email } = await backend.createMember();
  await page.goto(backend.appUrl);

  await page.getByLabel('E-mail address').fill(email);
  await expectNoAccessibilityViolations(page);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByLabel('E-mail code')).toBeFocused();
  await expectNoAccessibilityViolations(page);
  await page.keyboard.type(readEmailCode(backend.receivedMails, email));

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('the account screens have no accessibility violations', async ({ page, backend }) => {
  await openSignedIn(page, backend, await backend.createMember());
  await page.getByRole('tab', { name: 'More' }).click();
  await expectNoAccessibilityViolations(page);

  for (const name of ['Units', 'Who viewed my data', 'Privacy notice', 'About', 'Delete account']) {
    await page.getByRole('button', { name, exact: true }).click();
    await expect(page.getByRole('heading', { name })).toBeVisible();
    await expectNoAccessibilityViolations(page);
    await page.getByRole('button', { name: 'Back', exact: true }).click();
  }
});
