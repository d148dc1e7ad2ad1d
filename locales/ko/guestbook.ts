import type { guestbook as english } from '@/locales/en/guestbook';
import type { Translation } from '@/locales/translation';

export const guestbook: Translation<typeof english> = {
  title: '방명록',
  title_funeral: '조의 글',
  prompt: '첫 인사를 남겨 보세요.',
  prompt_funeral: '유가족께 위로의 말씀을 전하실 수 있습니다.',
  quote: '“{{message}}” – {{name}}',
  empty: '아직 남겨진 글이 없어요',
  empty_funeral: '아직 조의 글이 없습니다',
  sign: '방명록 남기기',
  sign_funeral: '조의 글 남기기',
  fileName: '방명록.csv',
  entryMenu: '{{name, honorific}}의 글 더 보기',
  form: {
    name: '이름',
    nameRequired: '이름을 입력해 주세요.',
    message: '내용',
    messageRequired: '내용을 입력해 주세요.',
    audience: '일정을 볼 수 있는 모든 분께 보여요.',
    audience_funeral: '부고를 볼 수 있는 모든 분께 보입니다.',
    submit: '남기기',
  },
  suggestions: {
    title: '자주 쓰는 인사말',
    first: '기대돼요! 그날 뵐게요.',
    second: '자리 마련해 주셔서 고마워요.',
    first_birthday: '진심으로 축하드려요!',
    second_birthday: '늘 건강하고 행복하시길 바라요.',
    first_wedding: '두 분의 결혼을 진심으로 축하해요.',
    second_wedding: '서로 아끼며 오래오래 행복하세요.',
    first_funeral: '삼가 고인의 명복을 빕니다.',
    second_funeral: '깊은 위로의 말씀을 전합니다.',
  },
  delete: {
    title: '이 글을 삭제할까요?',
    message: '{{name, honorific}}의 글을 삭제하면 누구도 다시 볼 수 없어요.',
    confirm: '글 삭제',
  },
};
