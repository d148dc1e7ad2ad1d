import {
  canBeChoseong,
  combineCharacter,
  disassemble,
  disassembleCompleteCharacter,
} from 'es-hangul';

import type { KnownContact } from '@/types/contacts';

const PHONE_NUMBER_QUERY = /^[\d\s()+.-]*\d[\d\s().-]*$/;
// Some keyboards combine two consecutive initial consonants, as in ㄳ for ㄱㅅ.
const COMPOUND_CONSONANTS = /[ㄳㄵㄶㄺ-ㅀㅄ]/g;

/** Matches a part of the name, its Korean initial consonants, or a part of the number. */
export function searchContacts(contacts: KnownContact[], query: string): KnownContact[] {
  const characters = [
    ...query.normalize('NFC').replace(/\s/g, '').replace(COMPOUND_CONSONANTS, disassemble),
  ];
  const lastCharacter = characters.pop();
  if (!lastCharacter) return contacts;

  const namePattern = new RegExp(
    [...characters.map(createCharacterPattern), createComposingPattern(lastCharacter)].join('\\s*'),
    'i',
  );
  const numberPattern = PHONE_NUMBER_QUERY.test(query) ? createNumberPattern(query) : null;
  return contacts.filter(
    ({ name, phoneE164 }) => namePattern.test(name) || numberPattern?.test(phoneE164),
  );
}

/** A leading 0 is either a digit of the number or the trunk prefix, which E.164 omits. */
function createNumberPattern(query: string): RegExp {
  return new RegExp(query.replace(/\D/g, '').replace(/^0/, '(0|^\\+\\d{1,3})'));
}

function createCharacterPattern(character: string): string {
  if (!canBeChoseong(character)) return character.replace(/[$()*+.?[\\\]^{|}]/, '\\$&');
  return `[${character}${combineCharacter(character, 'ㅏ')}-${combineCharacter(character, 'ㅣ', 'ㅎ')}]`;
}

/** The keyboard is still composing the last syllable: 미 can become 민, and 민 can become 미나. */
function createComposingPattern(character: string): string {
  const syllable = disassembleCompleteCharacter(character);
  if (!syllable) return createCharacterPattern(character);

  const { choseong, jungseong, jongseong } = syllable;
  if (!jongseong) return `[${character}-${combineCharacter(choseong, jungseong, 'ㅎ')}]`;
  const shorterSyllable = combineCharacter(choseong, jungseong, jongseong.slice(0, -1));
  return `(${character}|${shorterSyllable}\\s*${createCharacterPattern(jongseong.slice(-1))})`;
}
