import type { rsvp as english } from '@/locales/en/rsvp';
import type { Translation } from '@/locales/translation';

export const rsvp: Translation<typeof english> = {
  question: '참석하실 수 있나요?',
  question_funeral: '조문하실 예정이십니까?',
  status: {
    yes: '참석',
    yes_funeral: '조문',
    maybe: '미정',
    maybe_funeral: '미정',
    no: '불참',
    no_funeral: '어려움',
  },
  comingAlone: '동반 인원 없음',
  addGuests: '동반 인원 추가',
  changeDetails: '변경',
  detailsTitle: '참석 정보',
  additionalGuests: '함께 오시는 분',
  guestCount: '{{guestCount}}명',
  withGuests_other: '동반 {{count}}명',
  side: { label: '어느 쪽 하객이신가요?', groom: '신랑측', bride: '신부측' },
  meal: { label: '식사하시나요?', yes: '식사함', no: '식사 안 함' },
};
