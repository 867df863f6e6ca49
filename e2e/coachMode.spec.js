import { expect } from '@playwright/test';

import { expectNoAccessibilityViolations, openSignedIn, test } from './fixtures.js';
import { createCoachedMember, listMessages } from '../dev/testing/coaching.js';
import { postReadings } from '../dev/testing/readings.js';

test("acceptance check 10: a coach's message is unread until the member opens the thread", async ({
  page: coachPage,
  browser,
  backend,
}) => {
  const { coach, member } = await createCoachedMember(backend, { displayName: 'Ada Byron' });
  const getReadAt = async () => (await listMessages(member))[0].readAt;
  const memberContext = await browser.newContext();
  const memberPage = await memberContext.newPage();
  await openSignedIn(coachPage, backend, coach);

  await coachPage.getByRole('button', { name: 'Ada Byron' }).click();
  await coachPage.getByRole('button', { name: 'Message', exact: true }).click();
  await coachPage.getByRole('textbox', { name: 'Message' }).fill('How was your week?');
  await coachPage.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(coachPage.getByText('· Sent')).toBeVisible();

  await openSignedIn(memberPage, backend, member);
  const unreadButton = memberPage.getByRole('button', { name: '1 unread message' });
  await expect(unreadButton).toBeVisible();
  expect(await getReadAt()).toBeNull();

  await unreadButton.click();
  await expect(memberPage.getByText('How was your week?')).toBeVisible();
  await expect.poll(getReadAt).not.toBeNull();
  await memberContext.close();
});

test('coach mode has no accessibility violations', async ({ page, backend }) => {
  const { coach, member } = await createCoachedMember(backend, { displayName: 'Ada Byron' });
  await postReadings(member, { weight_kg: 80, systolic: 184, diastolic: 112 });
  await coach.post('/saved-replies', { text: 'Well done!' });
  await openSignedIn(page, backend, coach);

  await expect(page.getByText('1 of 1 needs you today')).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await page.getByRole('button', { name: 'Ada Byron' }).click();
  await expect(page.getByRole('button', { name: 'Resolve' })).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await page.getByRole('button', { name: 'Recommend' }).click();
  await expectNoAccessibilityViolations(page);
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Message', exact: true }).click();
  await page.getByRole('button', { name: 'Saved replies' }).click();
  await expect(page.getByRole('button', { name: 'Well done!' })).toBeVisible();
  await expectNoAccessibilityViolations(page);
});
