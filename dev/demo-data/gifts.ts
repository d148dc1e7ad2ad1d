import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';

import { applyGiftBatch, type Category, type GiftDirection } from '@/types/generated';
import type { CounterpartIdentity, GiftContent, ReceptionDesk } from '@/types/gifts';

import { DEMO_TIME_ZONE, type DemoContext } from './context';

type Localize = DemoContext['localize'];
type Bilingual = [korean: string, english: string];

const FAMILY_NAMES: Bilingual[] = [
  ['김', 'Kim'],
  ['이', 'Lee'],
  ['박', 'Park'],
  ['최', 'Choi'],
  ['정', 'Jung'],
  ['조', 'Cho'],
  ['윤', 'Yoon'],
  ['장', 'Jang'],
  ['신', 'Shin'],
  ['서', 'Seo'],
];
const GIVEN_NAMES: Bilingual[] = [
  ['민수', 'Minsu'],
  ['영희', 'Younghee'],
  ['수진', 'Sujin'],
  ['지훈', 'Jihun'],
  ['은정', 'Eunjung'],
  ['성호', 'Sungho'],
  ['미경', 'Mikyung'],
  ['현우', 'Hyunwoo'],
  ['다혜', 'Dahye'],
  ['재석', 'Jaeseok'],
  ['보람', 'Boram'],
  ['상철', 'Sangchul'],
  ['예린', 'Yerin'],
];
const AFFILIATIONS: Bilingual[] = [
  ['회사', 'Work'],
  ['대학', 'College'],
  ['아버지 지인', 'Father’s guest'],
  ['친척', 'Family'],
  ['어머니 지인', 'Mother’s guest'],
  ['고등학교', 'High school'],
];
const AMOUNTS_KRW = [100_000, 50_000, 100_000, 200_000, 100_000, 150_000, 300_000];
const GIVEN_CATEGORIES: Category[] = ['wedding', 'funeral', 'wedding', 'birthday', 'wedding'];
const GIVEN_MONTHS = ['05', '10', '03', '04', '11', '05', '01', '09', '10', '06', '12', '04', '08'];
const WEDDING_GUEST_COUNT = 127;

const currentYear = TZDate.tz(DEMO_TIME_ZONE).getFullYear();

/** The reception desk of `jiwoo`'s own wedding. */
export const DEMO_WEDDING_DESK: ReceptionDesk = {
  date: `${currentYear - 6}-05-15`,
  category: 'wedding',
};

/** Seven years of `jiwoo`'s ledger: a wedding, a first birthday, a funeral, and gifts in return. */
export async function loadDemoGifts({ members, localize }: DemoContext): Promise<void> {
  const records = [...createGuestGifts(localize), ...createFriendGifts(localize)];
  await applyGiftBatch({ client: members.jiwoo.client, body: { records } });
}

function createOccasions(localize: Localize) {
  return {
    wedding: { ...DEMO_WEDDING_DESK, eventTitle: localize('내 결혼식', 'Our wedding') },
    firstBirthday: {
      date: `${currentYear - 4}-12-31`,
      category: 'birthday',
      eventTitle: localize('서아 돌잔치', 'Seoa’s first birthday'),
    },
    funeral: {
      date: `${currentYear - 1}-09-12`,
      category: 'funeral',
      eventTitle: localize('할아버지 장례', 'Grandfather’s funeral'),
    },
  } satisfies Record<string, ReceptionDesk>;
}

function createGuestGifts(localize: Localize): GiftContent[] {
  const { wedding, firstBirthday, funeral } = createOccasions(localize);
  const createGifts = (
    count: number,
    getFields: (index: number) => ReceptionDesk & Partial<GiftContent>,
  ) =>
    Array.from({ length: count }, (_, index): GiftContent => ({
      ...createGuest(localize, index),
      direction: 'received',
      amountKRW: selectCyclically(AMOUNTS_KRW, index),
      method: index % 4 === 3 ? 'transfer' : 'cash',
      ...getFields(index),
    }));

  return [
    ...createGifts(WEDDING_GUEST_COUNT, (index) => ({
      ...wedding,
      envelopeNumber: index + 1,
      mealTicketCount: 1 + (index % 2),
    })),
    ...createGifts(18, () => firstBirthday),
    ...createGifts(8, () => funeral),
    ...createGifts(4, (index) => ({
      date: `${currentYear - 1}-0${1 + 2 * index}-08`,
      category: 'birthday',
    })),
    ...createGifts(66, (index) => ({
      direction: 'given',
      date: `${currentYear - Math.max(1, Math.floor(index / 11))}-${selectCyclically(GIVEN_MONTHS, index)}-${10 + (index % 18)}`,
      category: selectCyclically(GIVEN_CATEGORIES, index),
      isBusinessExpense: index % AFFILIATIONS.length === 0,
    })),
  ];
}

function createFriendGifts(localize: Localize): GiftContent[] {
  const { wedding, firstBirthday } = createOccasions(localize);
  const toPerson = (korean: string, english: string) => ({
    counterpartName: localize(korean, english),
  });
  const hana = {
    ...toPerson('강하나', 'Hana Kang'),
    affiliation: localize('대학 친구', 'College friend'),
  };
  const hanaWedding: ReceptionDesk = {
    date: `${currentYear - 3}-03-09`,
    category: 'wedding',
    eventTitle: localize('하나 결혼식', 'Hana’s wedding'),
  };
  const rows: [CounterpartIdentity, GiftDirection, number, ReceptionDesk][] = [
    [hana, 'received', 200_000, wedding],
    [hana, 'received', 100_000, firstBirthday],
    [hana, 'given', 150_000, hanaWedding],
    [toPerson('이서연', 'Seoyeon'), 'received', 100_000, wedding],
    [toPerson('정도현', 'Dohyun'), 'received', 200_000, wedding],
    [toPerson('할머니', 'Grandma'), 'received', 1_000_000, createRecentOccasion(7, 'birthday')],
    [toPerson('윤혜진', 'Hyejin'), 'given', 150_000, createRecentOccasion(6, 'wedding')],
    [toPerson('박준호', 'Junho'), 'received', 50_000, createRecentOccasion(4, 'birthday')],
    [toPerson('김 부장님', 'Manager Kim'), 'given', 100_000, createRecentOccasion(2, 'funeral')],
    [toPerson('미나 이모', 'Aunt Mina'), 'received', 200_000, createRecentOccasion(1, 'birthday')],
  ];
  return rows.map(([person, direction, amountKRW, occasion], index) => ({
    ...person,
    ...occasion,
    direction,
    amountKRW,
    method: index % 3 === 1 ? 'transfer' : 'cash',
  }));
}

function createRecentOccasion(daysAgo: number, category: Category): ReceptionDesk {
  return { date: format(addDays(TZDate.tz(DEMO_TIME_ZONE), -daysAgo), 'yyyy-MM-dd'), category };
}

function createGuest(localize: Localize, index: number): CounterpartIdentity {
  const [koreanFamilyName, familyName] = selectCyclically(FAMILY_NAMES, index);
  const [koreanGivenName, givenName] = selectCyclically(GIVEN_NAMES, index);
  return {
    counterpartName: localize(koreanFamilyName + koreanGivenName, `${givenName} ${familyName}`),
    affiliation: localize(...selectCyclically(AFFILIATIONS, index)),
  };
}

function selectCyclically<Item>(items: Item[], index: number): Item {
  return items[index % items.length]!;
}
