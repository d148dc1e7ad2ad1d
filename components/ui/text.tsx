import { Children, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { fontFamilies, type FontWeight } from '@/config/fonts';
import { type ColorName, MAX_SCALED_FONT_SIZE, type TextVariant, typography } from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';
import { splitHangulRuns } from '@/utils/hangul-runs';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  weight = typography[variant].weight,
  align,
  'aria-live': liveMode,
  style,
  children,
  ...textProps
}: TextProps) {
  const { colors } = useTheme();
  const { fontSize } = typography[variant];
  // Fitting does not scale a line height, so a frame that is rounded below it gives a 4 pt font.
  const lineHeight = textProps.adjustsFontSizeToFit ? undefined : typography[variant].lineHeight;
  const fontFamily = fontFamilies.latin[weight];

  return (
    <NativeText
      // Unlike `View`, the native `Text` ignores `aria-live`.
      accessibilityLiveRegion={liveMode === 'off' ? 'none' : liveMode}
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={MAX_SCALED_FONT_SIZE / fontSize}
      style={[{ fontFamily, fontSize, lineHeight, color: colors[color], textAlign: align }, style]}
      {...textProps}
    >
      {Children.map(children, (child) =>
        typeof child === 'string' ? applyHangulFont(child, weight) : child,
      )}
    </NativeText>
  );
}

/** Quicksand has no Hangul and React Native has no fallback list, so each run names its font. */
function applyHangulFont(text: string, weight: FontWeight): ReactNode {
  return splitHangulRuns(text).map((run, index) =>
    index % 2 === 0 ? (
      run
    ) : (
      <NativeText key={index} style={{ fontFamily: fontFamilies.hangul[weight] }}>
        {run}
      </NativeText>
    ),
  );
}
