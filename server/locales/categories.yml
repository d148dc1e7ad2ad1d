_version: 2
category:
  meetup: { ko: 모임, en: Meetup }
  appointment: { ko: 약속, en: Appointment }
  school: { ko: 학교·기관, en: School }
  birthday: { ko: 생일, en: Birthday }
  wedding: { ko: 결혼, en: Wedding }
  funeral: { ko: 장례, en: Funeral }
  other: { ko: 기타, en: Other }
