import { screen, waitFor } from '@testing-library/react-native';

import type { StandInDevice } from '@/dev/stand-ins/device';
import { setUpClock } from '@/tests/support/clock';
import {
  createUserWithGifts,
  downloadCsvRows,
  fillNewGift,
  listServerGifts,
  openLedger,
  openSummary,
  saveGiftForm,
} from '@/tests/support/gifts';
import { changeDeviceState, pickDate, pressButton } from '@/tests/support/interactions';
import { setUpTestServer } from '@/tests/support/test-server';
import { createUser } from '@/tests/support/users';

const server = setUpTestServer();
setUpClock(server);

async function downloadPdfHtml({ log }: StandInDevice) {
  await pressButton('Download PDF to print');
  await waitFor(() => expect(log.sharedPdfs).toHaveLength(1));
  return log.sharedPdfs[0]!.html;
}

describe('acceptance check 8: gifts in both directions appear in Stats', () => {
  it('starts with an empty ledger', async () => {
    await openLedger(server, { user: await createUser(server) });

    expect(await screen.findByText('No records.')).toBeOnTheScreen();
  });

  it('shows received 100,000 and given 50,000', async () => {
    await openLedger(server, { user: await createUser(server) });
    await fillNewGift('Received', 'Mina', '100000');
    await saveGiftForm();
    await fillNewGift('Given', 'Junho', '50000');
    await saveGiftForm();

    await pressButton('Gift stats');

    expect(await screen.findByLabelText('Received: ₩100,000')).toBeOnTheScreen();
    expect(screen.getByLabelText('Given: ₩50,000')).toBeOnTheScreen();
  });
});

describe('acceptance check 9: the summary covers one year', () => {
  async function openTwoYearSummary() {
    const user = await createUserWithGifts(server, [
      { counterpartName: 'Mina', date: '2024-01-01', amountKRW: 100_000 },
      {
        counterpartName: 'Junho',
        date: '2024-12-31',
        amountKRW: 50_000,
        direction: 'given',
        isBusinessExpense: true,
      },
      { counterpartName: 'Sora', date: '2025-01-01', amountKRW: 70_000 },
    ]);
    const { device } = await openLedger(server, { user });
    await openSummary(2024);
    return device;
  }

  it('downloads a CSV with only the records and totals of that year', async () => {
    const rows = await downloadCsvRows(await openTwoYearSummary());

    expect(rows).toEqual([
      '2024-01-01,Received,Mina,,100000,Wedding,,Cash,,,,',
      '2024-12-31,Given,Junho,,50000,Wedding,,Cash,Yes,,,',
      'Subtotal,Received,,,100000,Wedding',
      'Subtotal,Given,,,50000,Wedding',
      'Total,Received,,,100000,',
      'Total,Given,,,50000,',
    ]);
  });

  it('prints a PDF with only the records of that year', async () => {
    const html = await downloadPdfHtml(await openTwoYearSummary());

    expect(html.match(/Mina|Junho|Sora/g)).toEqual(['Mina', 'Junho']);
  });

  it('leaves family records out of a business summary', async () => {
    const device = await openTwoYearSummary();

    await pressButton(/Business expenses only/, 'switch');

    expect((await downloadCsvRows(device)).join().match(/Mina|Junho|100000/g)).toEqual(['Junho']);
    expect((await downloadPdfHtml(device)).match(/Mina|Junho|100,000/g)).toEqual(['Junho']);
  });
});

describe('with a queued edit and no connection', () => {
  async function addGiftOffline() {
    const { device } = await openLedger(server, { user: await createUserWithGifts(server, [{}]) });
    await changeDeviceState(device, { isOnline: false });
    await fillNewGift('Received', 'Mina', '30000');
    await pickDate(/Date/, '2024-06-01');
    await saveGiftForm();
    return device;
  }

  it('includes the edit in Stats', async () => {
    await addGiftOffline();

    await pressButton('Gift stats');

    expect(await screen.findByLabelText('Received: ₩130,000')).toBeOnTheScreen();
  });

  it('includes the edit in the PDF', async () => {
    const device = await addGiftOffline();

    await openSummary(2024);

    expect(await downloadPdfHtml(device)).toContain('₩130,000');
  });

  it('says why the CSV cannot include the edit', async () => {
    const device = await addGiftOffline();
    await openSummary(2024);

    await pressButton('Download CSV for Excel');

    expect(await screen.findByText(/The CSV needs a connection/)).toBeOnTheScreen();
    expect(device.log.sharedFiles).toEqual([]);
  });
});

it.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'keeps December 31 in its year in %s',
  async (timeZone) => {
    const user = await createUser(server);
    const { services } = await openLedger(server, { user, deviceState: { timeZone } });
    await fillNewGift('Received', 'Mina', '30000');

    await pickDate(/Date/, '2024-12-31');
    await saveGiftForm();
    await services.gifts.sync();

    expect(await screen.findByText('Received in 2024')).toBeOnTheScreen();
    expect(screen.getByText(/Dec 31/)).toBeOnTheScreen();
    expect(await listServerGifts(user)).toMatchObject([{ date: '2024-12-31' }]);
  },
);
