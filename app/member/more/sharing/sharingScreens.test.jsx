import { act, screen, waitFor } from '@testing-library/react-native';

import { addActivity } from '../../../../dev/testing/activity';
import { addLabResult } from '../../../../dev/testing/labs';
import { launchSignedIn, setUpFakeApi } from '../../../../dev/testing/phone';
import { addReading, postReadings } from '../../../../dev/testing/readings';
import { pressButton, selectTab } from '../../../../dev/testing/userActions';

const api = setUpFakeApi();

async function openFromMore(member, rowTitle) {
  const phone = await launchSignedIn(api, member);
  await selectTab('More');
  await pressButton(rowTitle);
  return phone;
}

async function waitForSharedFile(phone) {
  await waitFor(() => expect(phone.files.sharedFiles).toHaveLength(1));
  return phone.files.sharedFiles[0];
}

describe('Summary for my doctor', () => {
  test("previews every section in the member's units", async () => {
    const member = await api.createMember({ conditions: ['prediabetes'], units: { weight: 'lb' } });
    await member.post('/medications', { rxcui: '6809' });
    await addReading(member, 'weight_kg', 84, { measuredAt: '2026-11-01T08:00:00Z' });
    await postReadings(member, { weight_kg: 80, systolic: 135, diastolic: 85 });
    await addLabResult(member, 'ALT', 31, 'U/L');
    await addActivity(member, 'manual', { exerciseMinutes: 30 });

    await openFromMore(member, 'Summary for my doctor');

    expect(await screen.findByText('Prediabetes')).toBeOnTheScreen();
    expect(screen.getByText('metformin')).toBeOnTheScreen();
    expect(screen.getByText('Weight: 176.4 lb (BMI 26.1)')).toBeOnTheScreen();
    expect(screen.getByText('Average: 135/85 mmHg')).toBeOnTheScreen();
    expect(screen.getByLabelText('Chart of Weight (lb)')).toBeOnTheScreen();
    expect(screen.getByText('ALT: 31 U/L')).toBeOnTheScreen();
    expect(screen.getByText('Total exercise in 7 days: 30 minutes')).toBeOnTheScreen();
  });

  test('Share PDF prints the summary and opens the share sheet', async () => {
    const member = await api.createMember({ displayName: 'Sam Taylor' });
    const phone = await openFromMore(member, 'Summary for my doctor');

    await pressButton('Share PDF');

    expect((await waitForSharedFile(phone)).fileName).toMatch(/^Fourfold summary 2027-01-08\./);
    expect(phone.printer.printedDocuments[0].html).toContain('<h1>Sam Taylor</h1>');
  });

  test('offline, the cached summary is shared under its own date', async () => {
    const phone = await openFromMore(await api.createMember(), 'Summary for my doctor');
    await screen.findByText('Health summary, 8 Jan 2027');
    await pressButton('Back');
    api.clock.setTime('2027-01-10T09:00:00Z');
    act(() => phone.network.setIsOnline(false));

    await pressButton('Summary for my doctor');
    await pressButton('Share PDF');

    await waitForSharedFile(phone);
    expect(phone.printer.printedDocuments[0].html).toContain('Health summary, 8 Jan 2027');
  });
});

describe('Export my data', () => {
  test.each([
    ['Export everything', 'json', 'Fourfold data 2027-01-08.json'],
    ['Export health record', 'fhir', 'Fourfold health record 2027-01-08.json'],
  ])('%s shares the %s export as a file', async (buttonLabel, format, expectedFileName) => {
    const member = await api.createMember({ displayName: 'Zoë 李' });
    const phone = await openFromMore(member, 'Export my data');

    await pressButton(buttonLabel);

    const { fileName, content } = await waitForSharedFile(phone);
    const response = await member.get(`/me/export?format=${format}`);
    expect(fileName).toBe(expectedFileName);
    expect(JSON.parse(Buffer.from(content))).toEqual(response.body);
  });

  test('a failed export says so and shares nothing', async () => {
    const phone = await openFromMore(await api.createMember(), 'Export my data');
    phone.transport.stubNextResponse('GET /me/export', 503);

    await pressButton('Export everything');

    expect(await screen.findByText(/^No internet connection/)).toBeOnTheScreen();
    expect(phone.files.sharedFiles).toEqual([]);
  });

  test('exporting is disabled offline', async () => {
    const phone = await openFromMore(await api.createMember(), 'Export my data');

    act(() => phone.network.setIsOnline(false));

    expect(await screen.findByRole('button', { name: 'Export everything' })).toBeDisabled();
  });
});
