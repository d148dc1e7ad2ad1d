import { createEvent, type EventInput } from '@/types/generated';

import { DEMO_TIME_ZONE, type DemoContext, getDemoTime, getSaturdayOffset } from './context';
import { DEMO_EVENT_IDS } from './event-ids';
import type { DemoMemberName } from './people';

type DemoEvent = Omit<EventInput, 'timeZone'> & { hostName: DemoMemberName };

export async function loadDemoEvents(context: DemoContext): Promise<void> {
  for (const { hostName, ...input } of listDemoEvents(context)) {
    const { client } = context.members[hostName];
    await createEvent({ client, body: { ...input, timeZone: DEMO_TIME_ZONE } });
  }
}

function listDemoEvents({ members, nonMembers, localize }: DemoContext): DemoEvent[] {
  const listEveryoneExcept = (hostName: DemoMemberName) =>
    Object.values({ ...members, ...nonMembers })
      .map(({ phoneHash }) => phoneHash)
      .filter((phoneHash) => phoneHash !== members[hostName].phoneHash);

  return [
    {
      id: DEMO_EVENT_IDS.firstBirthday,
      hostName: 'mina',
      title: localize('하늘이 돌잔치', 'Haneul’s first birthday'),
      category: 'birthday',
      startAt: getDemoTime(1, '12:00'),
      endAt: getDemoTime(1, '14:30'),
      place: localize('마포 더채플 가든', 'Mapo, Seoul'),
      description: localize(
        '하늘이가 건강하게 첫 생일을 맞았어요. 돌잡이는 12시 30분에 시작해요.',
        'Haneul is turning one! The doljabi begins at 12:30, and lunch follows.',
      ),
      visibility: 'public',
    },
    {
      id: DEMO_EVENT_IDS.reunion,
      hostName: 'junho',
      title: localize('15학번 동기 모임', 'Class of 2015 reunion'),
      category: 'meetup',
      startAt: getDemoTime(7, '19:00'),
      endAt: getDemoTime(7, '22:00'),
      place: localize('을지로3가역 4번 출구', 'Euljiro 3-ga'),
      description: localize(
        '오랜만에 다 같이 얼굴 봐요. 회비는 3만 원이에요.',
        'It has been too long. Dinner is ₩30,000 each.',
      ),
      visibility: 'contacts',
      inviteList: [members.jiwoo, members.minji, members.taeho].map(({ phoneHash }) => phoneHash),
    },
    {
      id: DEMO_EVENT_IDS.orientation,
      hostName: 'han',
      title: localize('학부모 설명회', 'Parents’ orientation'),
      category: 'school',
      startAt: getDemoTime(8, '10:00'),
      endAt: getDemoTime(8, '11:00'),
      meetingUrl: 'https://meet.example.com/class-3-2',
      description: localize(
        '새 학기 일정과 준비물을 안내해 드립니다. 시작 5분 전에 접속해 주세요.',
        'We will go over the new term and what to bring. Please join five minutes early.',
      ),
      visibility: 'public',
    },
    {
      id: DEMO_EVENT_IDS.wedding,
      hostName: 'seoyeon',
      title: localize('서연 · 도윤 결혼합니다', 'Seoyeon & Doyun'),
      category: 'wedding',
      startAt: getDemoTime(getSaturdayOffset(2), '12:30'),
      endAt: getDemoTime(getSaturdayOffset(2), '14:30'),
      place: localize('라온홀 3층', 'Raon Hall, 3rd floor'),
      meetingUrl: 'https://meet.example.com/seoyeon-doyun',
      description: localize(
        '서로의 가장 좋은 친구가 되어 함께 걸어가려 합니다.\n오셔서 축복해 주시면 큰 기쁨이겠습니다.',
        'After seven years as best friends, we are getting married. It would mean a lot to have you there.',
      ),
      visibility: 'public',
      inviteList: listEveryoneExcept('seoyeon'),
    },
    {
      id: DEMO_EVENT_IDS.funeral,
      hostName: 'dohyun',
      title: localize('故 정영수 님 부고', 'In memory of Youngsoo Jung'),
      category: 'funeral',
      startAt: getDemoTime(0, '00:00'),
      endAt: getDemoTime(2, '23:59'),
      allDay: true,
      place: localize('한빛병원 장례식장 2호실', 'Hanbit Hospital Funeral Hall, room 2'),
      visibility: 'private',
      inviteList: listEveryoneExcept('dohyun'),
    },
    {
      id: DEMO_EVENT_IDS.seventiethBirthday,
      hostName: 'jiwoo',
      title: localize('아버지 칠순 잔치', 'Dad’s 70th birthday'),
      category: 'birthday',
      startAt: getDemoTime(getSaturdayOffset(6), '18:00'),
      endAt: getDemoTime(getSaturdayOffset(6), '21:00'),
      place: localize('수라정 2층', 'Sura Garden'),
      description: localize(
        '아버지의 일흔 번째 생신을 가까운 분들과 함께 축하하려고 해요.',
        'Join us for dinner as Dad turns seventy. Parking is free for three hours.',
      ),
      visibility: 'selected',
      shareList: listEveryoneExcept('jiwoo'),
      inviteList: listEveryoneExcept('jiwoo'),
    },
    {
      id: DEMO_EVENT_IDS.appointment,
      hostName: 'jiwoo',
      title: localize('치과 검진', 'Dentist'),
      category: 'appointment',
      startAt: getDemoTime(12, '15:30'),
      endAt: getDemoTime(12, '16:00'),
      place: localize('연남 미소치과', 'Miso Dental, Yeonnam'),
      visibility: 'private',
    },
    {
      id: DEMO_EVENT_IDS.housewarming,
      hostName: 'jiwoo',
      title: localize('집들이', 'Housewarming'),
      category: 'other',
      startAt: getDemoTime(-20, '18:30'),
      endAt: getDemoTime(-20, '22:00'),
      place: localize('망원동', 'Mangwon-dong'),
      visibility: 'public',
    },
  ];
}
