import { screen, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';

import LabsSegment from './LabsSegment';
import { LAB_SCREENS } from './screens';
import { uploadLabFile } from '../../../../dev/testing/labs';
import { launchSignedIn, setUpFakeApi } from '../../../../dev/testing/phone';
import { enterText, pressButton } from '../../../../dev/testing/userActions';
import ScreenStack from '../../../../src/components/shell/ScreenStack';
import { ViewedMemberContext } from '../../../../src/context/ViewedMemberContext';
import CoachNavigator from '../../../coach/CoachNavigator';

// Starts the coach on one member's lab list.
jest.mock('../../../coach/CoachNavigator', () => jest.fn());

const SCREENS = { Labs: () => <LabsSegment Layout={View} />, ...LAB_SCREENS };

const api = setUpFakeApi();
let phone;

beforeEach(async () => {
  const coach = await api.createCoach();
  const member = await api.createMember({ coachId: coach.id });
  await uploadLabFile(member, { takenAt: '2027-01-04' });
  CoachNavigator.mockReturnValue(
    <ViewedMemberContext value={member}>
      <ScreenStack screens={SCREENS} />
    </ViewedMemberContext>,
  );
  phone = await launchSignedIn(api, coach);
  await pressButton(/report.pdf/);
});

test("a coach opens the member's PDF", async () => {
  await pressButton('Open PDF');

  await waitFor(() => expect(phone.files.sharedFiles).toMatchObject([{ fileName: 'report.pdf' }]));
});

test("a value that a coach enters takes the report's date", async () => {
  await pressButton('Add a result');
  await enterText('Result', '6.1');
  await pressButton('Save');

  expect(await screen.findByText('Mon 4 Jan · Entered by a coach')).toBeOnTheScreen();
});

test('a coach marks the report reviewed', async () => {
  await pressButton('Mark as reviewed');

  expect(await screen.findByText('Reviewed')).toBeOnTheScreen();
});

test('a coach is not offered deletion', async () => {
  await screen.findByRole('button', { name: 'Open PDF' });

  expect(screen.queryByRole('button', { name: 'Delete report' })).toBeNull();
});
