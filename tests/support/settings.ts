import { screen } from '@testing-library/react-native';

import { pressButton } from './interactions';
import { renderApp, type RenderedApp } from './render-app';

/** Launches the app and opens the Settings tab. */
export async function renderSettings(
  ...options: Parameters<typeof renderApp>
): Promise<RenderedApp> {
  const app = await renderApp(...options);
  await pressButton('Settings', 'tab');
  await screen.findByText('Default reminder');
  return app;
}
