import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { launchApp, launchSignedIn, setUpFakeApi } from '../../../../dev/testing/phone';
import { addReading, listReadingValues, postReadings } from '../../../../dev/testing/readings';
import {
  enterText,
  pressButton,
  selectOption,
  selectTab,
} from '../../../../dev/testing/userActions';
import ChartAxes from '../../../../src/components/chart/ChartAxes';

const api = setUpFakeApi();
let member;

beforeEach(async () => {
  member = await api.createMember();
});

async function openTrack() {
  const phone = await launchSignedIn(api, member);
  await selectTab('Track');
  return phone;
}

test('shows the empty text', async () => {
  await openTrack();

  expect(await screen.findByText('No entries yet — add your first')).toBeOnTheScreen();
});

test('lists a corrected value', async () => {
  await addReading(member, 'weight_kg', 80);
  await openTrack();
  await pressButton('80 kg');
  await enterText('Weight', '79.5');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: '79.5 kg' })).toBeOnTheScreen();
});

test('deleting a blood pressure also deletes its diastolic reading', async () => {
  await postReadings(member, { systolic: 135, diastolic: 85 });
  await openTrack();
  await selectOption('Blood pressure');
  await pressButton('135/85 mmHg');
  await pressButton('Delete reading');
  await pressButton('Delete');
  await screen.findByText('No entries yet — add your first');

  expect(await listReadingValues(member, 'diastolic')).toEqual([]);
});

test('suggests raising an HbA1c of 6.5% with a doctor', async () => {
  await addReading(member, 'hba1c_pct', 6.5);
  await openTrack();
  await selectOption('HbA1c');

  expect(await screen.findByText(/worth raising with your doctor/)).toBeOnTheScreen();
});

test('renders only the first rows of 5,000 entries', async () => {
  const reading = await addReading(member, 'weight_kg', 80);
  const items = Array.from({ length: 5000 }, (_, index) => ({ ...reading, id: String(index) }));
  const phone = await launchSignedIn(api, member);
  phone.transport.stubNextResponse('GET /biometrics', 200, { items, nextCursor: null });

  await selectTab('Track');

  expect((await screen.findAllByText('80 kg')).length).toBeLessThan(50);
});

test('typing in a field re-renders neither the chart nor the list', async () => {
  await addReading(member, 'weight_kg', 80);
  await openTrack();
  await screen.findByTestId('chart-point');
  await pressButton('Add');
  await screen.findByLabelText('Weight');
  // Each render creates a new props object.
  const chartProps = screen.UNSAFE_getByType(ChartAxes).props;
  const listProps = screen.UNSAFE_getByType(FlatList).props;

  fireEvent.changeText(screen.getByLabelText('Weight'), '79');

  expect(screen.UNSAFE_getByType(ChartAxes).props).toBe(chartProps);
  expect(screen.UNSAFE_getByType(FlatList).props).toBe(listProps);
});

test('scrolling to the end requests the next page', async () => {
  await member.post('/biometrics', { readings: Array(60).fill({ type: 'weight_kg', value: 80 }) });
  const phone = await openTrack();
  const [firstRow] = await screen.findAllByRole('button', { name: '80 kg' });

  fireEvent(firstRow, 'endReached');

  await waitFor(() =>
    expect(phone.transport.listRequests('GET /biometrics?type=weight_kg&cursor=')).toHaveLength(1),
  );
});

describe('the chart', () => {
  test.each([[[80]], [[80, 80]]])('of %j shows its points', async (values) => {
    for (const [index, value] of values.entries()) {
      await addReading(member, 'weight_kg', value, {
        measuredAt: `2027-01-0${index + 1}T08:00:00Z`,
      });
    }
    await openTrack();

    const points = await screen.findAllByTestId('chart-point');
    expect(points.map((point) => Number.isFinite(point.props.cy))).toEqual(values.map(() => true));
  });

  test('shows 30 days when the response for 365 days arrives last', async () => {
    await addReading(member, 'weight_kg', 90, { measuredAt: '2026-03-01T08:00:00Z' });
    await addReading(member, 'weight_kg', 80);
    const phone = await openTrack();
    const releaseResponse = phone.transport.delayNextResponse('GET /series/weight_kg?dayCount=365');
    await selectOption('365 days');
    await selectOption('30 days');
    await screen.findByLabelText(/last 30 days/);

    await act(async () => releaseResponse());

    expect(
      screen.getByLabelText('Weight, last 30 days: 1 day with data, from 80 to 80 kg'),
    ).toBeOnTheScreen();
  });

  test('shows the date of a touched point', async () => {
    await addReading(member, 'weight_kg', 84, { measuredAt: '2026-11-02T08:00:00Z' });
    await addReading(member, 'weight_kg', 80);
    await openTrack();

    fireEvent(await screen.findByLabelText(/last 90 days/), 'responderGrant', {
      nativeEvent: { locationX: 50 },
    });

    expect(screen.getByText('Mon 2 Nov 2026')).toBeOnTheScreen();
  });
});

describe('after a restart offline', () => {
  let phone;

  beforeEach(async () => {
    await addReading(member, 'weight_kg', 80);
    phone = await openTrack();
    await screen.findByRole('button', { name: '80 kg' });
    screen.unmount();
    phone.network.setIsOnline(false);
    await launchApp(phone);
    await selectTab('Track');
  });

  test('acceptance check 9: a banner shows, cached entries are listed and Add is disabled', async () => {
    expect(
      await screen.findByText('You are offline. Last updated: Today, 9:00 am.'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '80 kg' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add' })).toBeDisabled();
  });

  test('the list refreshes when the connection returns', async () => {
    await addReading(member, 'weight_kg', 79);

    act(() => phone.network.setIsOnline(true));

    expect(await screen.findByRole('button', { name: '79 kg' })).toBeOnTheScreen();
  });
});
