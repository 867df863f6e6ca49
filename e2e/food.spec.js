import { expect } from '@playwright/test';

import { expectNoAccessibilityViolations, openSignedIn, test } from './fixtures.js';

test('the food screens have no accessibility violations', async ({ page, backend }) => {
  const getButton = (name) => page.getByRole('button', { name });
  await openSignedIn(page, backend, await backend.createMember());

  await getButton(/^Log (breakfast|lunch|dinner|snack)$/).click();
  await expect(getButton('Italian')).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await getButton('Italian').click();
  await expect(getButton('Spaghetti bolognese')).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await getButton(/^Back$/).click();
  await getButton('My dishes').click();
  await expect(page.getByText('No dishes of your own yet')).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await getButton('Add your own dish').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Allotment stew');
  await page.getByRole('textbox', { name: 'Calories' }).fill('250');
  await page.getByRole('textbox', { name: 'Protein' }).fill('12');
  await expectNoAccessibilityViolations(page);
  await getButton('Save and choose a portion').click();
  await page.getByRole('radio', { name: '2 servings' }).click();
  await expectNoAccessibilityViolations(page);
  await getButton('Save').click();
  await getButton('Food: 500 kcal today').click();
  await expect(page.getByRole('heading', { name: 'Today: 500 kcal' })).toBeVisible();
  await expectNoAccessibilityViolations(page);
});
