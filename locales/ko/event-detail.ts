import type { eventDetail as english } from '@/locales/en/event-detail';
import type { Translation } from '@/locales/translation';

export const eventDetail: Translation<typeof english> = {
  standard: {
    hostedBy: '{{hostName, honorific}}의 일정',
    hostedByYou: '내가 만든 일정',
    cancelled: '취소된 일정이에요.',
  },
  funeral: {
    hostedBy: '{{hostName, honorific}}이 전한 부고',
    hostedByYou: '내가 작성한 부고',
    cancelled: '취소된 부고입니다.',
  },
  verified: '인증된 번호',
  notVerified: '인증되지 않은 번호',
  hostActions: { insights: '현황', edit: '수정', invite: '초대', invite_funeral: '부고 보내기' },
  place: {
    openInMaps: '지도에서 보기',
    copy: '장소 복사',
    mapApps: { naver: '네이버 지도', kakao: '카카오맵', tmap: '티맵', google: '구글 지도' },
  },
  meeting: { join: '화상 모임 참여', noLink: '등록된 링크가 없어요' },
  menu: {
    duplicate: '복사해서 새로 만들기',
    keepEvent: '그대로 두기',
    keepEvent_funeral: '그대로 두기',
    cancel: {
      label: '일정 취소',
      title: '일정을 취소할까요?',
      message: '취소된 일정으로 표시되고, 참석 응답과 미리 알림이 중단돼요. 되돌릴 수 없어요.',
      label_funeral: '부고 취소',
      title_funeral: '부고를 취소하시겠습니까?',
      message_funeral:
        '취소된 부고로 표시되며, 조문 응답과 미리 알림이 중단됩니다. 되돌릴 수 없습니다.',
    },
    delete: {
      label: '일정 삭제',
      title: '일정을 삭제할까요?',
      message:
        '참석 응답과 방명록도 함께 사라지고 되돌릴 수 없어요. 경조사비 기록은 그대로 남아요.',
      done: '일정을 삭제했어요',
      label_funeral: '부고 삭제',
      title_funeral: '부고를 삭제하시겠습니까?',
      message_funeral:
        '조문 응답과 조의 글도 함께 삭제되며 되돌릴 수 없습니다. 조의금 기록은 그대로 남습니다.',
      done_funeral: '부고를 삭제했습니다',
    },
  },
  reach: {
    title_other: '회원 {{count, number}}명에게 공유 완료',
    saved: '저장 완료',
    nextSteps: {
      shared: '다른 분께는 문자나 링크로 알려 주세요.',
      noMembers: '아직 볼 수 있는 회원이 없으니 문자나 링크로 알려 주세요.',
      private: '공개 범위: 나만 보기',
    },
    recipientSummary: '{{totalCount, number}}명 중 {{sharedCount, number}}명 공유',
    dismiss: '안내 닫기',
  },
  shareResults: {
    title: '선택한 사람',
    unknownContact: '연락처에 없는 사람',
    shared: { label: '공유됨', description: '앱에서 볼 수 있어요' },
    blocked: { label: '차단함', description: '내가 차단한 사람이에요' },
    not_member: { label: '비회원', description: '문자나 링크로 알려 주세요' },
  },
  unavailable: {
    title: '더 이상 볼 수 없는 일정이에요',
    message: '일정이 삭제됐거나 공개 범위가 바뀌었어요.',
    openHome: '다가오는 일정 보기',
  },
};
