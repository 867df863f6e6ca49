import { expect } from '@playwright/test';

import { expectNoAccessibilityViolations, openSignedIn, test } from './fixtures.js';
import { addOffer } from '../dev/testing/offers.js';

test('Learn and the reader have no accessibility violations', async ({ page, backend }) => {
  await openSignedIn(page, backend, await backend.createMember());
  await page.getByRole('tab', { name: 'Learn' }).click();
  const articleCard = page.getByRole('button', { name: 'A simple way to build a balanced plate' });
  await expect(articleCard).toBeVisible();
  await expectNoAccessibilityViolations(page);

  await articleCard.click();
  await expect(page.getByRole('heading', { name: 'One thing to try' })).toBeVisible();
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
