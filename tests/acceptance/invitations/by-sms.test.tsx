import { screen } from '@testing-library/react-native';

import { submitRsvp } from '@/tests/browser/web-invitation-fixture';
import { setUpClock } from '@/tests/support/clock';
import { createTestEvent } from '@/tests/support/events';
import { fillField, pressButton } from '@/tests/support/interactions';
import { renderEventDetail } from '@/tests/support/render-app';
import { setUpTestBrowser } from '@/tests/support/test-browser';
import { setUpTestServer } from '@/tests/support/test-server';
import { setUpTestSmtpServer } from '@/tests/support/test-smtp-server';
import { createVerifiedUser } from '@/tests/support/users';

const smtpServer = setUpTestSmtpServer();
const server = setUpTestServer(() => ({ SMTP_URL: smtpServer.getUrl() }));
const browser = setUpTestBrowser();
setUpClock(server);

describe('acceptance check 4: an invitation to a non-member', () => {
  it('shows in Insights the yes of a non-member who answers through the SMS link', async () => {
    const host = await createVerifiedUser(server, 'Mina');
    const { id: eventId } = await createTestEvent(host, { visibility: 'private' });
    await renderEventDetail(server, eventId, { user: host });

    await pressButton('Invite');
    await fillField('Name or number', '010-5550-0170');
    await pressButton(/Add 010-5550-0170/);
    await pressButton('Add 1 person');
    await screen.findByText('1 by text');
    await pressButton('Send 1 invitation');
    await screen.findByText('Queued');
    await server.runJobs();
    expect(await screen.findByText('Sent')).toBeOnTheScreen();

    const mail = smtpServer.messages.find(({ recipient }) =>
      recipient?.startsWith('821055500170@'),
    );
    const page = await browser.openPage();
    await page.goto(mail!.text!.trim().split('\n').at(-1)!);
    await submitRsvp(page, '010-5550-0170');
    expect(await screen.findByText('Opened')).toBeOnTheScreen();

    await pressButton('Done');
    await pressButton('Insights');
    expect(await screen.findByText('Sunja')).toBeOnTheScreen();
    expect(screen.getByLabelText('Yes: 1')).toBeOnTheScreen();
  });
});
