import { useTranslation } from 'react-i18next';

import { SectionTitle } from '@/components/ui/section-title';
import { VStack } from '@/components/ui/stack';
import { Stepper } from '@/components/ui/stepper';
import { spacing } from '@/config/theme';
import { useFormField } from '@/hooks/use-form-field';
import { MAX_ADDITIONAL_GUESTS } from '@/schema/rsvp';
import type { Category, WeddingSide } from '@/types/generated';

import { ChoiceButtons } from './choice-buttons';

/** The fields of `RsvpFormValues` besides the status. */
export function RsvpDetailFields({ category }: { category: Category }) {
  const { t } = useTranslation('rsvp');
  const guestCount = useFormField<number>('additionalGuestCount');

  return (
    <VStack gap="lg" style={{ paddingBottom: spacing.sm }}>
      {category === 'wedding' && <WeddingFields />}
      <Stepper
        label={t('additionalGuests')}
        value={guestCount.value}
        valueText={t('guestCount', { guestCount: guestCount.value })}
        max={MAX_ADDITIONAL_GUESTS}
        onChange={guestCount.setValue}
      />
    </VStack>
  );
}

function WeddingFields() {
  const { t } = useTranslation('rsvp');
  const side = useFormField<WeddingSide | null>('side');
  const hasMeal = useFormField<boolean | null>('hasMeal');

  return (
    <>
      <VStack gap="sm">
        <SectionTitle>{t('side.label')}</SectionTitle>
        <ChoiceButtons<WeddingSide>
          options={[
            { value: 'groom', label: t('side.groom') },
            { value: 'bride', label: t('side.bride') },
          ]}
          value={side.value}
          onChange={side.setValue}
        />
      </VStack>
      <VStack gap="sm">
        <SectionTitle>{t('meal.label')}</SectionTitle>
        <ChoiceButtons
          options={[
            { value: true, label: t('meal.yes') },
            { value: false, label: t('meal.no') },
          ]}
          value={hasMeal.value}
          onChange={hasMeal.setValue}
        />
      </VStack>
    </>
  );
}
