import { screen, waitFor } from '@testing-library/react-native';

import { launchSignedIn, setUpFakeApi } from '../../../../dev/testing/phone';
import { pressButton, selectOption } from '../../../../dev/testing/userActions';

const api = setUpFakeApi();
let member;

beforeEach(async () => {
  member = await api.createMember();
});

const listCheckIns = async () => (await member.get('/check-ins')).body.items;

async function submitCheckIn() {
  await selectOption('Good');
  await selectOption('High');
  await selectOption('A little');
  await pressButton('Save check-in');
}

describe('before checking in', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchSignedIn(api, member);
  });

  test('four taps on Home save the check-in', async () => {
    await submitCheckIn();

    expect(await screen.findByRole('button', { name: /^Checked in today/ })).toHaveTextContent(
      /Sleep: good\. Stress: high\. Time with others: a little/,
    );
  });

  test('saving marks each unanswered question', async () => {
    await selectOption('Good');
    await pressButton('Save check-in');

    expect(await screen.findAllByText('Choose one of these')).toHaveLength(2);
  });

  test('a failed save keeps the answers', async () => {
    phone.transport.stubNextResponse('PUT /check-ins', 503);

    await submitCheckIn();

    await screen.findByText(/^No internet connection/);
    expect(screen.getByRole('radio', { name: 'High' })).toBeChecked();
  });

  test('Save is disabled offline', async () => {
    const button = await screen.findByRole('button', { name: 'Save check-in' });

    phone.network.setIsOnline(false);

    await waitFor(() => expect(button).toBeDisabled());
  });
});

describe('after checking in', () => {
  beforeEach(async () => {
    await member.put('/check-ins', { localDate: '2027-01-06', sleep: 2, stress: 2, social: 1 });
    await member.put('/check-ins', { sleep: 3, stress: 2, social: 3 });
    await launchSignedIn(api, member);
  });

  test("a correction replaces today's answer", async () => {
    await pressButton(/^Checked in today/);
    await selectOption('Poor');
    await pressButton('Save');

    await screen.findByText(/^Sleep: poor/);
    expect(await listCheckIns()).toMatchObject([{ sleep: 2 }, { sleep: 1, stress: 2, social: 3 }]);
  });

  test("deleting today's check-in brings the questions back to Home", async () => {
    await pressButton(/^Checked in today/);
    await pressButton('Delete check-in');
    await pressButton('Delete');

    expect(await screen.findByRole('button', { name: 'Save check-in' })).toBeOnTheScreen();
  });

  test('the lifestyle breakdown charts the history', async () => {
    await pressButton(/^Lifestyle score/);
    await selectOption('Time with others');

    expect(
      await screen.findByLabelText(
        'Time with others, last 30 days: 2 days with data, from 1 to 3 out of 3',
      ),
    ).toBeOnTheScreen();
  });
});
