import { createI18n } from './create-i18n';

describe('the honorific format', () => {
  it.each([
    ['이서연', '이서연 님이 초대했어요'],
    ['김 부장님', '김 부장님이 초대했어요'],
  ])('ends %s with exactly one 님', (name, expected) => {
    expect(createI18n('ko').t('notifications:fromHost.invitation', { name })).toBe(expected);
  });
});
