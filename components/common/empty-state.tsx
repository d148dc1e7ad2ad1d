import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { FadeInView } from '@/components/ui/fade-in-view';
import { Icon, type IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import type { LabeledAction } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useHasRoomForDecoration } from '@/components/ui/use-has-room-for-decoration';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { useIsShortWindow } from '@/components/ui/use-is-short-window';
import { radius, shadows, spacing } from '@/config/theme';
import { createStyles } from '@/hooks/use-theme';

interface EmptyStateProps extends PropsWithChildren {
  /** A `CoverFan` or an `IconIllustration`. */
  illustration: ReactNode;
  title: string;
  message?: string;
  action?: LabeledAction;
}

/** Explains why there is nothing to show. `children` are secondary actions. */
export function EmptyState({ illustration, title, message, action, children }: EmptyStateProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isShortWindow = useIsShortWindow();

  return (
    <FadeInView style={[styles.container, isShortWindow && styles.shortContainer]}>
      <View style={isShortWindow ? styles.shortIllustration : styles.illustration}>
        {illustration}
      </View>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      {!!message && (
        <Text color="textMuted" align="center" style={!isLargeText && styles.message}>
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </FadeInView>
  );
}

export function IconIllustration({ icon }: { icon: IconName }) {
  const styles = useStyles();

  if (!useHasRoomForDecoration()) return <IconTile icon={icon} size={64} />;
  return (
    <View style={styles.orbit}>
      <View style={styles.halo}>
        <View style={styles.tile}>
          <Icon name={icon} size={34} color="primary" />
        </View>
      </View>
      <View style={[styles.dot, styles.topDot]} />
      <View style={[styles.dot, styles.leftDot]} />
      <View style={[styles.dot, styles.bottomDot]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xxl,
  },
  shortContainer: { paddingVertical: spacing.sm },
  shortIllustration: { marginBottom: spacing.sm },
  illustration: { marginBottom: spacing.xl },
  message: { maxWidth: 300 },
  action: { minWidth: 220, marginTop: spacing.md },
  orbit: {
    padding: 18,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.chartNeutral,
    borderRadius: radius.pill,
  },
  halo: { padding: 26, borderRadius: radius.pill, backgroundColor: colors.primaryTint },
  tile: {
    width: 70,
    height: 70,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 22,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
    transform: [{ rotate: '-6deg' }],
  },
  dot: { position: 'absolute', aspectRatio: 1, borderRadius: radius.pill },
  topDot: { top: 12, right: 16, width: 20, backgroundColor: colors.accent5 },
  leftDot: { top: 92, left: -5, width: 14, backgroundColor: colors.accent2 },
  bottomDot: { bottom: 4, right: 38, width: 10, backgroundColor: colors.accent1 },
}));
