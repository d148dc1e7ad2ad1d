import { useTranslation } from 'react-i18next';

import { PasswordField } from '@/components/common/credential-fields';
import { Form, SubmitButton } from '@/components/common/form';
import { ScreenHeader } from '@/components/common/screen-header';
import { ScreenIntro } from '@/components/common/screen-intro';
import { ScrollScreen } from '@/components/common/scroll-screen';
import { DataExportRow } from '@/components/modules/settings/data-export-row';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { useDeleteAccountMutation } from '@/hooks/use-account';
import { useToast } from '@/hooks/use-toast';
import { createPasswordConfirmationSchema } from '@/schema/password';
import type { PasswordConfirmation } from '@/types/generated';

const EFFECTS = [
  { key: 'events', icon: 'calendar-outline' },
  { key: 'gifts', icon: 'wallet-outline' },
  { key: 'profile', icon: 'person-outline' },
] as const;

export function DeleteAccountScreen() {
  const { t, i18n } = useTranslation('settings');
  const { showToast } = useToast();
  const deleteAccount = useDeleteAccountMutation();

  async function submitDeletion(values: PasswordConfirmation) {
    await deleteAccount.mutateAsync(values);
    showToast(t('deletion.done'));
  }

  return (
    <Form
      initialValues={{ password: '' }}
      validationSchema={createPasswordConfirmationSchema(i18n)}
      onSubmit={submitDeletion}
    >
      <ScrollScreen
        header={<ScreenHeader />}
        footer={<SubmitButton variant="danger" label={t('deletion.submit')} />}
      >
        <ScreenIntro title={t('deletion.title')}>{t('deletion.message')}</ScreenIntro>
        <Card>
          {EFFECTS.map(({ key, icon }) => (
            <ListRow
              key={key}
              isCompact
              leading={<IconTile icon={icon} tone="danger" />}
              title={t(`deletion.effects.${key}.title`)}
              subtitle={t(`deletion.effects.${key}.message`)}
            />
          ))}
        </Card>
        <RowGroup>
          <DataExportRow />
        </RowGroup>
        <PasswordField returnKeyType="done" />
      </ScrollScreen>
    </Form>
  );
}
