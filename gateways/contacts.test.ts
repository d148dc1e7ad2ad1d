import { addContactsChangeListener, Contact, getPermissionsAsync } from 'expo-contacts';

import { contactsGateway } from './contacts';

jest.mock('expo-contacts', () => ({
  addContactsChangeListener: jest.fn(),
  Contact: { getAllDetails: jest.fn() },
  ContactField: { FULL_NAME: 'fullName', COMPANY: 'company', PHONES: 'phones' },
  getPermissionsAsync: jest.fn(),
}));

const PAGE = { offset: 500, limit: 500 };

describe('contactsGateway', () => {
  it.each([
    [{ status: 'granted', accessPrivileges: 'all' }, 'granted'],
    [{ status: 'granted', accessPrivileges: 'limited' }, 'limited'],
    [{ status: 'denied', accessPrivileges: 'none' }, 'denied'],
    [{ status: 'undetermined' }, 'undetermined'],
  ])('maps the permission %j to %s', async (response, expected) => {
    jest.mocked(getPermissionsAsync).mockResolvedValue(response as never);

    expect(await contactsGateway.getPermission()).toBe(expected);
  });

  it('reads only the names and numbers of the requested page', async () => {
    jest.mocked(Contact.getAllDetails).mockResolvedValue([]);

    await contactsGateway.listContacts(PAGE);

    expect(Contact.getAllDetails).toHaveBeenCalledWith(['fullName', 'company', 'phones'], PAGE);
  });

  it('keeps incomplete contacts, because a short page marks the end', async () => {
    jest.mocked(Contact.getAllDetails).mockResolvedValue([
      { fullName: '', company: '라온홀', phones: [{ number: '02-345-6789' }, {}] },
      { fullName: null, company: null },
    ] as never);

    expect(await contactsGateway.listContacts(PAGE)).toEqual([
      { name: '라온홀', phoneNumbers: ['02-345-6789'] },
      { name: '', phoneNumbers: [] },
    ]);
  });

  it('removes the native listener on unsubscribe', () => {
    const remove = jest.fn();
    jest.mocked(addContactsChangeListener).mockReturnValue({ remove });

    contactsGateway.addChangeListener(jest.fn())();

    expect(remove).toHaveBeenCalled();
  });
});
