import { screen } from '@testing-library/react-native';

import MessagesSegment from './messages/MessagesSegment';
import { useMessageDraft } from './messages/useMessageDraft';
import ProgrammesSegment from './programmes/ProgrammesSegment';
import { PROGRAMME_SCREENS } from './programmes/screens';
import { createCoachedMember, joinProgramme, sendMessage } from '../../../dev/testing/coaching';
import { launchSignedIn, setUpFakeApi } from '../../../dev/testing/phone';
import { enterText, pressButton } from '../../../dev/testing/userActions';
import Button from '../../../src/components/Button';
import Screen from '../../../src/components/Screen';
import ScreenStack from '../../../src/components/shell/ScreenStack';
import { ViewedMemberContext } from '../../../src/context/ViewedMemberContext';
import CoachNavigator from '../../coach/CoachNavigator';

jest.mock('../../coach/CoachNavigator', () => jest.fn());

const api = setUpFakeApi();
let coach;
let member;

function Layout(props) {
  return <Screen title="Member" isScrollable={false} {...props} />;
}

function ThreadScreen() {
  return (
    <MessagesSegment
      Layout={Layout}
      draft={useMessageDraft()}
      renderAccessory={({ insertText }) => (
        <Button label="Insert" onPress={() => insertText('Well done!')} />
      )}
    />
  );
}

function ProgrammesScreen() {
  return <ProgrammesSegment Layout={Layout} />;
}

function launchAsCoach(account, InitialScreen) {
  CoachNavigator.mockReturnValue(
    <ViewedMemberContext value={member}>
      <ScreenStack screens={{ InitialScreen, ...PROGRAMME_SCREENS }} />
    </ViewedMemberContext>,
  );
  return launchSignedIn(api, account);
}

beforeEach(async () => {
  ({ coach, member } = await createCoachedMember(api));
});

test("a former coach's message is labelled for the new coach", async () => {
  await sendMessage(coach, member, 'Goodbye');
  const newCoach = await api.createCoach();
  api.database.getTable('members').updateRows({ id: member.id }, { coachId: newCoach.id });

  await launchAsCoach(newCoach, ThreadScreen);

  expect(await screen.findByText('Previous coach')).toBeOnTheScreen();
});

test("the composer's accessory adds to the text that the coach sends", async () => {
  await launchAsCoach(coach, ThreadScreen);
  await enterText('Message', 'Five walks.');

  await pressButton('Insert');
  await pressButton('Send');

  expect(
    await screen.findByLabelText('You: Five walks. Well done!, 9:00 am · Sent'),
  ).toBeOnTheScreen();
});

test('an assigned programme has read-only tasks', async () => {
  await launchAsCoach(coach, ProgrammesScreen);
  await pressButton(/Move more/);

  await pressButton('Assign programme');

  expect(await screen.findByRole('checkbox', { name: /^Log your steps/ })).toBeDisabled();
});

test('a programme can be recommended when another is active', async () => {
  await joinProgramme(member, 'eat-well');
  await launchAsCoach(coach, ProgrammesScreen);
  await pressButton(/Move more/);

  await pressButton('Assign programme');
  await pressButton('Recommend it instead');
  await screen.findByText('Recommendation sent');

  expect((await member.get('/recommendations')).body.items).toMatchObject([
    { pillar: 'exercise', text: 'When you have finished your current programme, try “Move more”.' },
  ]);
});
