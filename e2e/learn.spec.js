import { expect } from '@playwright/test';

import { expectNoAccessibilityViolations, openSignedIn, test } from './fixtures.js';
import { addOffer } from '../dev/testing/offers.js';
import { postReadings } from '../dev/testing/readings.js';

test('Learn and the reader have no accessibility violations', async ({ page, backend }) => {
  await openSignedIn(page, backend, await backend.createMember());
  await page.getByRole('tab', { name: 'Learn' }).click();
  const articleCard = page.getByRole('button', { name: 'A simple way to build a balanced plate' });
  await expect(articleCard).toBeVisible();
  await expectNoAccessibilityViolations(page);

  await articleCard.click();
  await expect(page.getByRole('heading', { name: 'One thing to try' })).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expectNoAccessibilityViolations(page);
});

test("a score factor's articles have no accessibility violations", async ({ page, backend }) => {
  const member = await backend.createMember();
  await postReadings(member, { weight_kg: 80, systolic: 118 });
  await openSignedIn(page, backend, member);
  await page.getByRole('button', { name: 'Health score' }).click();
  await page.getByRole('button', { name: 'BMI 26.1' }).click();
  await expect(page.getByText('Making sense of weight and waist')).toBeVisible();
  await expectNoAccessibilityViolations(page);
});

test('Benefits and Offer Detail have no accessibility violations', async ({ page, backend }) => {
  await addOffer(backend, { title: 'Swim pass', code: 'SWIM20', validUntil: '2999-12-31' });
  await openSignedIn(page, backend, await backend.createMember());
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Benefits' }).click();
  await expect(page.getByText('Swim pass')).toBeVisible();
  await expectNoAccessibilityViolations(page);

  await page.getByRole('button', { name: 'Swim pass' }).click();
  await page.getByRole('button', { name: 'Reveal code' }).click();
  await expect(page.getByText('SWIM20')).toBeVisible();
  await expectNoAccessibilityViolations(page);
});
