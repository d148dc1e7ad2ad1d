import type { safety as english } from '@/locales/en/safety';
import type { Translation } from '@/locales/translation';

export const safety: Translation<typeof english> = {
  block: {
    action: '{{name, honorific}} 차단',
    title: '{{name, honorific}}을 차단할까요?',
    message:
      '서로의 일정과 초대장, 방명록 글이 보이지 않아요. 상대방에게는 알리지 않고, 설정에서 언제든 해제할 수 있어요.',
    confirm: '차단하기',
    done: '{{name, honorific}}을 차단했어요',
  },
  unblock: {
    action: '차단 해제',
    label: '{{name, honorific}} 차단 해제',
    title: '{{name, honorific}}의 차단을 해제할까요?',
    message: '서로의 일정과 초대장, 방명록 글이 다시 보여요.',
    done: '{{name, honorific}}의 차단을 해제했어요',
  },
  blockedPeople: {
    title: '차단한 사람',
    since: '{{date}} 차단',
    emptyTitle: '차단한 사람이 없어요',
    emptyMessage: '일정이나 초대장, 방명록 글의 메뉴에서\n차단할 수 있어요.',
  },
  report: {
    eventAction: '일정 신고',
    entryAction: '방명록 글 신고',
    title: '어떤 문제가 있나요?',
    message:
      '신고 내용은 기별 운영자만 확인해요. {{name, honorific}}에게는 신고한 사람을 알리지 않아요.',
    reasons: {
      fraud: '사기 또는 사칭',
      spam: '스팸 또는 광고',
      abuse: '괴롭힘 또는 혐오 표현',
      other: '기타',
    },
    reasonRequired: '신고 사유를 선택해 주세요.',
    fraudAdvice: '이미 돈을 보냈다면 지금 바로 은행과 경찰(112)에 연락해 주세요.',
    details: '자세한 내용(선택)',
    alsoBlock: '{{name, honorific}} 차단하기',
    submit: '신고하기',
    sent: '신고가 접수됐어요. 알려 주셔서 고마워요.',
  },
};
