import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Account } from '@/dev/server/accounts';
import {
  createEvent,
  type EventInput,
  getEvent,
  updateEvent,
  uploadImage,
} from '@/types/generated';

import { DEMO_TIME_ZONE, type DemoContext, getDemoTime } from './context';
import { DEMO_EVENT_IDS } from './event-ids';

const WEDDING_PHOTO_NAMES = ['blossoms', 'bouquet', 'sunset', 'rings', 'garden', 'evening'];

/** Completes the wedding and the funeral, and adds a lunar birthday. */
export async function loadDemoOccasions(context: DemoContext): Promise<void> {
  const { members, localize } = context;

  await editEvent(members.seoyeon, DEMO_EVENT_IDS.wedding, {
    ...buildWeddingDetails(context),
    photoUrls: await Promise.all(
      WEDDING_PHOTO_NAMES.map((name) => uploadPhoto(members.seoyeon, name)),
    ),
  });
  await editEvent(members.dohyun, DEMO_EVENT_IDS.funeral, buildFuneralDetails(context));
  await createEvent({
    client: members.jiwoo.client,
    body: {
      id: DEMO_EVENT_IDS.yearlyBirthday,
      title: localize('할머니 생신', 'Grandma’s birthday'),
      category: 'birthday',
      startAt: getDemoTime(20, '00:00'),
      endAt: getDemoTime(20, '00:00'),
      timeZone: DEMO_TIME_ZONE,
      allDay: true,
      visibility: 'private',
      recurrence: { calendar: 'lunar' },
    },
  });
}

function buildWeddingDetails({ members, localize }: DemoContext): Partial<EventInput> {
  const [groom, bride] = [localize('박도윤', 'Doyun Park'), localize('이서연', 'Seoyeon Lee')];
  const brideFather = localize('이정호', 'Jungho Lee');
  const [father, mother] = [localize('아버지', 'Father'), localize('어머니', 'Mother')];

  return {
    familyMembers: [
      {
        side: 'groom',
        relation: localize('신랑', 'Groom'),
        name: groom,
        phoneE164: '+821055500158',
      },
      {
        side: 'groom',
        relation: father,
        name: localize('박성수', 'Sungsoo Park'),
        phoneE164: '+821055500159',
      },
      { side: 'groom', relation: mother, name: localize('최은주', 'Eunju Choi') },
      {
        side: 'bride',
        relation: localize('신부', 'Bride'),
        name: bride,
        phoneE164: members.seoyeon.phoneE164,
      },
      { side: 'bride', relation: father, name: brideFather, phoneE164: '+821055500160' },
      { side: 'bride', relation: mother, name: localize('김미경', 'Mikyung Kim') },
    ],
    giftAccounts: [
      {
        side: 'groom',
        holderName: groom,
        bankName: localize('신한은행', 'Shinhan'),
        accountNumber: '000-555-012345',
      },
      {
        side: 'bride',
        holderName: bride,
        bankName: localize('카카오뱅크', 'KakaoBank'),
        accountNumber: '0000-05-5501570',
      },
      {
        side: 'bride',
        holderName: brideFather,
        bankName: localize('농협', 'NongHyup'),
        accountNumber: '000-5550-1600-01',
      },
    ],
  };
}

function buildFuneralDetails({ members, localize }: DemoContext): Partial<EventInput> {
  const son = localize('정도현', 'Dohyun Jung');

  return {
    funeral: {
      deceasedName: localize('정영수', 'Youngsoo Jung'),
      room: localize('한빛병원 장례식장 2호실', 'Hanbit Hospital Funeral Hall, room 2'),
      departureAt: getDemoTime(2, '07:00'),
      burialSite: localize('하늘추모공원', 'Haneul Memorial Park'),
    },
    familyMembers: [
      { relation: localize('배우자', 'Spouse'), name: localize('김순자', 'Soonja Kim') },
      { relation: localize('아들', 'Son'), name: son, phoneE164: members.dohyun.phoneE164 },
      { relation: localize('딸', 'Daughter'), name: localize('정수연', 'Suyeon Jung') },
    ],
    giftAccounts: [
      {
        holderName: son,
        bankName: localize('국민은행', 'KB Kookmin'),
        accountNumber: '000555-01-012800',
      },
    ],
  };
}

async function editEvent({ client }: Account, id: string, changes: Partial<EventInput>) {
  const { data: event } = await getEvent({ client, path: { id } });
  await updateEvent({ client, path: { id }, body: { ...event, ...changes } });
}

async function uploadPhoto({ client }: Account, name: string): Promise<string> {
  const content = await readFile(path.join(__dirname, 'photos', `${name}.webp`));
  return (await uploadImage({ client, body: { file: new Blob([content]) } })).data.url;
}
