import { fireEvent, screen } from '@testing-library/react-native';

/** Waits until the control is shown and enabled, then presses it. */
export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export const pressButton = (name) => pressControl('button', name);
export const selectOption = (name) => pressControl('radio', name);
export const selectTab = (name) => pressControl('tab', name);

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function selectDate(date, label = 'Date') {
  await pressButton(new RegExp(`^${label}:`));
  await enterText('YYYY-MM-DD', date);
  await pressButton('Done');
}

export async function selectTime(time, label = 'Time') {
  await pressButton(new RegExp(`^${label}:`));
  await enterText('HH:mm', time);
  await pressButton('Done');
}
