import { expect } from '@playwright/test';

import { expectNoAccessibilityViolations, openSignedIn, test } from './fixtures.js';

test('the activity and device screens have no accessibility violations', async ({
  page,
  backend,
}) => {
  await openSignedIn(page, backend, await backend.createMember());
  await page.getByRole('button', { name: 'Exercise: 0 min today' }).click();
  await page.getByRole('button', { name: 'Connect devices' }).click();
  await page.getByRole('switch', { name: 'Health Connect' }).click();

  await expect(page.getByRole('button', { name: 'Sync now' })).toBeEnabled();
  await expectNoAccessibilityViolations(page);
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByRole('img', { name: 'Exercise minutes, last 30 days' })).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await page.getByRole('button', { name: 'Today · Health Connect' }).click();
  await expectNoAccessibilityViolations(page);
});
