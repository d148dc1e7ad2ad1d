import type { Scenario } from './scenario';

/** Derives the loading, error and offline states of a screen that requests `path`. */
export function createRequestStates(scenario: Scenario, path: RegExp): Scenario[] {
  return [
    { ...scenario, name: `${scenario.name}-loading`, pendingPath: path },
    { ...scenario, name: `${scenario.name}-error`, failingPath: path },
    {
      ...scenario,
      name: `${scenario.name}-offline`,
      async act(controls) {
        await scenario.act?.(controls);
        await controls.setDeviceState({ isOnline: false });
      },
    },
  ];
}
