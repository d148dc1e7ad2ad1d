import type { calendar as english } from '@/locales/en/calendar';
import type { Translation } from '@/locales/translation';

export const calendar: Translation<typeof english> = {
  showCalendar: '달력으로 보기',
  showList: '목록으로 보기',
  previousMonth: '이전 달',
  nextMonth: '다음 달',
  weekdayInitials: '일월화수목금토',
  lunarDate: '음력 {{month}}월 {{day}}일',
  leapLunarDate: '음력 윤{{month}}월 {{day}}일',
  shortLunarDate: '음{{month}}.{{day}}',
  shortLeapLunarDate: '윤{{month}}.{{day}}',
  eventCount_other: '일정 {{count}}개',
  emptyDay: '이날은 일정이 없어요.',
  addEvent: '일정 만들기',
  search: {
    title: '검색',
    placeholder: '제목, 장소, 주최자',
    promptTitle: '그 일정이 언제였더라?',
    promptMessage: '내 일정, 받은 초대, 지인 소식을\n한 번에 찾아요.',
    emptyTitle: '‘{{text}}’ 검색 결과가 없어요',
    emptyMessage: '검색어를 줄이거나 다른 말로 찾아보세요.',
  },
  deviceCalendar: {
    add: '캘린더에 추가',
    saved: '캘린더에 추가했어요',
    denied: '일정을 추가하려면 캘린더 접근을 허용해 주세요.',
  },
};
