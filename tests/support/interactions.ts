import { act, fireEventAsync, screen } from '@testing-library/react-native';
import type { Role } from 'react-native';

import type { StandInDevice } from '@/dev/stand-ins/device';
import { changeSystemSettings, type DeviceState } from '@/dev/stand-ins/device-state';

/** Waits for an enabled control and presses it. Of several, the last is in the topmost layer. */
export async function pressButton(name: string | RegExp, role: Role = 'button'): Promise<void> {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  await fireEventAsync(controls.at(-1)!, 'press');
}

export async function selectMenuAction(label: string): Promise<void> {
  await pressButton('More');
  await pressButton(label);
}

export async function fillField(label: string | RegExp, text: string): Promise<void> {
  const fields = await screen.findAllByLabelText(label);
  await fireEventAsync.changeText(fields.at(-1)!, text);
}

/** Opens the date picker of a row and selects `wallTime`: `2030-05-18` or `2030-05-18 12:30`. */
export async function pickDate(rowName: string | RegExp, wallTime: string): Promise<void> {
  await pressButton(rowName);
  const picker = await screen.findByTestId('date-picker');
  await fireEventAsync.changeText(picker, wallTime);
  await fireEventAsync(picker, 'submitEditing');
}

/** Leaves the app, applies `changes` to the device, and returns. */
export async function changeDeviceState(
  device: StandInDevice,
  changes: Partial<DeviceState>,
): Promise<void> {
  await act(async () => changeSystemSettings(device, changes));
}
