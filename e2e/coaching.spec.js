import { expect } from '@playwright/test';

import { expectNoAccessibilityViolations, openSignedIn, test } from './fixtures.js';
import { createCoachedMember, sendMessage } from '../dev/testing/coaching.js';

test('the Coach tab and a programme have no accessibility violations', async ({
  page,
  backend,
}) => {
  const { coach, member } = await createCoachedMember(backend);
  await sendMessage(coach, member, 'How was your week?');
  await coach.post(`/recommendations?memberId=${member.id}`, { pillar: 'stress', text: 'Rest' });
  await openSignedIn(page, backend, member);

  await page.getByRole('button', { name: '1 unread message' }).click();
  await page.getByRole('textbox', { name: 'Message' }).fill('Busy, but good');
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(page.getByText('· Sent')).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await page.getByRole('radio', { name: 'Recommendations' }).click();
  await page.getByRole('checkbox', { name: 'Rest' }).click();
  await expectNoAccessibilityViolations(page);
  await page.getByRole('radio', { name: 'Programmes' }).click();
  await expect(page.getByText('Suggested because you chose to work on nutrition')).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await page.getByRole('button', { name: 'Move more' }).click();
  await page.getByRole('button', { name: 'Join programme' }).click();
  await page.getByRole('checkbox', { name: 'Log your steps' }).click();
  await expect(page.getByText('+1 lifestyle point from the last 7 days')).toBeVisible();
  await expectNoAccessibilityViolations(page);
});
