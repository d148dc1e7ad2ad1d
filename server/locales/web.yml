# Texts of every page. The x-funeral locales override a text on a funeral's pages.
_version: 2
web:
  brand: { ko: 기별, en: Gibyeol }
  footer:
    safety:
      ko: 기별은 앱 설치나 비밀번호를 요구하지 않아요.
      ko-x-funeral: 기별은 앱 설치나 비밀번호를 요구하지 않습니다.
      en: A Gibyeol link never asks you to install an app or enter a password.
    privacy: { ko: 개인정보 처리방침, en: Privacy }
    opt_out: { ko: 문자 수신 거부, en: Stop texts }
    report: { ko: 신고하기, en: Report }
  error:
    not_found_title: { ko: 더 이상 볼 수 없는 일정이에요, en: This event is no longer available }
    not_found_body:
      ko: 일정이 삭제됐거나 링크가 바뀌었을 수 있어요. 주소가 잘리지 않았는지 확인하고, 보낸 분께 새 링크를 요청해 주세요.
      en: It may have been deleted, or its link may have changed. Check that you opened the whole link, or ask the sender for a new one.
    rate_limited_title: { ko: 잠시만 기다려 주세요, en: Please wait a moment }
    rate_limited_body:
      ko: 짧은 시간에 요청이 너무 많았어요. %{value}분 뒤에 다시 시도해 주세요.
      en: There were too many requests in a short time. Try again in %{value} min.
    unavailable_title: { ko: 잠시 연결이 원활하지 않아요, en: We’re having trouble right now }
    unavailable_body:
      ko: 기별 서버의 문제예요. 조금 뒤에 다시 시도해 주세요.
      en: The problem is on our side. Please try again in a moment.
    rejected_title: { ko: 요청을 처리하지 못했어요, en: That didn’t go through }
    rejected_body:
      ko: 이전 화면으로 돌아가 입력하신 내용을 확인하고 다시 시도해 주세요.
      en: Go back, check what you entered, and try again.
    resubmit:
      ko: 이 화면을 새로 고치면 입력하신 내용을 다시 보내요.
      en: Reloading this page sends what you typed again.
    retry: { ko: 다시 시도, en: Try again }
