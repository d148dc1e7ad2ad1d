import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { HStack } from '@/components/ui/stack';

export function LedgerActions({ onAdd }: { onAdd: () => void }) {
  const { t } = useTranslation('gifts');
  const navigation = useNavigation();

  return (
    <HStack gap="sm" wrap>
      <Button
        size="medium"
        icon="add"
        label={t('ledger.add')}
        onPress={onAdd}
        style={styles.button}
      />
      <Button
        size="medium"
        variant="secondary"
        icon="mail-open-outline"
        label={t('ledger.desk')}
        onPress={() => navigation.navigate('ReceptionSetup')}
        style={styles.button}
      />
      <Button
        size="medium"
        variant="secondary"
        icon="document-outline"
        label={t('ledger.import')}
        onPress={() => navigation.navigate('GiftImport')}
        style={styles.button}
      />
    </HStack>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
