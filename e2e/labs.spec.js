import { expect } from '@playwright/test';

import { expectNoAccessibilityViolations, openSignedIn, test } from './fixtures.js';
import { addLabResult, uploadLabFile } from '../dev/testing/labs.js';

test('the lab screens have no accessibility violations', async ({ page, backend }) => {
  const member = await backend.createMember();
  await addLabResult(member, 'HbA1c', 6.1, '%');
  await uploadLabFile(member);
  await openSignedIn(page, backend, member);

  await page.getByRole('tab', { name: 'Track' }).click();
  await page.getByRole('radio', { name: 'Labs' }).click();
  await expect(page.getByRole('img', { name: 'HbA1c, last 365 days' })).toBeVisible();
  await expect(page.getByText('worth raising with your doctor')).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await page.getByRole('button', { name: 'report.pdf' }).click();
  await expectNoAccessibilityViolations(page);
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await expectNoAccessibilityViolations(page);
  await page.getByRole('button', { name: 'Upload a PDF report' }).click();
  await expectNoAccessibilityViolations(page);
});
