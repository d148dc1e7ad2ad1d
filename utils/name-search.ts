import {
  canBeChoseong,
  combineCharacter,
  disassemble,
  disassembleCompleteCharacter,
} from 'es-hangul';

// Some keyboards combine two consecutive initial consonants, as in ㄳ for ㄱㅅ.
const COMPOUND_CONSONANTS = /[ㄳㄵㄶㄺ-ㅀㅄ]/g;

/** Matches a part of a name or its Korean initial consonants. Null for a blank `query`. */
export function createNamePattern(query: string): RegExp | null {
  const characters = [
    ...query.normalize('NFC').replace(/\s/g, '').replace(COMPOUND_CONSONANTS, disassemble),
  ];
  const lastCharacter = characters.pop();
  if (!lastCharacter) return null;

  return new RegExp(
    [...characters.map(createCharacterPattern), createComposingPattern(lastCharacter)].join('\\s*'),
    'i',
  );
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
