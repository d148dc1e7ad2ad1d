import { View, type ViewProps } from 'react-native';

import { radius, shadows, spacing } from '@/config/theme';
import { createStyles } from '@/hooks/use-theme';

interface CardProps extends ViewProps {
  variant?: 'outlined' | 'filled';
}

export function Card({ variant = 'outlined', style, ...viewProps }: CardProps) {
  const styles = useStyles();
  return <View style={[styles.card, styles[variant], style]} {...viewProps} />;
}

const useStyles = createStyles((colors) => ({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radius.card },
  outlined: {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  filled: { backgroundColor: colors.surface },
}));
