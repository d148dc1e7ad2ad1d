import { searchContacts } from './contact-search';

const CONTACTS = [
  { name: '김민지', phoneE164: '+821055500111' },
  { name: '미나 이모', phoneE164: '+821055500128' },
  { name: '곽수원', phoneE164: '+821077700134' },
  { name: 'Junho (work)', phoneE164: '+12025550123' },
].map((contact) => ({ ...contact, phoneHash: contact.phoneE164 }));

describe('searchContacts', () => {
  it.each([
    ['ㄱㅁㅈ', ['김민지']],
    ['김ㅁ', ['김민지']],
    ['기', ['김민지']],
    ['과', ['곽수원']],
    ['민', ['김민지', '미나 이모']],
    ['미나이모', ['미나 이모']],
    ['ㄳㅇ', ['곽수원']],
    ['민지'.normalize('NFD'), ['김민지']],
    ['JUN', ['Junho (work)']],
    ['(w', ['Junho (work)']],
    ['010-777', ['곽수원']],
    ['0128', ['미나 이모']],
    ['+1 202', ['Junho (work)']],
    ['.*', []],
  ])('matches %j with %j', (query, expectedNames) => {
    expect(searchContacts(CONTACTS, query).map(({ name }) => name)).toEqual(expectedNames);
  });

  it('returns every contact for a blank query', () => {
    expect(searchContacts(CONTACTS, ' ')).toEqual(CONTACTS);
  });
});
