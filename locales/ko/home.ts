import type { home as english } from '@/locales/en/home';
import type { Translation } from '@/locales/translation';

export const home: Translation<typeof english> = {
  title: '다가오는 일정',
  tabs: { contacts: '지인 소식', invited: '받은 초대', mine: '내 일정' },
  emptyTitle: '아직 일정이 없어요',
  emptyMessages: {
    contacts: '연락처에 있는 지인이 일정을 공유하면\n여기에서 볼 수 있어요.',
    invited: '인증한 번호로 받은 초대가\n여기에 모여요.',
    mine: '저녁 모임부터 생일, 결혼식까지.\n누구에게 알릴지는 내가 정해요.',
  },
  past: {
    title: '지난 일정',
    emptyTitle: '지난 일정이 없어요',
    emptyMessage: '끝난 일정은 방명록과 함께 여기에 보관돼요.',
  },
};
