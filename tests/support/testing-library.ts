import { configure } from '@testing-library/react-native';

// A query waits for real requests, which are slow on a loaded machine.
configure({ asyncUtilTimeout: 20_000 });

// Responses of the real server arrive between a test's steps, where no `act` call can wrap them.
/* eslint-disable no-console -- Only that warning is filtered; all other errors are printed. */
const printError = console.error;
console.error = (...values: unknown[]) => {
  if (!String(values[0]).includes('not wrapped in act')) printError(...values);
};
