import type { settings as english } from '@/locales/en/settings';
import type { Translation } from '@/locales/translation';

export const settings: Translation<typeof english> = {
  sections: { events: '일정', account: '계정', display: '화면', privacy: '개인정보와 안전' },
  profile: {
    verified: '인증 완료',
    unverified: '미인증',
    unverifiedMessage:
      '번호를 인증하면 일정을 공유하고, 초대장을 보내고, 참석 여부를 알릴 수 있어요.',
    verify: '번호 인증하기',
    changeNumber: '휴대폰 번호 변경',
    editName: '이름 변경',
    numberMoved:
      '{{date}}에 다른 계정이 내 번호를 인증했어요. 일정과 경조사비 기록은 그대로 있지만, 다시 인증해야 공유하고 초대할 수 있어요.',
  },
  defaultReminder: '기본 미리 알림',
  contacts: {
    sync: '연락처 동기화',
    summary: '{{contactCount, number}}개 · {{time}}',
    noAccess: '접근 허용하기',
    done: '연락처를 동기화했어요',
  },
  preferences: {
    language: '언어',
    appearance: '화면 모드',
    system: '시스템 설정',
    light: '라이트 모드',
    dark: '다크 모드',
  },
  password: {
    title: '비밀번호 변경',
    message: '비밀번호를 바꾸면 다른 기기에서는 로그아웃돼요.',
    current: '현재 비밀번호',
    recoveryCodeWarning: '지금 쓰는 복구 코드는 쓸 수 없게 돼요. 변경한 뒤 새로 만들어 주세요.',
    submit: '변경하기',
    done: '비밀번호를 변경했어요',
  },
  recoveryCode: {
    title: '복구 코드',
    exists: '발급됨',
    missing: '없음',
    message:
      '비밀번호를 잊고 문자도 받을 수 없을 때 이 코드로 계정을 되찾을 수 있어요. 코드를 만들려면 비밀번호를 입력해 주세요.',
    replacementWarning: '새 코드를 만들면 이전 코드는 쓸 수 없어요.',
    create: '코드 만들기',
    resultTitle: '코드를 보관해 주세요',
    resultMessage:
      '이 화면을 벗어나면 다시 볼 수 없어요. 비밀번호 관리 앱이나 종이에 적어 두세요. 코드는 한 번만 쓸 수 있어요.',
    secrecyWarning:
      '이 코드가 있으면 누구나 내 계정에 로그인할 수 있어요. 기별은 전화나 문자로 코드를 묻지 않아요.',
    saved: '보관했어요',
  },
  exportData: '내 데이터 내려받기',
  signOut: {
    action: '로그아웃',
    title: '로그아웃할까요?',
    message: '{{username}} 아이디로 다시 로그인할 때까지 이 휴대폰에서 알림을 받을 수 없어요.',
    unsyncedGifts_other:
      '경조사비 변경 {{count, number}}건이 아직 동기화되지 않았어요. 이 휴대폰에 보관했다가 다시 로그인하면 동기화해요.',
    noRecovery: '인증된 번호나 복구 코드가 없으면 비밀번호를 잊었을 때 재설정할 수 없어요.',
  },
  deletion: {
    action: '회원 탈퇴',
    title: '정말 탈퇴할까요?',
    message: '아래 정보가 바로 삭제되고, 되돌릴 수 없어요.',
    effects: {
      events: {
        title: '내 일정과 사진',
        message: '다가오는 일정의 손님께 취소 소식이 전달되고, 보낸 링크는 열리지 않아요.',
      },
      gifts: { title: '내 경조사비 장부', message: '다른 사람이 적은 기록은 남아요.' },
      profile: {
        title: '내 프로필',
        message: '번호, 동기화한 연락처, 참석 응답, 방명록 글이 삭제돼요.',
      },
    },
    submit: '탈퇴하기',
    done: '탈퇴가 완료됐어요',
  },
  version: '기별 버전 {{version}}',
};
