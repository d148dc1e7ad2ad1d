import { type FormikHelpers, useFormikContext } from 'formik';
import { type Ref, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Form, SubmitButton, UnsavedChangesGuard } from '@/components/common/form';
import { CounterpartFields } from '@/components/modules/gift-form/counterpart-fields';
import { MealTicketStepper } from '@/components/modules/gift-form/detail-fields';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { ChoiceChips } from '@/components/ui/chip';
import { Pill } from '@/components/ui/pill';
import { HStack, VStack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import type { TextInputHandle } from '@/components/ui/text-input';
import { useFormField } from '@/hooks/use-form-field';
import { useGiftFormatter } from '@/hooks/use-gift-formatter';
import { useGiftsState } from '@/hooks/use-gifts';
import { useIsOnline } from '@/hooks/use-network';
import { useServices } from '@/providers/services-provider';
import {
  createGiftSchema,
  type GiftFormValues,
  toGiftContent,
  toGiftFormValues,
} from '@/schema/gift-form';
import type { ReceptionDesk } from '@/types/gifts';
import {
  formatAmountInput,
  formatKoreanAmount,
  formatShortAmount,
  groupDigits,
  parseAmountInput,
} from '@/utils/gifts/amount';
import { type Envelope, findEnvelopeByName, suggestAmounts } from '@/utils/gifts/reception';
import { playSuccessHaptic } from '@/utils/haptics';
import { joinDetails } from '@/utils/text';

import { useConfirmAmount } from './use-confirm-amount';

interface EnvelopeFormProps {
  desk: ReceptionDesk;
  /** Highest number first. */
  envelopes: Envelope[];
}

/** The return key moves from the name to the amount, saves, and moves to the next name. */
export function EnvelopeForm({ desk, envelopes }: EnvelopeFormProps) {
  const { t, i18n } = useTranslation('gifts');
  const { gifts } = useServices();
  const confirmAmount = useConfirmAmount();
  const isOnline = useIsOnline();
  const hasSyncFailed = useGiftsState((state) => state.syncError !== null);
  const nameRef = useRef<TextInputHandle>(null);
  const amountRef = useRef<TextInputHandle>(null);
  const envelopeNumber = (envelopes[0]?.envelopeNumber ?? 0) + 1;

  async function saveEnvelope(values: GiftFormValues, form: FormikHelpers<GiftFormValues>) {
    const content = toGiftContent(values, 'received');
    const amountKRW = await confirmAmount(content.amountKRW);
    if (amountKRW === null) return;
    await gifts.addGifts([{ ...content, amountKRW, envelopeNumber }]);
    playSuccessHaptic();
    nameRef.current?.focus();
    form.resetForm();
  }

  return (
    <Form
      initialValues={toGiftFormValues(desk)}
      validationSchema={createGiftSchema(i18n)}
      onSubmit={saveEnvelope}
    >
      <UnsavedChangesGuard />
      <Card>
        <HStack justify="space-between" wrap>
          <Text role="heading" variant="heading" aria-live="polite">
            {t('reception.envelopeTitle', { envelopeNumber })}
          </Text>
          {(!isOnline || hasSyncFailed) && (
            <Pill tone="warning" label={t('reception.savedOnDevice')} />
          )}
        </HStack>
        <CounterpartFields nameRef={nameRef} onNext={() => amountRef.current?.focus()} />
        <RepeatedNameBanner envelopes={envelopes} />
        <EnvelopeAmountField inputRef={amountRef} />
        <MealTicketStepper />
        <SubmitButton label={t('reception.saveAndNext')} />
      </Card>
    </Form>
  );
}

function RepeatedNameBanner({ envelopes }: { envelopes: Envelope[] }) {
  const { t } = useTranslation('gifts');
  const { formatAmount } = useGiftFormatter();
  const envelope = findEnvelopeByName(envelopes, useFormField<string>('counterpartName').value);
  if (!envelope) return null;

  const details = joinDetails(envelope.affiliation, formatAmount(envelope.amountKRW));
  return (
    <Banner
      icon="people-outline"
      message={t('reception.repeatedName', { envelopeNumber: envelope.envelopeNumber, details })}
    />
  );
}

function EnvelopeAmountField({ inputRef }: { inputRef: Ref<TextInputHandle> }) {
  const { t, i18n } = useTranslation('gifts');
  const { submitForm } = useFormikContext();
  const { value, error, setValue } = useFormField<string>('amountKRW');
  const amountKRW = parseAmountInput(value) ?? 0;

  return (
    <VStack gap="sm">
      <TextField
        ref={inputRef}
        variant="heading"
        label={t('fields.amountKRW')}
        placeholder={t('fields.amountKRW')}
        isLabelHidden
        value={value}
        error={error}
        onChangeText={(text) => setValue(formatAmountInput(text))}
        keyboardType="number-pad"
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={() => void submitForm()}
        trailing={
          amountKRW > 0 && (
            <Text variant="label" color="textMuted">
              {i18n.language === 'ko' ? formatKoreanAmount(amountKRW) : 'KRW'}
            </Text>
          )
        }
      />
      <HStack justify="space-between" wrap>
        <ChoiceChips
          options={suggestAmounts(amountKRW).map((amount) => ({
            value: amount,
            label: formatShortAmount(amount, i18n.language),
          }))}
          value={amountKRW}
          onChange={(amount) => setValue(groupDigits(amount))}
        />
      </HStack>
    </VStack>
  );
}
