import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { HStack, VStack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import type { Category, RsvpCounts } from '@/types/generated';

import { DonutChart } from './donut-chart';
import { useRsvpStatusOptions } from './use-rsvp-labels';

/** The text must fit inside the ring, which does not scale. */
const MAX_CENTER_FONT_SCALE = 1.2;

const statusColors = { yes: 'success', maybe: 'chartAmber', no: 'chartNeutral' } as const;

export function RepliesCard({ category, counts }: { category: Category; counts: RsvpCounts }) {
  const { t } = useTranslation('insights');
  const segments = useRsvpStatusOptions(category).map(({ value: status, label }) => ({
    label,
    value: counts[status],
    color: statusColors[status],
  }));
  const replyCount = counts.yes + counts.maybe + counts.no;

  return (
    <Card>
      <HStack gap="xl">
        <DonutChart segments={segments}>
          <Text variant="title" maxFontSizeMultiplier={MAX_CENTER_FONT_SCALE}>
            {replyCount}
          </Text>
          <Text variant="small" color="textMuted" maxFontSizeMultiplier={MAX_CENTER_FONT_SCALE}>
            {t('replies', { count: replyCount })}
          </Text>
        </DonutChart>
        <VStack gap="md" flex={1}>
          {segments.map(({ label, value, color }) => (
            <HStack key={label} gap="sm" accessible aria-label={`${label}: ${value}`}>
              <Icon name="ellipse" size={11} color={color} />
              <Text style={styles.label}>{label}</Text>
              <Text variant="strong">{value}</Text>
            </HStack>
          ))}
        </VStack>
      </HStack>
    </Card>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
});
