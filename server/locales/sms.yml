_version: 2
sms:
  host:
    ko: '%{name}(끝자리 %{digits})'
    en: '%{name} (number ending %{digits})'
  headline:
    invitation:
      ko: '[초대] %{host} 님이 초대했어요.'
      en: '[Invitation] %{host} invited you.'
    change:
      ko: '[일정 변경] %{host} 님이 일정을 이렇게 바꿨어요.'
      en: '[Changed] %{host} changed the time or place.'
    cancellation:
      ko: '[일정 취소] %{host} 님이 일정을 취소했어요.'
      en: '[Cancelled] %{host} cancelled this event.'
    reminder:
      ko: '[일정 알림] %{host} 님이 초대한 일정이 다가와요.'
      en: '[Reminder] The event that %{host} invited you to is coming up.'
    announcement:
      ko: '[안내] %{host} 님이 소식을 전해요.'
      en: '[Update] %{host} sent a message.'
    thank_you:
      ko: '[감사 인사] %{host} 님이 감사 인사를 전해요.'
      en: '[Thank you] %{host} sent a note of thanks.'
  wedding_headline:
    invitation:
      ko: '[청첩장] %{host} 님이 결혼식에 초대합니다.'
      en: '[Invitation] %{host} invited you to a wedding.'
    invitation_with_relation:
      ko: '[청첩장] %{host} 님의 %{relation} 결혼식에 초대합니다.'
      en: '[Invitation] %{host} invited you to the wedding of their %{relation}.'
  funeral_headline:
    invitation:
      ko: '[부고] %{host} 님이 부고를 전합니다.'
      en: '[Funeral notice] %{host} sent a funeral notice.'
    invitation_with_relation:
      ko: '[부고] %{host} 님의 %{relation}께서 별세하셨습니다.'
      en: '[Funeral notice] The %{relation} of %{host} has passed away.'
    obituary:
      ko: '[부고] %{host} 님이 알립니다. %{deceased} 님께서 별세하셨습니다.'
      en: '[Funeral notice] %{host} announces that %{deceased} has passed away.'
    obituary_with_relation:
      ko: '[부고] %{host} 님의 %{relation} %{deceased} 님께서 별세하셨습니다.'
      en: '[Funeral notice] %{deceased}, %{relation} of %{host}, has passed away.'
    change:
      ko: '[부고 정정] %{host} 님이 변경된 장례 일정을 알립니다.'
      en: '[Funeral update] %{host} changed the arrangements.'
    cancellation:
      ko: '[부고 취소] %{host} 님이 앞서 보낸 부고를 취소했습니다.'
      en: '[Notice withdrawn] %{host} withdrew this funeral notice.'
    reminder:
      ko: '[조문 안내] %{host} 님이 전한 장례 일정을 다시 알립니다.'
      en: '[Funeral reminder] These are the arrangements that %{host} sent.'
    announcement:
      ko: '[장례 안내] %{host} 님이 알립니다.'
      en: '[Funeral update] %{host} sent a message.'
    thank_you:
      ko: '[조문 감사] %{host} 님이 감사 인사를 드립니다.'
      en: '[With gratitude] %{host} thanks you for your condolences.'
  fact:
    time: { ko: '일시: %{value}', en: 'When: %{value}' }
    place: { ko: '장소: %{value}', en: 'Where: %{value}' }
    room: { ko: '빈소: %{value}', en: 'Funeral hall: %{value}' }
    departure: { ko: '발인: %{value}', en: 'Departure: %{value}' }
    burial_site: { ko: '장지: %{value}', en: 'Burial site: %{value}' }
    directions: { ko: '오시는 길: %{value}', en: 'Directions: %{value}' }
  online: { ko: 온라인, en: Online }
  undecided: { ko: 미정, en: To be announced }
