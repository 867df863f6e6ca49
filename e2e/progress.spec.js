import { expect } from '@playwright/test';

import { expectNoAccessibilityViolations, openSignedIn, test } from './fixtures.js';

test('the check-in, review and reminder screens have no accessibility violations', async ({
  page,
  backend,
}) => {
  const goBack = () => page.getByRole('button', { name: 'Back', exact: true }).click();
  await openSignedIn(page, backend, await backend.createMember());

  for (const name of ['Good', 'Low', 'Plenty']) {
    await page.getByRole('radio', { name }).click();
  }
  await page.getByRole('button', { name: 'Save check-in' }).click();
  await page.getByRole('button', { name: 'Checked in today' }).click();
  await expect(page.getByRole('radio', { name: 'Plenty' })).toBeChecked();
  await expectNoAccessibilityViolations(page);

  await goBack();
  await page.getByRole('button', { name: 'Weekly review' }).click();
  await expect(page.getByText('Suggested focus')).toBeVisible();
  await expectNoAccessibilityViolations(page);

  await goBack();
  await page.getByRole('button', { name: 'Reminders' }).click();
  await page.getByRole('switch', { name: 'Weigh-in' }).click();
  await expect(page.getByText('Every Monday at 7:30 am')).toBeVisible();
  await expectNoAccessibilityViolations(page);
});
