import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { SectionTitle } from '@/components/ui/section-title';
import { VStack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { spacing, typography } from '@/config/theme';
import type { InvitationDraft } from '@/types/generated';

export function SmsPreview({ draft }: { draft: InvitationDraft }) {
  const { t } = useTranslation('invitations', { keyPrefix: 'send' });

  return (
    <VStack gap="sm">
      <SectionTitle>{t('smsSender')}</SectionTitle>
      <Card variant="filled" style={styles.bubble}>
        <Text>{draft.smsText}</Text>
        <Text aria-label={t('personalLink')} style={styles.link}>
          {`${draft.linkPrefix}…`}
        </Text>
      </Card>
    </VStack>
  );
}

const styles = StyleSheet.create({
  bubble: {
    gap: typography.body.lineHeight,
    marginRight: spacing.xxl,
    borderBottomLeftRadius: spacing.xs,
  },
  link: { textDecorationLine: 'underline' },
});
