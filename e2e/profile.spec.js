import { expect } from '@playwright/test';

import { expectNoAccessibilityViolations, openSignedIn, test } from './fixtures.js';

// journey.spec.js checks the same forms in the light theme.
test.use({ colorScheme: 'dark' });

test('the profile and retake screens have no accessibility violations', async ({
  page,
  backend,
}) => {
  const member = await backend.createMember();
  await member.post('/medications', { rxcui: '6809' });
  await openSignedIn(page, backend, member);
  const backButton = page.getByRole('button', { name: 'Back', exact: true });

  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Edit profile' }).click();
  await expect(page.getByText('metformin')).toBeVisible();
  await expectNoAccessibilityViolations(page);
  for (const name of ['Basics', 'Health history', 'Medications', 'Goals']) {
    await page.getByRole('button', { name }).click();
    await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
    await expectNoAccessibilityViolations(page);
    await backButton.click();
  }
  await backButton.click();
  await page.getByRole('button', { name: 'Retake assessments' }).click();
  await expectNoAccessibilityViolations(page);
  await page.getByRole('button', { name: 'Nutrition questionnaire' }).click();
  await expect(page.getByText('Question 1 of 10')).toBeVisible();
  await expectNoAccessibilityViolations(page);
});
