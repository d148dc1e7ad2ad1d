import { useTranslation } from 'react-i18next';

import { useTitleVariant } from '@/components/common/use-title-variant';
import { Banner } from '@/components/ui/banner';
import { Icon } from '@/components/ui/icon';
import { Pill } from '@/components/ui/pill';
import { HStack, VStack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useEventTimeFormatter } from '@/hooks/use-date-formatter';
import { useHostName } from '@/hooks/use-host-name';
import type { Event } from '@/types/generated';
import { hasCountdown } from '@/utils/event-time-formatter';
import { joinDetails } from '@/utils/text';
import { formatVisibility } from '@/utils/visibility';

export function EventHeading({ event }: { event: Event }) {
  const { t, i18n } = useTranslation(['eventDetail', 'common']);
  const { formatCountdown } = useEventTimeFormatter();
  const hostName = useHostName(event);
  const titleVariant = useTitleVariant(event.title);
  const wording = event.category === 'funeral' ? 'funeral' : 'standard';
  const { verified } = event.host;
  const hostLine = event.isHost
    ? t(`${wording}.hostedByYou`)
    : joinDetails(t(`${wording}.hostedBy`, { hostName }), t(verified ? 'verified' : 'notVerified'));

  return (
    <VStack gap="sm">
      <HStack gap="sm" wrap>
        <Pill tone="primary" label={t(`common:categories.${event.category}`)} />
        {hasCountdown(event) && <Pill label={formatCountdown(event)} />}
        {event.isHost && <Pill label={formatVisibility(i18n, event)} />}
      </HStack>
      <Text role="heading" variant={titleVariant}>
        {event.title}
      </Text>
      <HStack gap="xs">
        <Icon
          name={verified ? 'shield-checkmark' : 'person-circle-outline'}
          size={16}
          color={verified ? 'success' : 'textMuted'}
        />
        <Text variant="small" color="textMuted" style={{ flex: 1 }}>
          {hostLine}
        </Text>
      </HStack>
      {event.status === 'cancelled' && (
        <Banner tone="danger" icon="close-circle-outline" message={t(`${wording}.cancelled`)} />
      )}
    </VStack>
  );
}
