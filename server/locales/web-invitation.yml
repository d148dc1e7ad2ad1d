# The sections of the web invitation. An x-wedding or x-funeral locale overrides a text there.
_version: 2
web:
  cancelled:
    ko: 취소된 일정이에요.
    ko-x-funeral: 취소된 부고입니다.
    en: This event has been cancelled.
    en-x-funeral: This notice has been withdrawn.
  sender:
    verified:
      ko: 끝자리 %{value} 번호로 인증한 분이 보냈어요
      ko-x-funeral: 끝자리 %{value} 번호로 인증한 분이 보냈습니다
      en: From a verified number ending in %{value}
    verified_details:
      ko: 보낸 분은 ‘%{value}’ 님이에요. 기별은 휴대폰 번호만 확인하고 이름은 확인하지 않아요. 알고 계신 번호와 끝자리가 같은지 살펴봐 주세요.
      ko-x-funeral: 보낸 분은 ‘%{value}’ 님입니다. 기별은 휴대폰 번호만 확인하며 이름은 확인하지 않습니다. 알고 계신 번호와 끝자리가 같은지 확인해 주십시오.
      en: The sender goes by “%{value}”. Gibyeol verifies the phone number, not the name. Check that these digits match the number you know.
    unverified:
      ko: 보낸 분의 번호가 지금은 인증되어 있지 않아요
      ko-x-funeral: 보낸 분의 번호가 지금은 인증되어 있지 않습니다
      en: The sender’s number is no longer verified
    unverified_details:
      ko: 송금하시기 전에 ‘%{value}’ 님께 직접 확인해 주세요.
      ko-x-funeral: 송금하시기 전에 ‘%{value}’ 님께 직접 확인해 주십시오.
      en: Check with “%{value}” directly before you send any money.
    host: { ko: '%{value} 님의 초대', en: 'Hosted by %{value}' }
  countdown:
    days:
      ko: '%{value}일 남았어요'
      ko-x-wedding: 결혼식까지 %{value}일 남았어요
      en: In %{value} days
      en-x-wedding: '%{value} days until the wedding'
    tomorrow: { ko: 내일이에요, ko-x-wedding: 내일 결혼해요, en: Tomorrow }
    today: { ko: 오늘이에요, ko-x-wedding: 오늘 결혼해요, en: Today }
    ended: { ko: 지난 일정이에요, en: This event has ended }
  meeting:
    join: { ko: 화상 모임 참여, en: Join meeting }
    host: { ko: '연결 주소: %{value}', en: 'Opens %{value}' }
  greeting:
    title:
      {
        ko: 초대합니다,
        ko-x-funeral: 삼가 알려 드립니다,
        en: You’re invited,
        en-x-funeral: From the family,
      }
    signature: { ko: '%{value} 드림', ko-x-funeral: '%{value} 올림', en: 'From %{value}' }
  family:
    separator: { ko: ' · ', en: ' & ' }
    possessive: { ko: '%{value}의', en: '%{value}’s' }
    son: { ko: 아들, en: son }
    daughter: { ko: 딸, en: daughter }
    contact: { ko: 연락하기, ko-x-funeral: 상주께 연락하기, en: Contact the family }
    call: { ko: '%{value} 님께 전화', en: 'Call %{value}' }
    text: { ko: '%{value} 님께 문자', en: 'Text %{value}' }
  funeral:
    deceased: { ko: 고인, en: Deceased }
    deceased_name: { ko: '故 %{value}', en: '%{value}' }
    family: { ko: 상주, en: Family }
    room: { ko: 빈소, en: Funeral hall }
    departure: { ko: 발인, en: Departure }
    burial_site: { ko: 장지, en: Burial site }
    undecided: { ko: 미정, en: To be announced }
    condolences: { ko: 조의 글 남기기, en: Condolences }
  schedule:
    title: { ko: 예식 안내, en: Save the date }
    add: { ko: 캘린더에 추가, en: Add to calendar }
    update: { ko: 캘린더에 취소 반영, en: Update your calendar }
    month_format: { ko: '%-m월', en: '%B' }
    weekdays: { ko: 일월화수목금토, en: SMTWTFS }
  gallery:
    title: { ko: 사진첩, ko-x-funeral: 추모 사진, en: Photos }
    photo: { ko: '사진 %{value}', en: 'Photo %{value}' }
    previous: { ko: 이전 사진, en: Previous photo }
    next: { ko: 다음 사진, en: Next photo }
    close: { ko: 닫기, en: Close }
  directions:
    title: { ko: 오시는 길, en: Directions }
    naver: { ko: 네이버 지도, en: Naver Map }
    kakao: { ko: 카카오맵, en: KakaoMap }
    google: { ko: 구글 지도, en: Google Maps }
  copy:
    label: { ko: 복사, en: Copy }
    done: { ko: 복사됨, en: Copied }
  accounts:
    title: { ko: 마음 전하실 곳, en: Send a gift, en-x-funeral: Send support }
    lead:
      ko: 멀리서도 마음을 전하고 싶은 분들을 위해 안내해 드려요.
      ko-x-funeral: 조문이 어려우신 분들을 위해 조의금 계좌를 안내해 드립니다.
      en: For those who would like to send their wishes from afar.
      en-x-funeral: For those who would like to send condolence money.
    show: { ko: 계좌번호 보기, en: Show bank accounts }
    note:
      ko: 송금하시기 전에 예금주를 꼭 확인해 주세요.
      ko-x-funeral: 송금하시기 전에 예금주를 꼭 확인해 주십시오.
      en: Check the account holder’s name before you transfer.
  rsvp:
    title:
      { ko: 참석 여부, ko-x-funeral: 조문 여부, en: Will you join us?, en-x-funeral: Your visit }
    open: { ko: 참석 여부 전달, en: RSVP }
    submit: { ko: 참석 여부 전달, ko-x-funeral: 조문 여부 전달, en: Send reply }
    update: { ko: 응답 바꾸기, en: Update reply }
    saved_yes:
      ko: ‘참석’으로 전달했어요. 고마워요!
      ko-x-funeral: ‘조문’으로 전달했습니다. 감사합니다.
      en: You replied Yes. Thank you!
      en-x-funeral: You replied Yes. Thank you.
    saved_maybe:
      ko: ‘미정’으로 전달했어요. 정해지면 여기서 바꿔 주세요.
      ko-x-funeral: ‘미정’으로 전달했습니다. 정해지면 여기서 바꿔 주십시오.
      en: You replied Maybe. Update it here once you know.
    saved_no:
      ko: ‘불참’으로 전달했어요. 알려 주셔서 고마워요.
      ko-x-funeral: ‘어려움’으로 전달했습니다. 알려 주셔서 감사합니다.
      en: You replied No. Thank you for letting us know.
    note:
      ko: 성함과 번호는 초대한 분에게만 전달돼요.
      ko-x-funeral: 성함과 번호는 부고를 보낸 분에게만 전달됩니다.
      en: Only the host sees your name and number.
    web_guest_note:
      ko: 응답은 이 브라우저에서만 바꿀 수 있어요.
      ko-x-funeral: 응답은 이 브라우저에서만 바꿀 수 있습니다.
      en: You can change this reply only in this browser.
  guestbook:
    title: { ko: 방명록, ko-x-funeral: 조의 글, en: Guestbook, en-x-funeral: Condolences }
    empty:
      ko: 아직 남겨진 글이 없어요. 첫 인사를 남겨 주세요.
      ko-x-funeral: 유가족께 위로의 마음을 전해 주십시오.
      en: No messages yet. Be the first to leave one.
      en-x-funeral: Leave a few words of comfort for the family.
    all: { ko: 전체 보기, en: See all messages }
    older: { ko: 이전 글 더 보기, en: Older messages }
    submit:
      {
        ko: 방명록 남기기,
        ko-x-funeral: 조의 글 남기기,
        en: Sign the guestbook,
        en-x-funeral: Send condolences,
      }
    note:
      ko: 성함과 글은 다른 손님에게도 보이고, 번호는 초대한 분에게만 전달돼요.
      ko-x-funeral: 성함과 글은 다른 조문객에게도 보이며, 번호는 부고를 보낸 분에게만 전달됩니다.
      en: Other guests see your name and message. Only the host sees your number.
    delete: { ko: 내 글 삭제, en: Delete my message }
    delete_question:
      {
        ko: 삭제하면 되돌릴 수 없어요.,
        ko-x-funeral: 삭제하면 되돌릴 수 없습니다.,
        en: This can’t be undone.,
      }
    delete_confirm: { ko: 삭제, en: Delete }
