import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SubmitButton } from '@/components/common/form';
import { FormSheet } from '@/components/common/form-sheet';
import { Button } from '@/components/ui/button';
import { ChipGroup, ChoiceChips } from '@/components/ui/chip';
import { HStack } from '@/components/ui/stack';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { useToday } from '@/hooks/use-date-formatter';
import { useDeleteGifts } from '@/hooks/use-gifts';
import { useToast } from '@/hooks/use-toast';
import { useServices } from '@/providers/services-provider';
import {
  createGiftSchema,
  type GiftFormValues,
  toGiftContent,
  toGiftFormValues,
} from '@/schema/gift-form';
import type { Gift, GiftContent } from '@/types/gifts';
import { playSuccessHaptic } from '@/utils/haptics';

import { GiftFields } from './gift-fields';

const DIRECTIONS = ['given', 'received'] as const;

interface GiftFormSheetProps {
  initialContent: Partial<GiftContent>;
  /** The record to edit. Without it, the form adds one. */
  original?: Gift;
  onSaved?: (content: GiftContent) => void;
  onClose: () => void;
}

export function GiftFormSheet({ initialContent, original, onSaved, onClose }: GiftFormSheetProps) {
  const { t, i18n } = useTranslation(['gifts', 'common']);
  const navigation = useNavigation();
  const { gifts } = useServices();
  const { showErrorToast, showToast } = useToast();
  const deleteGifts = useDeleteGifts();
  const isLargeText = useIsLargeText();
  const today = useToday();
  const [direction, setDirection] = useState(initialContent.direction ?? 'given');
  const isDirectionEdited = !!original && direction !== original.direction;

  async function saveGift(values: GiftFormValues) {
    const content = toGiftContent(values, direction);
    await (original ? gifts.updateGift(original, content) : gifts.addGifts([content]));
    playSuccessHaptic();
    showToast(t('form.saved'));
    onClose();
    onSaved?.(content);
  }

  function openHistory({ counterpartName, affiliation }: Gift) {
    onClose();
    navigation.navigate('Counterpart', { counterpartName, affiliation });
  }

  const directionChips = (
    <ChoiceChips
      options={DIRECTIONS.map((value) => ({ value, label: t(`directions.${value}`) }))}
      value={direction}
      onChange={setDirection}
    />
  );

  return (
    <FormSheet
      isOpen
      onClose={onClose}
      title={t(original ? 'form.editTitle' : 'form.addTitle')}
      titleAccessory={isLargeText ? undefined : directionChips}
      hasUnsavedChanges={isDirectionEdited}
      initialValues={toGiftFormValues({ date: today, ...initialContent })}
      validationSchema={createGiftSchema(i18n)}
      onSubmit={saveGift}
    >
      {({ dirty }) => (
        <>
          {isLargeText && <ChipGroup>{directionChips}</ChipGroup>}
          <GiftFields direction={direction} editedGiftId={original?.id} />
          <SubmitButton label={t('common:actions.save')} />
          {original && (
            <HStack justify="space-around" wrap>
              <Button
                variant="text"
                size="small"
                icon="time-outline"
                label={t('form.history')}
                isDisabled={dirty || isDirectionEdited}
                onPress={() => openHistory(original)}
              />
              <Button
                variant="dangerText"
                size="small"
                icon="trash-outline"
                label={t('common:actions.delete')}
                onPress={() => deleteGifts([original]).then(onClose, showErrorToast)}
              />
            </HStack>
          )}
        </>
      )}
    </FormSheet>
  );
}
