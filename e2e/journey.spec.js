import { expect } from '@playwright/test';

import { expectNoAccessibilityViolations, test } from './fixtures.js';
import { QUESTIONS_BY_KIND } from '../domain/assessments.js';

const EMAIL = 'new.member@example.com';

function clickControl(page, role, name) {
  return page.getByRole(role, { name, exact: true }).click();
}

function fillField(page, name, text) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

async function checkAccessibilityAndSubmit(page, buttonName) {
  await expectNoAccessibilityViolations(page);
  await clickControl(page, 'button', buttonName);
}

async function activateAccount(page, backend) {
  const { code } = await backend.database.queryRow('SELECT * FROM admin.issue_activation_codes(1)');
  await page.goto(backend.appUrl);
  await fillField(page, 'Activation code', code);
  await fillField(page, 'E-mail address', EMAIL);
  await checkAccessibilityAndSubmit(page, 'Continue');

  await expect(page.getByText('Check your e-mail')).toBeVisible();
  await expectNoAccessibilityViolations(page);
  const mail = backend.receivedMails.find(({ to }) => to === EMAIL);
  await fillField(page, 'E-mail code', mail.text.match(/\b\d{6}\b/)[0]);
}

async function completeProfileSteps(page) {
  await clickControl(page, 'radio', 'Male');
  await fillField(page, 'Day', '15');
  await fillField(page, 'Month', '6');
  await fillField(page, 'Year', '1970');
  await fillField(page, 'Height', '175');
  await checkAccessibilityAndSubmit(page, 'Next');

  await clickControl(page, 'radio', 'No');
  await clickControl(page, 'checkbox', 'Prediabetes');
  await checkAccessibilityAndSubmit(page, 'Next');

  await fillField(page, 'Search medications', 'metformin');
  await expect(page.getByText('metformin', { exact: true })).toBeVisible();
  await checkAccessibilityAndSubmit(page, 'Add metformin');
  await expect(page.getByLabel('Delete medication (metformin)')).toBeVisible();
  await clickControl(page, 'button', 'Next');

  await clickControl(page, 'checkbox', 'Exercise');
  await checkAccessibilityAndSubmit(page, 'Next');
}

async function answerQuestions(page, kind, value) {
  for (const { text, options } of QUESTIONS_BY_KIND[kind]) {
    await page.getByRole('radiogroup', { name: text }).getByLabel(options[value].label).click();
  }
}

async function completeAssessmentSteps(page) {
  await answerQuestions(page, 'nutrition', 1);
  await checkAccessibilityAndSubmit(page, 'Next');
  await answerQuestions(page, 'lifestyle', 2);
  await checkAccessibilityAndSubmit(page, 'Finish');
}

async function addReading(page, buttonName, fieldName, text) {
  await clickControl(page, 'button', buttonName);
  await fillField(page, fieldName, text);
  await clickControl(page, 'button', 'Save');
  await expect(page.getByRole('button', { name: 'Save', exact: true })).toBeHidden();
}

test('a new member goes from an activation code to both scores on Home', async ({
  page,
  backend,
}) => {
  await activateAccount(page, backend);
  await completeProfileSteps(page);
  await completeAssessmentSteps(page);
  await addReading(page, 'Add your weight', 'Weight', '80');
  await addReading(page, 'Add your blood pressure', 'Top (systolic)', '135');

  await expect(page.getByRole('button', { name: 'Health score: 75' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Lifestyle score: 50' })).toBeVisible();
  await expectNoAccessibilityViolations(page);
});
