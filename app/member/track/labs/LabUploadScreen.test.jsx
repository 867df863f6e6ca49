import { act, screen, waitFor } from '@testing-library/react-native';

import { buildPdf, listLabResults, uploadLabFile } from '../../../../dev/testing/labs';
import { createPhone, launchApp, setUpFakeApi, signIn } from '../../../../dev/testing/phone';
import {
  pressButton,
  selectDate,
  selectOption,
  selectTab,
} from '../../../../dev/testing/userActions';

const api = setUpFakeApi();
let member;
let phone;
let services;

beforeEach(async () => {
  member = await api.createMember();
  phone = createPhone(api);
  await signIn(phone, member);
  services = await launchApp(phone);
  await selectTab('Track');
});

async function pickFile(content) {
  phone.files.selectNextFile('Blood tests.pdf', content);
  await selectOption('Labs');
  await pressButton('Add');
  await pressButton(/Upload a PDF report/);
  await pressButton('Choose a PDF');
}

test('acceptance check 11: a 12 MB PDF is refused with a size message', async () => {
  await pickFile(buildPdf(12_582_912));

  expect(
    await screen.findByText('This file is too large (12 MB). Choose a PDF of 10 MB or less.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Upload' })).toBeDisabled();
});

test('a file that is not a PDF is refused with a message', async () => {
  await pickFile(Buffer.from('GIF89a'));

  await pressButton('Upload');

  expect(await screen.findByText(/^This file is not a PDF/)).toBeOnTheScreen();
});

test('a pending upload shows its progress', async () => {
  const releaseResponse = phone.transport.delayNextResponse('POST /labs/upload');
  await pickFile(buildPdf());

  await pressButton('Upload');

  expect(
    await screen.findByRole('progressbar', { name: 'Upload progress', value: { now: 100 } }),
  ).toBeOnTheScreen();
  releaseResponse();
  await screen.findByText('Not reviewed yet');
});

test('uploading again after a timeout stores one report', async () => {
  phone.transport.dropNextResponse('POST /labs/upload');
  await pickFile(buildPdf());
  await pressButton('Upload');
  await screen.findByText(/^No internet connection/);

  await pressButton('Upload');
  await screen.findByText('Not reviewed yet');

  expect(await listLabResults(member)).toMatchObject([{ fileName: 'Blood tests.pdf' }]);
});

describe('an uploaded report', () => {
  beforeEach(async () => {
    await uploadLabFile(member, { content: Buffer.from('%PDF-1.7') });
    await selectOption('Labs');
    await pressButton(/report.pdf/);
  });

  async function openPdf() {
    await pressButton('Open PDF');
    await waitFor(() => expect(phone.files.sharedFiles).toHaveLength(1));
    return phone.files.sharedFiles[0];
  }

  test('opens with the same bytes', async () => {
    const { content } = await openPdf();

    expect(Buffer.from(content).toString()).toBe('%PDF-1.7');
  });

  test('is erased from the phone at sign-out', async () => {
    await openPdf();

    await act(() => services.session.endSession());

    expect(phone.files.sharedFiles).toEqual([]);
  });

  test('can be backdated', async () => {
    await selectDate('2027-01-04', 'Test date');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /report.pdf/ })).toBeOnTheScreen();
    expect(await listLabResults(member)).toMatchObject([{ takenAt: '2027-01-04' }]);
  });
});
