import type { DeviceContact } from '@/types/gateways';
import type { Language } from '@/types/generated';

export const DEMO_PASSWORD = 'gibyeol-demo';

export interface DemoPerson {
  phoneE164: string;
  name: Record<Language, string>;
  /** The name in the demo contacts, where it differs from `name`. */
  savedName?: Record<Language, string>;
}

function createPerson(lastDigits: string, ko: string, en: string): DemoPerson {
  return { phoneE164: `+82105550${lastDigits}`, name: { ko, en } };
}

/** Verified accounts by username. The demo data is arranged around `jiwoo`. */
export const DEMO_MEMBERS = {
  jiwoo: createPerson('0142', '김지우', 'Jiwoo'),
  seoyeon: createPerson('0157', '이서연', 'Seoyeon'),
  junho: createPerson('0185', '박준호', 'Junho'),
  mina: {
    ...createPerson('0111', '최미나', 'Mina Choi'),
    savedName: { ko: '미나 이모', en: 'Aunt Mina' },
  },
  han: {
    ...createPerson('0149', '한수진', 'Sujin Han'),
    savedName: { ko: '한 선생님', en: 'Ms. Han' },
  },
  dohyun: createPerson('0128', '정도현', 'Dohyun'),
  hyejin: createPerson('0134', '윤혜진', 'Hyejin'),
  minji: createPerson('0102', '김민지', 'Minji'),
  taeho: createPerson('0119', '강태호', 'Taeho'),
  yuna: createPerson('0176', '송유나', 'Yuna'),
};

export const DEMO_NON_MEMBERS = {
  eunji: createPerson('0163', '오은지', 'Eunji'),
  grandma: createPerson('0170', '할머니', 'Grandma'),
  managerKim: createPerson('0196', '김 부장님', 'Manager Kim'),
  uncle: createPerson('0188', '큰아버지', 'Uncle Sangho'),
  sora: createPerson('0123', '임소라', 'Sora'),
};

/** Non-members who fill the guest lists, and reply on the web. */
export const DEMO_ACQUAINTANCES = (
  [
    ['고은별', 'Eunbyeol Ko'],
    ['권나래', 'Narae Kwon'],
    ['남궁현', 'Hyun Namgung'],
    ['노승아', 'Seungah Noh'],
    ['류재민', 'Jaemin Ryu'],
    ['막내 고모', 'Aunt Okja'],
    ['배수빈', 'Subin Bae'],
    ['백인호', 'Inho Baek'],
    ['사촌 지호', 'Cousin Jiho'],
    ['손예지', 'Yeji Son'],
    ['신동우', 'Dongwoo Shin'],
    ['안채원', 'Chaewon Ahn'],
    ['양기태', 'Kitae Yang'],
    ['외삼촌', 'Uncle Byungho'],
    ['유보라', 'Bora Yoo'],
    ['이 교수님', 'Professor Lee'],
    ['작은어머니', 'Aunt Youngmi'],
    ['장원석', 'Wonseok Jang'],
    ['전다인', 'Dain Jeon'],
    ['조리나', 'Rina Cho'],
    ['차은호', 'Eunho Cha'],
    ['하태경', 'Taekyung Ha'],
    ['홍가을', 'Gaeul Hong'],
    ['황로운', 'Rowoon Hwang'],
  ] as const
).map(([ko, en], index) => createPerson(String(1047 + 313 * index), ko, en));

/** Accounts without any data, for empty states. Nobody has saved the verified one's number. */
export const DEMO_EMPTY_ACCOUNTS = {
  empty: createPerson('0200', '서하준', 'Hajun'),
  unverified: createPerson('0201', '문다은', 'Daeun'),
};

export type DemoMemberName = keyof typeof DEMO_MEMBERS;
export type DemoNonMemberName = keyof typeof DEMO_NON_MEMBERS;
type DemoUsername = DemoMemberName | keyof typeof DEMO_EMPTY_ACCOUNTS;

export function createDemoContacts(language: Language): DeviceContact[] {
  const people = Object.values<DemoPerson>({ ...DEMO_MEMBERS, ...DEMO_NON_MEMBERS });
  return [...people, ...DEMO_ACQUAINTANCES].map((person) => ({
    name: (person.savedName ?? person.name)[language],
    phoneNumbers: [person.phoneE164],
  }));
}

/** The accounts that `npm run dev` and the development menu list. */
export const TEST_LOGINS = {
  jiwoo: 'Has invitations, hosts events, keeps a gift ledger',
  seoyeon: 'Hosts the wedding',
  junho: 'Hosts the reunion',
  dohyun: 'Posted the funeral notice',
  empty: 'Verified, with no data of their own',
  unverified: 'Has not verified a number',
} satisfies Partial<Record<DemoUsername, string>>;
