import { expect } from '@playwright/test';

import { expectNoAccessibilityViolations, openSignedIn, test } from './fixtures.js';
import { addReading } from '../dev/testing/readings.js';

test('typing 135 keeps the field focused throughout', async ({ page, backend }) => {
  await openSignedIn(page, backend, await backend.createMember());
  await page.getByRole('tab', { name: 'Track' }).click();
  await page.getByRole('radio', { name: 'Blood pressure' }).click();
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  const field = page.getByLabel('Top (systolic)');
  await field.click();

  for (const digit of '135') {
    await page.keyboard.type(digit);
    await expect(field).toBeFocused();
  }

  await expect(field).toHaveValue('135');
});

test('a preselected chip is scrolled into view', async ({ page, backend }) => {
  await openSignedIn(page, backend, await backend.createMember());

  await page.getByRole('button', { name: 'Health score' }).click();
  await page.getByRole('button', { name: 'LDL cholesterol' }).click();

  await expect(page.getByRole('radio', { name: 'LDL cholesterol' })).toBeInViewport();
});

test('the urgent help screen has no accessibility violations offline', async ({
  page,
  backend,
}) => {
  await openSignedIn(page, backend, await backend.createMember());
  await page.getByRole('tab', { name: 'More' }).click();
  await page.context().setOffline(true);

  await page.getByRole('button', { name: 'Get urgent help' }).click();

  await expect(page.getByRole('heading', { name: 'Very low glucose' })).toBeVisible();
  await expectNoAccessibilityViolations(page);
});

test('the score and reading screens have no accessibility violations', async ({
  page,
  backend,
}) => {
  const member = await backend.createMember();
  await addReading(member, 'weight_kg', 80);
  await addReading(member, 'systolic', 135);
  await openSignedIn(page, backend, member);

  await expect(page.getByRole('button', { name: 'Health score: 75' })).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await page.getByRole('button', { name: 'Health score: 75' }).click();
  await expect(page.getByText('Losing 3.5 kg earns 10 back')).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.getByRole('button', { name: 'Lifestyle score' }).click();
  await expect(page.getByText('Task bonus')).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('tab', { name: 'Track' }).click();
  await expect(page.getByRole('img', { name: 'Weight, last 90 days' })).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await page.getByRole('button', { name: '80 kg' }).click();
  await expectNoAccessibilityViolations(page);
});
