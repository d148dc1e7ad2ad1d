import { formatAmountInput, formatKoreanAmount, parseAmountInput } from './amount';

it.each([
  [500, '500원'],
  [5_000, '5천 원'],
  [55_000, '5만 5천 원'],
  [100_000, '10만 원'],
  [12_345_678, '1,234만 5,678원'],
  [100_000_000, '1억 원'],
])('reads %i back as %s', (amountKRW, expected) => {
  expect(formatKoreanAmount(amountKRW)).toBe(expected);
});

it.each(['100000', '100,000원', '₩ 100,000', '１０００００'])('parses %s as 100,000', (text) => {
  expect(parseAmountInput(text)).toBe(100_000);
});

it('leaves a fraction as typed instead of joining its digits', () => {
  expect(formatAmountInput('1000.5')).toBe('1000.5');
});

it('keeps the zeros when the first digit is deleted', () => {
  expect(formatAmountInput('00,000')).toBe('00,000');
});
