import { screen } from '@testing-library/react-native';

import { createLocalFile } from '@/dev/stand-ins/local-files';
import { createUserWithGifts, listServerGifts, openLedger } from '@/tests/support/gifts';
import { pickDate, pressButton } from '@/tests/support/interactions';
import { setUpTestServer } from '@/tests/support/test-server';
import { createUser, type TestUser } from '@/tests/support/users';

const server = setUpTestServer();

const HEADER = '날짜,구분,경조사,이름,금액';

async function previewCsv(user: TestUser, rows: string[]) {
  const content = Buffer.from(rows.join('\n')).toString('base64');
  const pickedFile = createLocalFile('ledger.csv', 'text/csv', content);
  const { services } = await openLedger(server, { user, deviceState: { pickedFile } });
  await pressButton('Import');
  await pressButton('Choose a file');
  return services.gifts;
}

it('asks once for what the file lacks and applies the answers to every row', async () => {
  const user = await createUser(server);
  const gifts = await previewCsv(user, ['이름,금액', '문지아,10', '배도현,"100,000"']);

  await pressButton('₩100,000');
  await pressButton('Received');
  await pressButton('Funeral');
  await pickDate(/Date/, '2019-03-02');
  await pressButton('Import 2 records');

  expect(await screen.findAllByText('+100,000')).toHaveLength(2);
  await gifts.sync();
  const expected = {
    amountKRW: 100_000,
    direction: 'received',
    category: 'funeral',
    date: '2019-03-02',
  };
  expect(await listServerGifts(user)).toMatchObject([expected, expected]);
});

it('offers no import while a question is unanswered', async () => {
  await previewCsv(await createUser(server), ['이름,금액', '문지아,10만']);

  expect(await screen.findByText('Answer the questions to continue')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import', disabled: true })).toBeOnTheScreen();
});

it('skips a record that already exists', async () => {
  const user = await createUserWithGifts(server, [{}]);
  const gifts = await previewCsv(user, [
    HEADER,
    '2024-05-18,받음,결혼,김민수,10만',
    '2024-05-17,받음,결혼,문지아,10만',
  ]);

  await pressButton('Import 1 record');

  await gifts.sync();
  expect(await listServerGifts(user)).toMatchObject([
    { counterpartName: '김민수' },
    { counterpartName: '문지아' },
  ]);
});

it('removes the imported records on Undo', async () => {
  await previewCsv(await createUser(server), [HEADER, '2024-05-17,받음,결혼,문지아,10만']);
  await pressButton('Import 1 record');
  await screen.findByText('+100,000');

  await pressButton('Undo');

  expect(await screen.findByText('No records.')).toBeOnTheScreen();
});

it('fills blank cells from the row above on request', async () => {
  await previewCsv(await createUser(server), [
    HEADER,
    '2024-05-17,받음,결혼,문지아,10만',
    ',,,배도현,5만',
  ]);

  await pressButton(/Blank cells repeat the row above/, 'switch');

  expect(await screen.findAllByText('Wedding · May 17, 2024')).toHaveLength(2);
});

it('lists an unreadable row with its number and reason', async () => {
  await previewCsv(await createUser(server), ['이름,금액', '', '문지아,미정']);

  expect(await screen.findByText('Row 3')).toBeOnTheScreen();
  expect(screen.getByText('“미정” isn’t a whole amount in won')).toBeOnTheScreen();
});

it('reads an ambiguous date in the order that the user chooses', async () => {
  await previewCsv(await createUser(server), [HEADER, '01/02/2024,받음,결혼,문지아,10만']);

  await pressButton('Day, month, year');

  expect(await screen.findByText('Wedding · Feb 1, 2024')).toBeOnTheScreen();
});

it('says how to fix a file without a header', async () => {
  await previewCsv(await createUser(server), ['문지아,10만']);

  expect(await screen.findByText(/No header row found/)).toBeOnTheScreen();
});
