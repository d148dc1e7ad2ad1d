import { type ColorName, funeralThemes, themes } from './theme';

const MIN_CONTRAST_RATIO = 4.5;

const textColorPairs: [foreground: ColorName, background: ColorName][] = [
  ['text', 'background'],
  ['textMuted', 'background'],
  ['textMuted', 'surface'],
  ['textMuted', 'primaryTint'],
  ['onPrimary', 'primary'],
  ['background', 'danger'],
  ['onImage', 'dangerButton'],
  ['textMuted', 'chip'],
  ['danger', 'surface'],
  ['primary', 'primaryTint'],
  ['success', 'successTint'],
  ['warning', 'warningTint'],
  ['danger', 'dangerTint'],
];

/** The relative luminance that WCAG defines. */
function computeLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function computeContrastRatio(firstColor: string, secondColor: string): number {
  const ratio = (computeLuminance(firstColor) + 0.05) / (computeLuminance(secondColor) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

describe('themes', () => {
  it.each([
    ['light', themes.light],
    ['dark', themes.dark],
    ['light funeral', funeralThemes.light],
    ['dark funeral', funeralThemes.dark],
  ])('gives text a contrast of at least 4.5 in the %s theme', (_name, { colors }) => {
    const failingPairs = textColorPairs.filter(
      ([foreground, background]) =>
        computeContrastRatio(colors[foreground], colors[background]) < MIN_CONTRAST_RATIO,
    );

    expect(failingPairs).toEqual([]);
  });
});
