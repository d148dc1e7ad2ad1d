_version: 2
verification:
  code_sms:
    ko: '[기별] 인증번호 [%{code}] 다른 사람에게 알려 주지 마세요.'
    en: "[Gibyeol] Your verification code is %{code}. Don't share it with anyone."
  password_reset_sms:
    ko: '[기별] 비밀번호 재설정 인증번호 [%{code}] 다른 사람에게 알려 주지 마세요.'
    en: "[Gibyeol] Your password reset code is %{code}. Don't share it with anyone."
  no_account_sms:
    ko: '[기별] 이 번호로 인증된 계정이 없어요. 복구 코드로 비밀번호를 재설정하거나 새 계정을 만들어 주세요.'
    en: '[Gibyeol] No account is verified with this number. Use your recovery code or create an account.'
