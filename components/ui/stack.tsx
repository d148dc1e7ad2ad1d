import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing, type SpacingName } from '@/config/theme';

interface StackProps extends ViewProps {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  flex?: number;
  wrap?: boolean;
}

export function VStack({ gap, align, justify, flex, wrap, style, ...viewProps }: StackProps) {
  const layoutStyle: ViewStyle = {
    gap: gap && spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flex,
    flexWrap: wrap ? 'wrap' : undefined,
  };
  return <View style={[layoutStyle, style]} {...viewProps} />;
}

export function HStack({ align = 'center', style, ...stackProps }: StackProps) {
  return <VStack align={align} style={[{ flexDirection: 'row' }, style]} {...stackProps} />;
}
