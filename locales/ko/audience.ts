import type { audience as english } from '@/locales/en/audience';
import type { Translation } from '@/locales/translation';

export const audience: Translation<typeof english> = {
  titles: { share: '공유할 사람', invite: '초대할 사람', invite_funeral: '부고 받을 분' },
  search: '이름, 초성 또는 번호',
  member: '회원',
  nonMember: { share: '비회원', invite: '문자 전송', landline: '문자 불가' },
  unknownPerson: '연락처에 없는 사람',
  add_other: '{{count, number}}명 추가',
  showSelected: '선택 · {{selectedCount, number}}',
  selectionHint: '고른 사람이 여기에 모여요.',
  addNumber: '{{phoneNumber}} 추가',
  addNumbers: '번호 {{numberCount, number}}개 추가',
  typedNumberHint: '연락처에는 저장되지 않아요.',
  emptyTitle: '표시할 연락처가 없어요',
  noMatchTitle: '찾는 사람이 없어요',
  emptyMessage: '전화번호를 끝까지 입력하거나 붙여 넣으면 누구든 추가할 수 있어요.',
  limit: {
    share: '{{maxCount, number}}명까지 고를 수 있어요.',
    invite: '{{maxCount, number}}명까지 고를 수 있어요. 다른 분들께는 링크를 보내 보세요.',
    unsavedInvite:
      '{{maxCount, number}}명까지 고를 수 있어요. 다른 분들께는 저장한 뒤 링크를 보내 보세요.',
    shareLink: '링크 공유',
  },
  earlierEvent: {
    title: '이전 명단 불러오기',
    subtitle: '내 다른 일정의 명단을 그대로 추가해요',
    empty: '아직 다른 일정이 없어요.',
    showMore: '더 보기',
    noPeople: '이 일정에는 명단이 없어요.',
    added_other: '명단에서 {{count, number}}명을 불러왔어요',
  },
};
