import { screen } from '@testing-library/react-native';

import { addLabResult } from '../../../../dev/testing/labs';
import { launchSignedIn, setUpFakeApi } from '../../../../dev/testing/phone';
import { addReading } from '../../../../dev/testing/readings';
import {
  enterText,
  pressButton,
  selectDate,
  selectOption,
  selectTab,
} from '../../../../dev/testing/userActions';

const api = setUpFakeApi();
let member;

beforeEach(async () => {
  member = await api.createMember();
});

async function openTrack(optionLabel) {
  await launchSignedIn(api, member);
  await selectTab('Track');
  await selectOption(optionLabel);
}

async function openForm(testLabel) {
  await openTrack('Labs');
  await pressButton('Add');
  await selectOption(testLabel);
}

async function saveValue(text) {
  await enterText('Result', text);
  await pressButton('Save');
}

test('HbA1c 6,1 takes 15 points from the health score', async () => {
  await addReading(member, 'systolic', 118);
  await openForm('HbA1c');

  await saveValue('6,1');
  await selectTab('Home');

  expect(await screen.findByRole('button', { name: /^Health score: 85/ })).toBeOnTheScreen();
});

test('glucose 99 confirmed as mg/dL is listed as 99 mg/dL', async () => {
  await openForm('Glucose');

  await saveValue('99');
  await pressButton('Yes, mg/dL');

  expect(await screen.findByText('Glucose: 99 mg/dL')).toBeOnTheScreen();
});

test('a refused value names the limits in the chosen unit', async () => {
  await openForm('HbA1c');
  await selectOption('mmol/mol');

  await saveValue('400');

  expect(await screen.findByText('Enter a value from 10 to 195 mmol/mol.')).toBeOnTheScreen();
});

test('a very low glucose result shows urgent advice', async () => {
  await openForm('Glucose');

  await saveValue('2.5');

  expect(await screen.findByRole('button', { name: 'Get urgent help' })).toBeOnTheScreen();
});

test('another test is listed as typed, on its chosen date', async () => {
  await openForm('Another test');
  await enterText('Test name', ' TSH ');
  await enterText('Unit, if there is one', 'mIU/L');
  await selectDate('2027-01-04', 'Test date');

  await saveValue('0,005');

  expect(await screen.findByRole('button', { name: /TSH: 0.005 mIU\/L/ })).toHaveTextContent(
    /Mon 4 Jan/,
  );
});

test('a test with two units is charted one unit at a time', async () => {
  await addLabResult(member, 'Vitamin D', 75, 'nmol/L', { takenAt: '2026-12-01' });
  await addLabResult(member, 'Vitamin D', 30, 'ng/mL');
  await openTrack('Labs');

  await selectOption('Vitamin D (nmol/L)');

  expect(
    await screen.findByRole('img', { name: /1 day with data, from 75 to 75 nmol\/L/ }),
  ).toBeOnTheScreen();
});

test("a scored test is charted in the member's unit", async () => {
  await member.patch('/me', { units: { hba1c: 'mmol/mol' } });
  await addLabResult(member, 'HbA1c', 6.5, '%', { takenAt: '2026-12-01' });
  await addLabResult(member, 'HbA1c', 42, 'mmol/mol');

  await openTrack('Labs');

  expect(await screen.findByRole('img', { name: /from 42 to 48 mmol\/mol/ })).toBeOnTheScreen();
});

describe('a lab-sourced reading', () => {
  beforeEach(async () => {
    await addLabResult(member, 'HbA1c', 6.1, '%');
    await openTrack('HbA1c');
    await pressButton(/Lab result/);
  });

  test('is corrected through its lab result', async () => {
    await saveValue('5.4');

    expect(await screen.findByRole('button', { name: /5.4%/ })).toBeOnTheScreen();
  });

  test('is deleted with its lab result', async () => {
    await pressButton('Delete result');
    await pressButton('Delete');

    expect(await screen.findByText('No entries yet — add your first')).toBeOnTheScreen();
  });
});
