import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Sheet, type SheetProps } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useServices } from '@/providers/services-provider';

interface NumberTransferSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  phoneNumber: string;
  onTransfer: () => void;
}

export function NumberTransferSheet({
  phoneNumber,
  onTransfer,
  ...sheetProps
}: NumberTransferSheetProps) {
  const { t } = useTranslation('entry');
  const { session } = useServices();

  return (
    <Sheet title={t('transfer.title')} {...sheetProps}>
      <Text color="textMuted">{t('transfer.message', { phoneNumber })}</Text>
      <Button label={t('transfer.signIn')} onPress={session.signOut} />
      <Button variant="outline" label={t('transfer.move')} onPress={onTransfer} />
    </Sheet>
  );
}
