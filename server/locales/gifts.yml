_version: 2
gifts:
  title: { ko: '%{year}년 경조사비 내역', en: 'Gift summary for %{year}' }
  business_title:
    ko: '%{year}년 업무 관련 경조사비 내역'
    en: 'Business gift summary for %{year}'
  subtotal: { ko: 소계, en: Subtotal }
  total: { ko: 합계, en: Total }
  business_mark: { ko: 예, en: 'Yes' }
  direction:
    received: { ko: 받음, en: Received }
    given: { ko: 보냄, en: Given }
  method:
    cash: { ko: 현금, en: Cash }
    transfer: { ko: 계좌이체, en: Transfer }
    other: { ko: 기타, en: Other }
  column:
    date: { ko: 날짜, en: Date }
    direction: { ko: 구분, en: Direction }
    name: { ko: 이름, en: Name }
    affiliation: { ko: 소속, en: Affiliation }
    amount: { ko: 금액(원), en: Amount (KRW) }
    category: { ko: 경조사, en: Category }
    event_title: { ko: 행사명, en: Event }
    method: { ko: 방법, en: Method }
    business_expense: { ko: 업무 관련, en: Business expense }
    envelope_number: { ko: 봉투 번호, en: Envelope }
    meal_tickets: { ko: 식권, en: Meal tickets }
    note: { ko: 메모, en: Note }
