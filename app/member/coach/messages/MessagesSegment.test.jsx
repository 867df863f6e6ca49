import { act, screen, waitFor } from '@testing-library/react-native';

import {
  createCoachedMember,
  listMessageBodies,
  listMessages,
  sendMessage,
} from '../../../../dev/testing/coaching';
import { launchSignedIn, setUpFakeApi } from '../../../../dev/testing/phone';
import {
  enterText,
  pressButton,
  selectOption,
  selectTab,
} from '../../../../dev/testing/userActions';

const api = setUpFakeApi();
let coach;
let member;

async function openThread() {
  const phone = await launchSignedIn(api, member);
  await selectTab('Coach');
  await screen.findByText('No messages yet');
  return phone;
}

async function submitMessage(text) {
  await enterText('Message', text);
  await pressButton('Send');
}

function waitForDraft(text) {
  return waitFor(() => expect(screen.getByLabelText('Message')).toHaveDisplayValue(text));
}

beforeEach(async () => {
  ({ coach, member } = await createCoachedMember(api));
});

test('acceptance check 10: Home shows unread 1, and opening the thread sets readAt', async () => {
  await sendMessage(coach, member, 'How was your week?');
  await launchSignedIn(api, member);
  await screen.findByText('1 unread message');
  expect(await listMessages(member)).toMatchObject([{ readAt: null }]);

  await pressButton(/1 unread message/);

  expect(await screen.findByText('How was your week?')).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await listMessages(member)).toMatchObject([{ readAt: '2027-01-08T09:00:00.000Z' }]),
  );
});

test('a message holding <script>, SQL and emoji is shown as typed', async () => {
  await openThread();

  await submitMessage("<script>alert(1)</script> '; DROP TABLE messages; -- 🎉");

  expect(
    await screen.findByText("<script>alert(1)</script> '; DROP TABLE messages; -- 🎉"),
  ).toBeOnTheScreen();
});

test('the length limit counts an emoji as one character', async () => {
  await openThread();

  await enterText('Message', '🎉'.repeat(2001));

  expect(await screen.findByText('Too long by 1 character')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('unsent text survives switching segment and tab', async () => {
  await openThread();
  await enterText('Message', 'About Saturday');

  await selectOption('Recommendations');
  await selectTab('Home');
  await pressButton(/Message Casey Coach/);

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('About Saturday');
});

test('text typed during a send stays in the field', async () => {
  const phone = await openThread();
  const releaseResponse = phone.transport.delayNextResponse('POST /messages');
  await submitMessage('Hello.');

  await enterText('Message', 'Hello. One more thing');
  releaseResponse();

  await waitForDraft('One more thing');
});

describe('after a send that is stored but times out', () => {
  beforeEach(async () => {
    const phone = await openThread();
    phone.transport.dropNextResponse('POST /messages');
    await submitMessage('See you at 3');
    await screen.findByText(/^No internet connection/);
  });

  test('the kept text is sent again without a duplicate', async () => {
    await waitForDraft('See you at 3');
    await pressButton('Send');
    await waitForDraft('');

    expect(await listMessageBodies(member)).toEqual(['See you at 3']);
  });

  test('edited text is sent as a new message', async () => {
    await submitMessage('See you at 4');
    await waitForDraft('');

    expect(await listMessageBodies(member)).toEqual(['See you at 4', 'See you at 3']);
  });
});

describe('polling', () => {
  let phone;

  async function countPollsDuring(durationMs) {
    const initialCount = phone.transport.listRequests('GET /messages').length;
    await act(() => jest.advanceTimersByTimeAsync(durationMs));
    return phone.transport.listRequests('GET /messages').length - initialCount;
  }

  beforeEach(async () => {
    // The in-process server needs the real nextTick and setImmediate.
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    phone = await openThread();
  });

  afterEach(() => jest.useRealTimers());

  test('fetches after 30 s while the thread is open', async () => {
    expect(await countPollsDuring(25_000)).toBe(0);
    expect(await countPollsDuring(5_000)).toBe(1);
  });

  test('stops on another tab', async () => {
    await selectTab('Home');

    expect(await countPollsDuring(30_000)).toBe(0);
  });

  test('stops in the background', async () => {
    await act(async () => phone.appState.setIsInForeground(false));

    expect(await countPollsDuring(30_000)).toBe(0);
  });
});
