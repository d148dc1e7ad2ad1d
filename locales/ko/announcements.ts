import type { announcements as english } from '@/locales/en/announcements';
import type { Translation } from '@/locales/translation';

export const announcements: Translation<typeof english> = {
  title: '공지 보내기',
  title_funeral: '안내 말씀 보내기',
  thanksTitle: '감사 인사 보내기',
  audienceTitle: '받는 분',
  audiences: { everyone: '전체', going: '참석', no_reply: '미응답' },
  messageLabel: '메시지',
  placeholder: '주차 안내, 준비물, 바뀐 내용 등',
  placeholder_funeral: '조문 시간, 주차 안내 등',
  linkHint: '링크는 문자에 포함되지 않아요.',
  linkHint_funeral: '링크는 문자에 포함되지 않습니다.',
  required: '메시지를 입력해 주세요.',
  thanksDraft: '함께해 주셔서 고맙습니다. 덕분에 뜻깊은 시간이었어요.',
  thanksDraft_wedding:
    '바쁘신 중에도 결혼을 축하해 주셔서 진심으로 감사드립니다. 보내 주신 마음 오래 간직하겠습니다.',
  thanksDraft_funeral:
    '바쁘신 중에도 따뜻한 위로를 보내 주셔서 깊이 감사드립니다. 덕분에 장례를 무사히 마쳤습니다.',
  send: '보내기',
  sendTo_other: '{{count, number}}명에게 보내기',
  sent_other: '{{count, number}}명에게 보냈어요',
  historyTitle: '보낸 메시지',
  showOlder: '이전 메시지 보기',
  preview: {
    loadError: '누구에게 전해지는지 확인하지 못했어요.',
    noGuests: '알림을 받을 분이 없어요.',
    overLimit:
      '오늘 문자 한도를 {{excessCount, number}}건 넘어요. 받는 분을 줄이거나 내일 보내 주세요.',
    members_other: '앱 알림 {{count, number}}명',
    fallback_other: '받지 못한 분께는 문자로 보내요(최대 {{count, number}}건).',
    texts_other: '문자 {{count, number}}건',
    delayed: '하루 문자 한도 때문에 {{delayedCount, number}}건은 나중에 보내요.',
    delayedUntil: '하루 문자 한도 때문에 {{delayedCount, number}}건은 {{time}} 이후에 보내요.',
    unreachable_other: '연락이 닿지 않는 분 {{count, number}}명',
    tellThem: '직접 알려 주세요.',
    tellNames: '직접 알려 주세요: {{names}}',
    moreNames: '{{names}} 외 {{otherCount, number}}명',
  },
};
