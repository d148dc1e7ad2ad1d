import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { VStack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useCopyText } from '@/hooks/use-copy-text';
import { useIsCompactWindow } from '@/hooks/use-is-compact-window';

export function RecoveryCodeCard({ recoveryCode }: { recoveryCode: string }) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const codeVariant = useIsCompactWindow() ? 'strong' : 'heading';

  return (
    <Card>
      <VStack gap="lg" align="center">
        <IconTile icon="key-outline" />
        <Text variant={codeVariant} align="center" selectable>
          {recoveryCode}
        </Text>
      </VStack>
      <Button
        variant="outline"
        size="medium"
        icon="copy-outline"
        label={t('actions.copy')}
        onPress={() => copyText(recoveryCode)}
      />
    </Card>
  );
}
