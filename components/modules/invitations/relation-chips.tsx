import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, ChipRow, ChoiceChips } from '@/components/ui/chip';
import { SectionTitle } from '@/components/ui/section-title';
import { useUpdateCardMutation } from '@/hooks/use-invitations';
import { useToast } from '@/hooks/use-toast';
import { hasSenderRelation } from '@/schema/invitation-card';
import type { Event, InvitationCard } from '@/types/generated';

interface RelationChipsProps {
  event: Event;
  card: InvitationCard;
  onEnterOther: () => void;
}

/** Sets the family relation that the SMS names. Pressing the selected one clears it. */
export function RelationChips({ event, card, onEnterOther }: RelationChipsProps) {
  const { t } = useTranslation('invitations', { keyPrefix: 'relations' });
  const { showErrorToast } = useToast();
  const updateCard = useUpdateCardMutation(event.id);
  const { category } = event;
  const savedRelation = card.senderRelation;

  if (!hasSenderRelation(category)) return null;
  const relations = t(`${category}.options`).split(',');
  if (savedRelation && !relations.includes(savedRelation)) relations.unshift(savedRelation);

  function toggleRelation(relation: string) {
    const senderRelation = relation === savedRelation ? null : relation;
    updateCard.mutate({ ...card, senderRelation }, { onError: showErrorToast });
  }

  return (
    <View>
      <SectionTitle>{t(`${category}.question`)}</SectionTitle>
      <ChipRow>
        <ChoiceChips
          options={relations.map((relation) => ({ value: relation, label: relation }))}
          value={savedRelation}
          onChange={toggleRelation}
        />
        <Chip label={t('other')} onPress={onEnterOther} />
      </ChipRow>
    </View>
  );
}
