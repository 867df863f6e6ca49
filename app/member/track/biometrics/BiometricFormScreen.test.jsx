import { act, fireEvent, screen } from '@testing-library/react-native';

import { launchSignedIn, setUpFakeApi } from '../../../../dev/testing/phone';
import { addReading, listReadingValues } from '../../../../dev/testing/readings';
import {
  enterText,
  pressButton,
  selectDate,
  selectOption,
  selectTab,
} from '../../../../dev/testing/userActions';

const NO_INTERNET_MESSAGE = 'No internet connection. Check your connection and try again.';

const api = setUpFakeApi();
let member;

beforeEach(async () => {
  member = await api.createMember({ heightCm: 175 });
});

async function openForm(measurementLabel) {
  const phone = await launchSignedIn(api, member);
  await selectTab('Track');
  await pressButton('Add');
  await selectOption(measurementLabel);
  return phone;
}

async function saveValue(fieldLabel, text) {
  await enterText(fieldLabel, text);
  await pressButton('Save');
}

async function saveBloodPressure(systolicText, diastolicText) {
  await enterText('Top (systolic)', systolicText);
  await saveValue('Bottom (diastolic)', diastolicText);
}

test('acceptance check 5: weight 80 and systolic 135 at height 175 show a health score of 75', async () => {
  await openForm('Weight');
  await saveValue('Weight', '80');
  await pressButton('Add');
  await selectOption('Blood pressure');
  await saveBloodPressure('135', '');
  await selectTab('Home');

  expect(await screen.findByRole('button', { name: /^Health score: 75/ })).toBeOnTheScreen();
});

test('HbA1c typed as 5,7 is 5.7 and costs 15 points', async () => {
  await openForm('HbA1c');
  await saveValue('HbA1c', '5,7');
  await screen.findByText('Reading saved');

  const { healthFactors } = (await member.get('/scores/current')).body;
  expect(healthFactors).toContainEqual(
    expect.objectContaining({ id: 'hba1c', value: 5.7, deduction: 15 }),
  );
});

test('refuses blood pressure 80/120 without urgent advice', async () => {
  await openForm('Blood pressure');
  await saveBloodPressure('80', '120');

  expect(
    await screen.findByText('The bottom number must be lower than the top number.'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Very high blood pressure')).toBeNull();
});

test("names the limits in the member's unit", async () => {
  member = await api.createMember({ units: { weight: 'lb' } });
  await openForm('Weight');
  await saveValue('Weight', '900');

  expect(await screen.findByText('Enter a value from 66.2 to 661.3 lb.')).toBeOnTheScreen();
});

test('asks about a weight over 10% from the last', async () => {
  await addReading(member, 'weight_kg', 80);
  await openForm('Weight');
  await saveValue('Weight', '89');

  expect(await screen.findByText('Is that right?')).toBeOnTheScreen();
});

test('lists a backdated reading on its date', async () => {
  await openForm('Weight');
  await selectDate('2027-01-01');
  await saveValue('Weight', '80');

  expect(await screen.findByText('Fri 1 Jan, 9:00 am · Entered by you')).toBeOnTheScreen();
});

test('asks before Back discards a typed value', async () => {
  await openForm('Weight');
  await enterText('Weight', '80');
  await pressButton('Back');

  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});

describe('glucose 99 typed under mmol/L', () => {
  beforeEach(async () => {
    await openForm('Glucose');
    await saveValue('Glucose', '99');
  });

  test('asks whether mg/dL was meant, with no emergency advice', async () => {
    expect(await screen.findByText('Did you mean mg/dL?')).toBeOnTheScreen();
    expect(screen.queryByText('Very high glucose')).toBeNull();
  });

  test('is shown as 99 mg/dL when that was meant', async () => {
    await pressButton('Yes, mg/dL');

    expect(await screen.findByRole('button', { name: '99 mg/dL' })).toBeOnTheScreen();
  });

  test('gets urgent advice when mmol/L was meant', async () => {
    await pressButton('No, mmol/L');

    expect(await screen.findByText('Very high glucose')).toBeOnTheScreen();
  });
});

describe('urgent advice', () => {
  test('shows when the save fails', async () => {
    const phone = await openForm('Blood pressure');
    phone.transport.stubNextResponse('POST /biometrics', 503);
    await saveBloodPressure('184', '112');
    await screen.findByText(NO_INTERNET_MESSAGE);

    expect(screen.getByText('Very high blood pressure')).toBeOnTheScreen();
  });

  test('keeps the help page open when a slow save succeeds', async () => {
    const phone = await openForm('Glucose');
    const releaseResponse = phone.transport.delayNextResponse('POST /biometrics');
    await saveValue('Glucose', '3.2');
    await pressButton('Get urgent help');

    await act(async () => releaseResponse());
    await screen.findByText('Reading saved');

    expect(screen.getByText('Call emergency services now')).toBeOnTheScreen();
  });

  test('opens the help page after the form has closed', async () => {
    await openForm('Glucose');
    await saveValue('Glucose', '3.2');
    await screen.findByText('Reading saved');
    await pressButton('Get urgent help');

    expect(await screen.findByText('Call emergency services now')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  test('a double tap sends one request', async () => {
    const phone = await openForm('Weight');
    await enterText('Weight', '80');
    const saveButton = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await screen.findByText('Reading saved');

    expect(phone.transport.listRequests('POST /biometrics')).toHaveLength(1);
  });

  test('a deliberate second entry stores two', async () => {
    await openForm('Weight');
    await saveValue('Weight', '80');
    await pressButton('Add');
    await saveValue('Weight', '80');
    await screen.findByRole('button', { name: 'Add' });

    expect(await listReadingValues(member, 'weight_kg')).toEqual([80, 80]);
  });

  test('a value corrected after a timeout is the one stored', async () => {
    const phone = await openForm('Weight');
    phone.transport.dropNextResponse('POST /biometrics');
    await saveValue('Weight', '80');
    await screen.findByText(NO_INTERNET_MESSAGE);
    await saveValue('Weight', '81');
    await screen.findByText('Reading saved');

    expect(await listReadingValues(member, 'weight_kg')).toEqual([81]);
  });

  test('a 5xx shows the no-internet message and keeps the typed value', async () => {
    const phone = await openForm('Weight');
    phone.transport.stubNextResponse('POST /biometrics', 500);
    await saveValue('Weight', '80');
    await screen.findByText(NO_INTERNET_MESSAGE);

    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('80');
  });

  test('is disabled offline', async () => {
    const phone = await openForm('Weight');
    act(() => phone.network.setIsOnline(false));

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});
