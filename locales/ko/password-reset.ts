import type { passwordReset as english } from '@/locales/en/password-reset';
import type { Translation } from '@/locales/translation';

export const passwordReset: Translation<typeof english> = {
  link: '비밀번호 찾기',
  newPassword: '새 비밀번호',
  submit: '비밀번호 재설정',
  start: {
    title: '비밀번호를 잊으셨나요?',
    message: '아이디와 인증했던 번호를 입력하면 문자로 인증번호를 보내 드려요.',
    alternative: '아이디를 잊으셨거나 문자를 받을 수 없나요?',
  },
  reset: {
    title: '새 비밀번호를 정해 주세요',
    codeRequired: '6자리를 모두 입력해 주세요.',
    wrongCode: '인증번호 또는 아이디({{username}})가 맞지 않아요.',
    done: '비밀번호를 재설정했어요',
  },
  recover: {
    title: '복구 코드로 계정 찾기',
    message: '설정에서 만들어 보관한 코드와 새 비밀번호를 입력해 주세요.',
    code: '복구 코드',
    codeRequired: '복구 코드를 입력해 주세요.',
    done: '{{username}} 아이디로 로그인했어요. 설정에서 복구 코드를 새로 만들어 주세요.',
  },
};
