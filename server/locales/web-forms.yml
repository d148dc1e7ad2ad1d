# The forms of the web invitation. An x-wedding or x-funeral locale overrides a text there.
_version: 2
web:
  field:
    name:
      label: { ko: 성함, en: Name }
    phoneNumber:
      label: { ko: 휴대폰 번호, en: Phone number }
    message:
      label: { ko: 전하실 말씀, ko-x-wedding: 축하의 말씀, en: Message }
    status:
      label:
        {
          ko: 참석하실 수 있나요?,
          ko-x-funeral: 조문하실 예정이십니까?,
          en: Can you make it?,
          en-x-funeral: Will you visit?,
        }
      'yes': { ko: 참석, ko-x-funeral: 조문, en: 'Yes' }
      maybe: { ko: 미정, en: Maybe }
      'no': { ko: 불참, ko-x-funeral: 어려움, en: 'No' }
    side:
      label: { ko: 어느 쪽 하객이신가요?, en: Whose guest are you? }
      groom: { ko: 신랑측, en: Groom’s side }
      bride: { ko: 신부측, en: Bride’s side }
    hasMeal:
      label: { ko: 식사하고 가시나요?, en: Staying for the meal? }
      'true': { ko: 식사해요, en: Meal }
      'false': { ko: 안 해요, en: No meal }
    additionalGuestCount:
      label: { ko: 함께 오시는 분, en: Extra guests }
    scope:
      label:
        {
          ko: 어떤 문자를 받지 않으시겠어요?,
          ko-x-funeral: 어떤 문자를 받지 않으시겠습니까?,
          en: Which texts should stop?,
        }
      host: { ko: 이분이 보내는 문자, en: Texts from this host }
      all: { ko: 기별로 오는 모든 문자, en: Texts from every host }
      none: { ko: 없음 (계속 받기), en: 'None, keep texting me' }
    reason:
      label: { ko: 신고 사유, en: What is wrong? }
      fraud: { ko: 사기 또는 사칭, en: Scam or impersonation }
      spam: { ko: 스팸 또는 광고, en: Spam or advertising }
      abuse: { ko: 괴롭힘 또는 혐오 표현, en: Harassment or hate }
      other: { ko: 기타, en: Something else }
    details:
      label: { ko: 자세한 내용(선택), en: Details (optional) }
    decrease: { ko: 한 명 줄이기, en: One guest fewer }
    increase: { ko: 한 명 늘리기, en: One guest more }
    web_guest_notice:
      ko: 링크를 전달받으셨다면 이대로 보내셔도 돼요. 초대한 분께는 ‘번호 미인증’으로 보이고, 이 브라우저에서만 고칠 수 있어요.
      ko-x-funeral: 링크를 전달받으셨다면 이대로 보내셔도 됩니다. 보낸 분께는 ‘번호 미인증’으로 보이며, 이 브라우저에서만 고칠 수 있습니다.
      en: If this link was forwarded to you, go ahead. The host will see “number not verified”, and you can make changes only in this browser.
    submit_confirmed: { ko: 이 번호로 보내기, en: Send with this number }
  invalid:
    name: { ko: 성함을 입력해 주세요., ko-x-funeral: 성함을 입력해 주십시오., en: Enter your name. }
    message:
      {
        ko: 전하실 말씀을 입력해 주세요.,
        ko-x-funeral: 전하실 말씀을 입력해 주십시오.,
        en: Write a message.,
      }
    choice: { ko: 하나를 선택해 주세요., ko-x-funeral: 하나를 선택해 주십시오., en: Choose one. }
    too_long:
      ko: '%{value}자 이내로 줄여 주세요.'
      ko-x-funeral: '%{value}자 이내로 줄여 주십시오.'
      en: Shorten this to %{value} characters or fewer.
    character:
      ko: 쓸 수 없는 글자가 있어요. 다시 입력해 주세요.
      ko-x-funeral: 쓸 수 없는 글자가 있습니다. 다시 입력해 주십시오.
      en: This has a character that can’t be saved. Type it again.
    count:
      ko: 0명부터 %{value}명까지 입력할 수 있어요.
      ko-x-funeral: 0명부터 %{value}명까지 입력할 수 있습니다.
      en: Enter a number from 0 to %{value}.
    phone_number:
      ko: 휴대폰 번호를 끝까지 입력해 주세요. 해외 번호는 +와 국가 번호로 시작해요.
      ko-x-funeral: 휴대폰 번호를 끝까지 입력해 주십시오. 해외 번호는 +와 국가 번호로 시작합니다.
      en: Enter your full phone number. Outside Korea, start with + and the country code.
    phone_number_unconfirmed:
      ko: 초대받은 번호와 달라서 아직 보내지 않았어요. 잘못 누르지 않았는지 확인해 주세요.
      ko-x-funeral: 부고를 받은 번호와 달라 아직 보내지 않았습니다. 잘못 누르지 않았는지 확인해 주십시오.
      en: Not sent yet. This isn’t the number that was invited, so check it for a typo.
    phone_number_mismatch:
      ko: 문자를 받으신 번호를 입력해 주세요.
      ko-x-funeral: 문자를 받으신 번호를 입력해 주십시오.
      en: Enter the number that received the text.
    guest_limit:
      ko: 링크로 받을 수 있는 인원이 다 찼어요. 초대한 분께 직접 알려 주세요.
      ko-x-funeral: 링크로 받을 수 있는 인원이 다 찼습니다. 상주에게 직접 알려 주십시오.
      en: This link has reached its limit of guests. Please contact the host directly.
    event_cancelled:
      ko: 일정이 취소되어 응답을 받지 않아요.
      ko-x-funeral: 부고가 취소되어 응답을 받지 않습니다.
      en: Replies are closed because this was cancelled.
  opt_out:
    lead:
      ko: '%{value} 님이 기별로 보낸 문자예요. 수신을 거부하면 초대, 변경 안내, 미리 알림 문자가 오지 않아요.'
      ko-x-funeral: '%{value} 님이 기별로 보낸 문자입니다. 수신을 거부하면 초대, 변경 안내, 미리 알림 문자가 오지 않습니다.'
      en: '%{value} texted you through Gibyeol. Stopping texts ends invitations, updates and reminders.'
    submit: { ko: 저장, en: Save }
    note:
      ko: 문자를 받은 번호에만 적용돼요. 직접 요청하신 인증번호는 계속 받을 수 있어요.
      ko-x-funeral: 문자를 받은 번호에만 적용됩니다. 직접 요청하신 인증번호는 계속 받을 수 있습니다.
      en: This applies to the number that got the text. Verification codes that you request still arrive.
    saved:
      host:
        ko: 이분이 보내는 문자를 받지 않아요.
        ko-x-funeral: 이분이 보내는 문자를 받지 않습니다.
        en: Texts from this host are stopped.
      all:
        ko: 기별로 오는 모든 문자를 받지 않아요.
        ko-x-funeral: 기별로 오는 모든 문자를 받지 않습니다.
        en: Texts from every host are stopped.
      none:
        ko: 지금은 문자를 받고 있어요.
        ko-x-funeral: 지금은 문자를 받고 있습니다.
        en: You are receiving texts.
  report:
    lead:
      ko: 신고는 기별 운영자가 확인하고, 보낸 분에게는 알리지 않아요.
      ko-x-funeral: 신고는 기별 운영자가 확인하며, 보낸 분에게는 알리지 않습니다.
      en: Your report goes to Gibyeol. The sender isn’t told.
    submit: { ko: 신고하기, en: Send report }
    note:
      ko: 사기가 의심되는데 이미 송금하셨다면 바로 은행과 경찰(112)에 연락해 주세요.
      ko-x-funeral: 사기가 의심되는데 이미 송금하셨다면 바로 은행과 경찰(112)에 연락해 주십시오.
      en: If you suspect a scam and have sent money, call your bank and the police (112 in Korea) now.
  confirmation:
    saved:
      title: { ko: 잘 전달했어요, ko-x-funeral: 전달했습니다, en: Saved }
      body:
        ko: 이 브라우저가 쿠키를 저장하지 않으면 보내신 내용을 다시 보여 드릴 수 없어요. 다시 보내지 않으셔도 돼요.
        ko-x-funeral: 이 브라우저가 쿠키를 저장하지 않으면 보내신 내용을 다시 보여 드릴 수 없습니다. 다시 보내지 않으셔도 됩니다.
        en: If this browser blocks cookies, the page can’t show it back to you. There is no need to send it again.
    reported:
      title: { ko: 신고를 접수했어요, ko-x-funeral: 신고를 접수했습니다, en: Report received }
      body:
        ko: 알려 주셔서 고마워요. 의심스러운 계좌로는 송금하지 마세요.
        ko-x-funeral: 알려 주셔서 감사합니다. 의심스러운 계좌로는 송금하지 마십시오.
        en: Thank you for telling us. Don’t send money to an account you aren’t sure about.
    back:
      {
        ko: 초대장으로 돌아가기,
        ko-x-funeral: 부고로 돌아가기,
        en: Back to the invitation,
        en-x-funeral: Back to the notice,
      }
