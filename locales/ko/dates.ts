import type { dates as english } from '@/locales/en/dates';
import type { Translation } from '@/locales/translation';

export const dates: Translation<typeof english> = {
  patterns: {
    time: 'aaaa h:mm',
    shortDate: 'M월 d일',
    shortDateWithYear: 'yyyy. M. d.',
    date: 'M월 d일 (EEE)',
    dateWithYear: 'yyyy년 M월 d일 (EEE)',
    longDate: 'M월 d일 EEEE',
    longDateWithYear: 'yyyy년 M월 d일 EEEE',
    dateTime: 'M월 d일 (EEE) aaaa h:mm',
    dateTimeWithYear: 'yyyy. M. d. (EEE) aaaa h:mm',
    shortMonth: 'M월',
    month: 'M월',
    monthWithYear: 'yyyy년 M월',
    samePeriodStart: 'aaaa h:mm',
    samePeriodEnd: 'h:mm',
  },
  units: {
    minutes_other: '{{count}}분',
    hours_other: '{{count}}시간',
    days_other: '{{count}}일',
    weeks_other: '{{count}}주',
  },
  yesterday: '어제',
  today: '오늘',
  tomorrow: '내일',
  thisWeek: '이번 주',
  nextWeek: '다음 주',
  laterThisMonth: '이번 달',
  justNow: '방금',
  allDay: '하루 종일',
  inProgress: '진행 중',
  ended: '지난 일정',
  countdown: 'D-{{dayCount}}',
  inEventZone: '{{city}} 시간 {{time}}',
};
