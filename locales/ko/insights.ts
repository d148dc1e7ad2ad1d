import type { insights as english } from '@/locales/en/insights';
import type { Translation } from '@/locales/translation';

export const insights: Translation<typeof english> = {
  title: '참석 현황',
  title_funeral: '조문 현황',
  exportCsv: 'CSV로 내보내기',
  fileName: '참석 명단.csv',
  views: '조회',
  invited: '초대',
  invited_funeral: '받는 분',
  headcount: '참석 인원',
  headcount_funeral: '조문 인원',
  meals: '식사',
  uniqueViewers_other:
    '열어 본 사람 {{count}}명 (앱 {{appViewerCount}}명, 웹 {{webViewerCount}}명)',
  replies_other: '응답',
  attendance: {
    going: '{{headcount}}명 참석',
    going_funeral: '{{headcount}}명 조문 예정',
    maybe_other: '미정 {{count}}명',
    noReply_other: '미응답 {{count}}명',
  },
  guestList: '명단',
  searchPlaceholder: '이름, 초성 또는 번호',
  filters: { all: '전체', noReply: '미응답' },
  unnamedInvitee: '연락처에 없는 사람',
  noReplyYet: '미응답',
  source: {
    web: '웹에서 응답',
    webGuest: '웹에서 응답, 번호 미인증',
    host: '직접 기록',
  },
  empty: {
    title: '아직 응답이 없어요',
    message: '초대하거나 일정을 공유하면\n응답이 여기에 모여요.',
    title_funeral: '아직 응답이 없습니다',
    message_funeral: '부고를 보내시면 조문 여부가 여기에 표시됩니다.',
  },
  noMatch: { title: '해당하는 분이 없어요', message: '다른 이름이나 조건으로 찾아보세요.' },
  record: {
    title: '응답 기록',
    message: '전화로 듣거나 직접 들은 참석 여부를 기록해 두세요.',
    message_funeral: '전화로 듣거나 직접 들은 조문 여부를 기록할 수 있습니다.',
    name: '이름',
    call: '전화 걸기',
  },
  remove: {
    label: '응답 삭제',
    title: '이 응답을 삭제할까요?',
    message: '집계에서 빠져요. 본인이 다시 응답할 수 있어요.',
    confirm: '삭제',
  },
};
