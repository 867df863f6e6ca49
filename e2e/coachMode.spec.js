import { expect } from '@playwright/test';

import { expectNoAccessibilityViolations, openSignedIn, test } from './fixtures.js';
import { postAssessment } from '../dev/testing/assessments.js';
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

test.describe('accessibility', () => {
  test.use({ colorScheme: 'dark' });

  test.beforeEach(async ({ page, backend }) => {
    const { coach, member } = await createCoachedMember(backend, { displayName: 'Ada Byron' });
    await postReadings(member, { weight_kg: 80, systolic: 184, diastolic: 112 });
    await postAssessment(member, 'nutrition', 1);
    await member.put('/check-ins', { sleep: 3, stress: 2, social: 1 });
    await coach.post('/saved-replies', { text: 'Well done!' });
    await openSignedIn(page, backend, coach);
  });

  async function checkScreen(page, expectedText) {
    await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
    await expectNoAccessibilityViolations(page);
  }

  test('Member List and the account screens have no violations', async ({ page }) => {
    await checkScreen(page, '1 of 1 needs you today');
    await page.emulateMedia({ colorScheme: 'light' });
    await checkScreen(page, '1 of 1 needs you today');
    await page.getByRole('button', { name: 'Your account' }).click();
    await checkScreen(page, 'Appearance');
    await page.getByRole('button', { name: 'Saved replies' }).click();
    await checkScreen(page, 'Well done!');
    await page.getByRole('button', { name: 'Add a reply' }).click();
    await checkScreen(page, 'New saved reply');
  });

  test("Member Detail's segments have no violations", async ({ page }) => {
    await page.getByRole('button', { name: 'Ada Byron' }).click();
    await checkScreen(page, 'Resolve');
    await page.getByRole('radio', { name: 'Logs' }).click();
    await page.getByRole('radio', { name: 'Check-ins' }).click();
    await checkScreen(page, 'Sleep: good');
    await page.getByRole('radio', { name: 'Plan' }).click();
    await checkScreen(page, 'Questionnaire');
    await page.getByRole('button', { name: 'See all programmes' }).click();
    await checkScreen(page, 'Move more');
  });

  test("a member's profile and answers have no violations", async ({ page }) => {
    await page.getByRole('button', { name: 'Ada Byron' }).click();
    await page.getByRole('button', { name: 'Conditions and medications' }).click();
    await checkScreen(page, 'No medications listed');
    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('button', { name: 'Nutrition questionnaire' }).click();
    await checkScreen(page, 'Answered on');
  });

  test('the recommendation form and the reply picker have no violations', async ({ page }) => {
    await page.getByRole('button', { name: 'Ada Byron' }).click();
    await page.getByRole('button', { name: 'Recommend' }).click();
    await checkScreen(page, 'Add recommendation');
    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('button', { name: 'Message', exact: true }).click();
    await page.getByRole('button', { name: 'Saved replies' }).click();
    await checkScreen(page, 'Well done!');
  });
});
