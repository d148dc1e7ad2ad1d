import type { KnownContact } from '@/types/contacts';
import type { ContactsGateway, DeviceContact } from '@/types/gateways';
import { normalizePhoneNumbers, type PhoneRegion } from '@/utils/phone-number';

// Android binds one SQL variable per contact of a page, and older versions allow 999.
const PAGE_SIZE = 500;
const SLICE_DURATION_MS = 20;

interface ReadContactsOptions {
  gateway: Pick<ContactsGateway, 'listContacts'>;
  region: PhoneRegion;
  hashPhoneNumber: (phoneE164: string) => Promise<string>;
  onProgress: (fraction: number) => void;
}

/** Normalizes and hashes the device's contacts in slices, between which the UI can update. */
export async function readContacts(options: ReadContactsOptions): Promise<KnownContact[]> {
  const deviceContacts = await listAllContacts(options.gateway);
  const contactsByNumber = new Map<string, KnownContact>();
  let sliceEndTime = Date.now() + SLICE_DURATION_MS;

  for (const [index, { name, phoneNumbers }] of deviceContacts.entries()) {
    for (const phoneE164 of normalizePhoneNumbers(phoneNumbers.join('\n'), options.region)) {
      if (contactsByNumber.get(phoneE164)?.name) continue;
      const phoneHash = await options.hashPhoneNumber(phoneE164);
      contactsByNumber.set(phoneE164, { name: name.normalize('NFC').trim(), phoneE164, phoneHash });
    }
    if (Date.now() >= sliceEndTime) {
      options.onProgress(index / deviceContacts.length);
      await yieldToEventLoop();
      sliceEndTime = Date.now() + SLICE_DURATION_MS;
    }
  }
  options.onProgress(1);
  await yieldToEventLoop();
  const contacts = sortByName([...contactsByNumber.values()]);
  await yieldToEventLoop();
  return contacts;
}

async function listAllContacts(gateway: ReadContactsOptions['gateway']): Promise<DeviceContact[]> {
  const contacts: DeviceContact[] = [];
  for (;;) {
    const page = await gateway.listContacts({ offset: contacts.length, limit: PAGE_SIZE });
    contacts.push(...page);
    if (page.length < PAGE_SIZE) return contacts;
  }
}

/** Code point order is dictionary order for Hangul, and it needs no native call per comparison. */
function sortByName(contacts: KnownContact[]): KnownContact[] {
  return contacts
    .map((contact) => ({ contact, sortKey: contact.name.toLowerCase() || '\uffff' }))
    .sort((first, second) =>
      first.sortKey < second.sortKey ? -1 : +(first.sortKey > second.sortKey),
    )
    .map(({ contact }) => contact);
}

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
