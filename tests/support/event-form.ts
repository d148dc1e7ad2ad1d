import { fireEventAsync, screen } from '@testing-library/react-native';

import type { DevApi } from '@/dev/server/dev-api';

import { fillField, pressButton } from './interactions';
import { renderApp, type RenderedApp } from './render-app';
import type { TestAppOptions } from './test-services';

export const NEW_EVENT_TITLE = 'Picnic at the river';

/** Launches the app, opens Create event and enters `NEW_EVENT_TITLE`. */
export async function startNewEvent(server: DevApi, options: TestAppOptions): Promise<RenderedApp> {
  const app = await renderApp(server, options);
  await pressButton('Create event');
  await fillField('Title', NEW_EVENT_TITLE);
  return app;
}

export async function selectVisibility(label: string): Promise<void> {
  await pressButton(/Who can see it/);
  await pressButton(new RegExp(label), 'radio');
  await pressButton(/^(Done|Choose people)$/);
}

/** Expands a `FormTextRow` and enters `text`. */
export async function fillTextRow(label: string, text: string): Promise<void> {
  await pressButton(new RegExp(label));
  await fillField(label, text);
}

/** Turns the iOS wheel of a `PickerRow` to the option labeled `optionLabel`. */
export async function pickOption(rowLabel: string, optionLabel: string): Promise<void> {
  await pressButton(new RegExp(rowLabel));
  const isWheel = (node: typeof screen.root) => String(node.type) === 'RNCPicker';
  const wheel = screen.root.find(isWheel);
  const options = wheel.props.items as { label: string; value: string }[];
  const newIndex = options.findIndex(({ label }) => label === optionLabel);
  await fireEventAsync(wheel, 'change', {
    nativeEvent: { newIndex, newValue: options[newIndex]?.value },
  });
  // An option that replaces the form has closed the wheel already.
  if (screen.root.findAll(isWheel).length > 0) await pressButton(new RegExp(rowLabel));
}

/** Saves the form and waits for Event detail with the result of the save. */
export async function saveEventForm(): Promise<void> {
  await pressButton(/^Save/);
  await screen.findByText(/^(Saved|Shared with)/);
}
