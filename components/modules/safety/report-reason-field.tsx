import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { FieldError } from '@/components/ui/field-error';
import type { IconName } from '@/components/ui/icon';
import { RadioOption } from '@/components/ui/radio-option';
import { VStack } from '@/components/ui/stack';
import { useFormField } from '@/hooks/use-form-field';
import type { ReportReason } from '@/types/generated';

const OPTIONS: { reason: ReportReason; icon: IconName }[] = [
  { reason: 'fraud', icon: 'warning-outline' },
  { reason: 'spam', icon: 'megaphone-outline' },
  { reason: 'abuse', icon: 'sad-outline' },
  { reason: 'other', icon: 'ellipsis-horizontal-circle-outline' },
];

export function ReportReasonField() {
  const { t } = useTranslation('safety');
  const { value, error, setValue } = useFormField<ReportReason | null>('reason');

  return (
    <VStack gap="sm">
      {OPTIONS.map(({ reason, icon }) => (
        <RadioOption
          key={reason}
          icon={icon}
          label={t(`report.reasons.${reason}`)}
          isSelected={reason === value}
          onPress={() => setValue(reason)}
        />
      ))}
      {!!error && <FieldError message={error} />}
      {value === 'fraud' && <Banner icon="call-outline" message={t('report.fraudAdvice')} />}
    </VStack>
  );
}
