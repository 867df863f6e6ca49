import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { expectNoAccessibilityViolations, openSignedIn, test } from './fixtures.js';
import { createMemberWithLargestSummary } from '../dev/testing/largestSummary.js';

async function openFromMore(page, rowTitle) {
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: rowTitle }).click();
}

async function downloadText(page, buttonLabel) {
  const pendingDownload = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonLabel }).click();
  const download = await pendingDownload;
  return readFile(await download.path(), 'utf8');
}

/** Returns a new page with the summary's HTML, which the preview downloads in place of a PDF. */
async function openSummaryPage(page) {
  const summaryHtml = await downloadText(page, 'Share PDF');
  const summaryPage = await page.context().newPage();
  await summaryPage.setContent(summaryHtml);
  return summaryPage;
}

async function countPrintedPages(page, format) {
  const pdf = await page.pdf({ format });
  return pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
}

test('the largest summary prints on two pages', async ({ page, backend }) => {
  const todayDate = new Date().toISOString().slice(0, 10);
  await openSignedIn(page, backend, await createMemberWithLargestSummary(backend, todayDate));
  await openFromMore(page, 'Summary for my doctor');

  const summaryPage = await openSummaryPage(page);

  await expect(summaryPage.getByRole('img')).toHaveCount(6);
  await expect(
    summaryPage.getByText('Not shown: 76 other results and 1 PDF report.'),
  ).toBeVisible();
  expect(await countPrintedPages(summaryPage, 'A4')).toBe(2);
  expect(await countPrintedPages(summaryPage, 'Letter')).toBe(2);
});

test('a summary without data prints on one page', async ({ page, backend }) => {
  await openSignedIn(page, backend, await backend.createMember());
  await openFromMore(page, 'Summary for my doctor');

  const summaryPage = await openSummaryPage(page);

  expect(await countPrintedPages(summaryPage, 'A4')).toBe(1);
});

test('an export arrives as a complete file', async ({ page, backend }) => {
  await openSignedIn(page, backend, await backend.createMember({ displayName: 'Zoë 李' }));
  await openFromMore(page, 'Export my data');

  const text = await downloadText(page, 'Export everything');

  expect(JSON.parse(text).member.displayName).toBe('Zoë 李');
});

test('the sharing screens have no accessibility violations', async ({ page, backend }) => {
  const member = await backend.createMember();
  await member.post('/biometrics', { readings: [{ type: 'weight_kg', value: 80 }] });
  await openSignedIn(page, backend, member);

  await openFromMore(page, 'Summary for my doctor');
  await expect(page.getByText('Weight: 80 kg (BMI 26.1)')).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await openFromMore(page, 'Export my data');
  await expectNoAccessibilityViolations(page);
});
