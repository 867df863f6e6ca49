import { screen } from '@testing-library/react-native';

import { createCoachedMember } from '../../../dev/testing/coaching';
import { launchSignedIn, setUpFakeApi } from '../../../dev/testing/phone';
import { addReading } from '../../../dev/testing/readings';
import { pressButton } from '../../../dev/testing/userActions';

const api = setUpFakeApi();

test('suggests raising an HbA1c of 5.7% with a doctor', async () => {
  const member = await api.createMember();
  await addReading(member, 'hba1c_pct', 5.7);
  await launchSignedIn(api, member);

  await pressButton(/^Health score/);

  expect(await screen.findByText(/worth raising with your doctor/)).toBeOnTheScreen();
});

describe('for the coach of a member with no name and no readings', () => {
  beforeEach(async () => {
    const { coach } = await createCoachedMember(api, { email: 'ada@example.com' });
    await launchSignedIn(api, coach);
    await pressButton(/ada@example.com/);
    await pressButton(/^Health.*No score yet/);
    await screen.findByText('Not measured yet');
  });

  test('says that there is no score yet', () => {
    expect(screen.getByText('No score yet')).toBeOnTheScreen();
  });

  test("shows the member's e-mail address", () => {
    expect(screen.getByText('ada@example.com')).toBeOnTheScreen();
  });
});
