_version: 2
guest_export:
  name: { ko: 이름, en: Name }
  message: { ko: 내용, en: Message }
  written_at: { ko: 작성 일시, en: Written at }
  phone_number: { ko: 휴대폰 번호, en: Phone number }
  unverified_phone_number: { ko: 휴대폰 번호(미인증), en: Phone number (not verified) }
  status: { ko: 참석 여부, en: Reply }
  status_yes: { ko: 참석, en: 'Yes' }
  status_maybe: { ko: 미정, en: Maybe }
  status_no: { ko: 불참, en: 'No' }
  no_reply: { ko: 미응답, en: No reply }
  additional_guests: { ko: 동반 인원, en: Accompanying guests }
  headcount: { ko: 참석 인원, en: Headcount }
  source: { ko: 응답 경로, en: Replied through }
  source_app: { ko: 앱, en: App }
  source_web: { ko: 웹, en: Web }
  source_web_guest: { ko: 웹(번호 미인증), en: Web (number not verified) }
  source_host: { ko: 직접 기록, en: Recorded by the host }
  replied_at: { ko: 응답 일시, en: Replied at }
  side: { ko: 하객 구분, en: Side }
  groom_side: { ko: 신랑측, en: Groom's side }
  bride_side: { ko: 신부측, en: Bride's side }
  meal: { ko: 식사, en: Meal }
  meal_yes: { ko: 식사함, en: 'Yes' }
  meal_no: { ko: 식사 안 함, en: 'No' }
  views: { ko: 조회 수, en: Views }
