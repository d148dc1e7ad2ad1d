import { useTranslation } from 'react-i18next';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';

interface SpinnerProps {
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function Spinner({ color = 'primary', style }: SpinnerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={t('loading')} color={colors[color]} style={style} />;
}
