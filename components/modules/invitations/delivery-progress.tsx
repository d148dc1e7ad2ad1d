import { useTranslation } from 'react-i18next';

import { SegmentedBar } from '@/components/ui/progress-bar';
import { HStack, VStack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { spacing } from '@/config/theme';
import { GROUP_BY_STATUS, type InviteeGroup } from '@/utils/invitation-status';
import { joinDetails } from '@/utils/text';

import type { InviteeResult } from './use-invitee-results';

export function DeliveryProgress({ results }: { results: InviteeResult[] }) {
  const { t } = useTranslation('invitations', { keyPrefix: 'results' });
  const countGroup = (group: InviteeGroup) =>
    results.filter(({ status }) => GROUP_BY_STATUS[status] === group).length;
  const progressText = t('progress', { sentCount: countGroup('sent'), totalCount: results.length });
  const remainderText = joinDetails(
    ...(['waiting', 'failed', 'unsent'] as const).map((group) => {
      const count = countGroup(group);
      return count > 0 && t(`counts.${group}`, { count });
    }),
  );

  return (
    <VStack gap="sm">
      <HStack justify="space-between" wrap style={{ columnGap: spacing.sm }}>
        <Text variant="strong" aria-live="polite">
          {progressText}
        </Text>
        <Text variant="small" color="textMuted">
          {remainderText}
        </Text>
      </HStack>
      <SegmentedBar
        accessibilityLabel={joinDetails(progressText, remainderText)}
        segments={[
          { value: countGroup('sent'), color: 'success' },
          { value: countGroup('waiting'), color: 'chartAmber' },
          { value: countGroup('failed'), color: 'danger' },
          { value: countGroup('unsent'), color: 'border' },
        ]}
      />
    </VStack>
  );
}
