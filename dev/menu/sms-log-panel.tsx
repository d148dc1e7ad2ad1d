import { useQuery } from '@tanstack/react-query';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { formatPhoneNumber } from '@/utils/phone-number';

import type { PanelProps } from './dev-menu';

const MAX_MESSAGE_COUNT = 20;

export function SmsLogPanel({ app }: PanelProps) {
  const { data: messages = [] } = useQuery({
    queryKey: ['dev', 'sms-log'],
    queryFn: async () => (await app.server.listSmsMessages()).slice(-MAX_MESSAGE_COUNT).reverse(),
    refetchInterval: 2000,
    meta: { persist: false },
  });
  const { links } = app.services.gateways;

  if (messages.length === 0) return <Text color="textMuted">No texts have been sent.</Text>;
  return messages.map(({ phoneE164, body }, index) => {
    const url = /https?:\/\/\S+/.exec(body)?.[0];
    return (
      <Card key={index} variant="filled">
        <Text variant="label" color="primary">{`To ${formatPhoneNumber(phoneE164)}`}</Text>
        <Text selectable>{body}</Text>
        {!!url && (
          <Button
            variant="outline"
            size="small"
            label="Open link"
            onPress={() => links.openInAppBrowser(url)}
          />
        )}
      </Card>
    );
  });
}
