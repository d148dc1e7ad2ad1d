import {
  type CountryCode,
  findPhoneNumbersInText,
  parsePhoneNumberFromString,
} from 'libphonenumber-js';

export type PhoneRegion = CountryCode;

const INVISIBLE_CHARACTERS = /\p{Cf}/gu;
// A spreadsheet converted the number to a float, which lost its last digits.
const SCIENTIFIC_NOTATION = /^\s*\d(\.\d+)?e\+?\d+\s*$/i;
// Digits that are dialed after the call connects, such as a conference PIN.
const POST_DIAL_DIGITS = /(,,|[,;](?=[\d,;*]*#)|(?<=\d)[pw]+)[\d,;*#]*/gi;
// A single-line input turns pasted line breaks into spaces, so a space before 01x separates too.
const NUMBER_SEPARATORS = /[,;|~\n\t]|(?<=\d{4}) +(?=01\d \d{3,4} \d{4})/;
// Carrier service codes, such as *23# (hide the caller ID) and *281 (second line).
const SERVICE_CODE = /^[*#]\d{2,3}(#|(?=[\s(+0-]))/;
// Without its area code, 2345-6789 would be parsed as the Seoul number 02-345-6789.
const KOREAN_SUBSCRIBER_NUMBER = /^[2-9](\D?\d){0,7}$/;

/** Returns the region of numbers without a country code: that of the user's number, else KR. */
export function getDefaultRegion(ownPhoneE164?: string | null): PhoneRegion {
  return parsePhoneNumberFromString(ownPhoneE164 ?? '')?.country ?? 'KR';
}

/** Returns the distinct E.164 numbers in `text`, which is a contact's field or pasted text. */
export function normalizePhoneNumbers(text: string, region: PhoneRegion): string[] {
  const phoneNumbers = text
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(POST_DIAL_DIGITS, '')
    .split(NUMBER_SEPARATORS)
    .flatMap((part) => parsePart(part.trim().replace(SERVICE_CODE, ''), region));
  return [...new Set(phoneNumbers)];
}

/** Returns the E.164 number, or null unless `text` holds exactly one number. */
export function normalizePhoneNumber(text: string, region: PhoneRegion): string | null {
  const [phoneE164, ...otherNumbers] = normalizePhoneNumbers(text, region);
  return phoneE164 && otherNumbers.length === 0 ? phoneE164 : null;
}

/** Whether `phoneE164` is a Korean number without a mobile prefix, which receives no SMS. */
export function isKoreanLandline(phoneE164: string): boolean {
  return /^\+82(?!1[016-9]\d{7})/.test(phoneE164);
}

/** Formats a number of `region` nationally and any other internationally. */
export function formatPhoneNumber(phoneE164: string, region: PhoneRegion = 'KR'): string {
  const phoneNumber = parsePhoneNumberFromString(phoneE164);
  if (!phoneNumber) return phoneE164;
  return phoneNumber.format(phoneNumber.country === region ? 'NATIONAL' : 'INTERNATIONAL');
}

function parsePart(part: string, region: PhoneRegion): string[] {
  if (SCIENTIFIC_NOTATION.test(part)) return [];
  if (region === 'KR' && KOREAN_SUBSCRIBER_NUMBER.test(part)) return [];
  // 0082 is the generic prefix 00 and a country code, although 008 is also a Korean carrier's.
  const candidates = part.startsWith('00') ? [`+${part.slice(2)}`, part] : [part];
  for (const candidate of candidates) {
    const phoneNumber = parsePhoneNumberFromString(candidate, region);
    if (phoneNumber?.isValid()) return [phoneNumber.number];
  }
  return findPhoneNumbersInText(part, region).map((match) => match.number.number);
}
