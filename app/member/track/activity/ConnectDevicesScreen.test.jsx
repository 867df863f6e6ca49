import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { launchSignedIn, setUpFakeApi } from '../../../../dev/testing/phone';
import { pressButton, selectOption, selectTab } from '../../../../dev/testing/userActions';
import { HOUR_MS } from '../../../../domain/dates';

const PLATFORM_NAME = Platform.select({ android: 'Health Connect', ios: 'Apple Health' });
const OTHER_PLATFORM_NAME = Platform.select({ android: 'Apple Health', ios: 'Health Connect' });
// Testing Library's toBeChecked does not recognise Android's native switch.
const SWITCH_VALUE_PROP = Platform.select({ android: 'on', ios: 'value' });

const api = setUpFakeApi();
let phone;

beforeEach(async () => {
  phone = await launchSignedIn(api, await api.createMember());
  await selectTab('Track');
  await selectOption('Activity');
  await pressButton('Connect devices');
});

async function enableSwitch(label) {
  fireEvent(await screen.findByLabelText(label), 'valueChange', true);
}

test("the other operating system's toggle is absent", async () => {
  await screen.findByLabelText(PLATFORM_NAME);

  expect(screen.queryByLabelText(OTHER_PLATFORM_NAME)).toBeNull();
});

test('acceptance check 8: denying permission reverts the toggle and shows a settings hint', async () => {
  phone.healthSource.setPermission('denied');

  await enableSwitch(PLATFORM_NAME);

  expect(await screen.findByText(/permission in your .* settings/)).toBeOnTheScreen();
  expect(screen.getByLabelText(PLATFORM_NAME)).toHaveProp(SWITCH_VALUE_PROP, false);
});

test("the hint's button opens the settings", async () => {
  phone.healthSource.setPermission('denied');
  await enableSwitch(PLATFORM_NAME);

  await pressButton('Open settings');

  expect(phone.links.openedUrls).toEqual(['app-settings:']);
});

describe('when connected', () => {
  beforeEach(async () => {
    await enableSwitch(PLATFORM_NAME);
    await screen.findByText('Last sync: Today, 9:00 am');
  });

  test('Track lists the synced days', async () => {
    await pressButton('Back');

    expect(await screen.findByText('24 min · 6,890 steps')).toBeOnTheScreen();
  });

  test('Track lists readings after the opt-in', async () => {
    await enableSwitch('Import readings');
    await pressButton('Back');
    await selectOption('Biometrics');

    expect(await screen.findByText('Today, 7:15 am · From a device')).toBeOnTheScreen();
  });

  describe('an urgent imported reading', () => {
    beforeEach(async () => {
      phone.healthSource.setSamples([
        {
          sampleId: 'sample-1',
          type: 'systolic',
          value: 190,
          measuredAt: '2027-01-08T07:15:00.000Z',
        },
      ]);
      await enableSwitch('Import readings');
    });

    test('shows advice that names its value and time', async () => {
      expect(await screen.findByText(/recorded 190 mmHg \(Today, 7:15 am\)/)).toBeOnTheScreen();
    });

    test('shows no advice on the next sync', async () => {
      await pressButton('Close');
      await pressButton('Sync now');
      await screen.findByText('Sync complete');

      expect(screen.queryByText('Very high blood pressure')).toBeNull();
    });
  });

  test('five quick taps on Sync now run once', async () => {
    const readDays = jest.spyOn(phone.healthSource, 'readDays');
    const button = await screen.findByRole('button', { name: 'Sync now', disabled: false });

    // Inside one act, no render disables the button between the taps.
    act(() => {
      for (let tapCount = 0; tapCount < 5; tapCount += 1) {
        fireEvent.press(button);
      }
    });
    await screen.findByText('Sync complete');

    expect(readDays).toHaveBeenCalledTimes(1);
  });

  test('returning to the app after 6 hours syncs', async () => {
    act(() => phone.appState.setIsInForeground(false));
    api.clock.advanceTime(6 * HOUR_MS);

    act(() => phone.appState.setIsInForeground(true));

    expect(await screen.findByText('Last sync: Today, 3:00 pm')).toBeOnTheScreen();
  });
});
