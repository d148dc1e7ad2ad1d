import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { HStack } from '@/components/ui/stack';
import { ToolbarButton } from '@/components/ui/toolbar-button';

export function LedgerActions({ onAdd }: { onAdd: () => void }) {
  const { t } = useTranslation('gifts');
  const navigation = useNavigation();

  return (
    <HStack gap="sm" wrap>
      <ToolbarButton variant="primary" icon="add" label={t('ledger.add')} onPress={onAdd} />
      <ToolbarButton
        icon="mail-open-outline"
        label={t('ledger.desk')}
        onPress={() => navigation.navigate('ReceptionSetup')}
      />
      <ToolbarButton
        icon="document-outline"
        label={t('ledger.import')}
        onPress={() => navigation.navigate('GiftImport')}
      />
    </HStack>
  );
}
