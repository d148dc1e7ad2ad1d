import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutRectangle, View } from 'react-native';

import { CoverFan } from '@/components/common/cover-fan';
import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { FadeInView } from '@/components/ui/fade-in-view';
import { ListRow } from '@/components/ui/list-row';
import { Pill } from '@/components/ui/pill';
import { radius, spacing } from '@/config/theme';
import { createStyles } from '@/hooks/use-theme';

const MIN_HEIGHT_FOR_INVITATION = 240;

/** Fills the height that the text and buttons of the Welcome screen leave. */
export function WelcomeIllustration() {
  const { t } = useTranslation(['entry', 'common']);
  const styles = useStyles();
  const [frame, setFrame] = useState<LayoutRectangle | null>(null);

  return (
    <View aria-hidden style={styles.frame} onLayout={(event) => setFrame(event.nativeEvent.layout)}>
      {frame && (
        <FadeInView style={styles.content}>
          <CoverFan
            categories={['meetup', 'wedding', 'birthday']}
            cardWidth={Math.min(frame.width * 0.46, frame.height * 0.6)}
          />
          {frame.height >= MIN_HEIGHT_FOR_INVITATION && (
            <Card style={styles.invitation}>
              <ListRow
                isCompact
                numberOfLines={1}
                leading={<Avatar name={t('welcome.sampleHost')} />}
                title={t('welcome.sampleTitle')}
                subtitle={t('welcome.sampleTime')}
                trailing={<Pill tone="success" label={t('common:eventStatus.yes')} />}
              />
            </Card>
          )}
        </FadeInView>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    flexGrow: 8,
    minHeight: 130,
    maxHeight: 420,
    overflow: 'hidden',
    borderRadius: radius.cover,
    backgroundColor: colors.primaryTint,
  },
  content: { position: 'absolute', inset: 0, justifyContent: 'center' },
  invitation: {
    position: 'absolute',
    left: spacing.xl,
    right: spacing.xl,
    bottom: spacing.xl,
    padding: spacing.md,
  },
}));
