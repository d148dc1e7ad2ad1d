import { useTranslation } from 'react-i18next';

import { ReminderOffsetsRow } from '@/components/common/reminder-offsets-row';
import { useUpdateUserMutation } from '@/hooks/use-account';
import { useCurrentUser } from '@/hooks/use-session';
import { useToast } from '@/hooks/use-toast';

export function DefaultReminderRow() {
  const { t } = useTranslation('settings');
  const { showErrorToast } = useToast();
  const user = useCurrentUser();
  const { isPending, mutateAsync: updateUser, variables } = useUpdateUserMutation();
  const pendingOffsetsMin = isPending ? variables.defaultReminderOffsetsMin : null;

  return (
    <ReminderOffsetsRow
      label={t('defaultReminder')}
      hasChevron
      offsetsMin={pendingOffsetsMin ?? user.defaultReminderOffsetsMin}
      onChange={(defaultReminderOffsetsMin) =>
        void updateUser({ defaultReminderOffsetsMin }).catch(showErrorToast)
      }
    />
  );
}
