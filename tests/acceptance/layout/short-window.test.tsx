import { screen } from '@testing-library/react-native';
import { addMonths, format } from 'date-fns';
import { Dimensions } from 'react-native';

import { fillNewGift, openLedger } from '@/tests/support/gifts';
import { pressButton } from '@/tests/support/interactions';
import { renderApp } from '@/tests/support/render-app';
import { setUpTestServer } from '@/tests/support/test-server';
import { createUser } from '@/tests/support/users';

const server = setUpTestServer();

beforeAll(() => Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale: 1 } }));

it('collapses the prefilled rows of the gift form', async () => {
  await openLedger(server, { user: await createUser(server) });

  await fillNewGift('Given', 'Mina', '50000');

  expect(screen.getByRole('button', { name: /^Wedding · .+ · Cash/ })).toBeOnTheScreen();
  expect(screen.queryByText('Method')).not.toBeOnTheScreen();
});

it('expands every field of the gift form from the collapsed row', async () => {
  await openLedger(server, { user: await createUser(server) });
  await fillNewGift('Given', 'Mina', '50000');

  await pressButton(/Event, note and more/);

  expect(screen.getByText('Method')).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toBeOnTheScreen();
});

it('changes the month from the header of the calendar', async () => {
  await renderApp(server, { user: await createUser(server) });
  await pressButton('Show calendar');

  await pressButton('Next month');

  expect(await screen.findByText(format(addMonths(Date.now(), 1), 'MMMM yyyy'))).toBeOnTheScreen();
});
