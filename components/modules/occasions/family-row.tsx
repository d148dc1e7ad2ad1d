import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/common/form';
import { usePhoneRegion } from '@/hooks/use-contacts';
import { useCurrentUser } from '@/hooks/use-session';
import type { EventFormValues } from '@/schema/event-form-values';
import {
  createFamilyMemberSchema,
  type FamilyMemberValues,
  occasionLimits,
  selectDefaultSide,
  toFamilyMember,
  toFamilyMemberValues,
} from '@/schema/occasion';
import type { Category, FamilyMember, WeddingSide } from '@/types/generated';
import { formatPhoneNumber } from '@/utils/phone-number';
import { joinDetails } from '@/utils/text';

import { EntryListRow } from './entry-list-row';
import { SideChips, SuggestionChips } from './form-chips';

const FUNERAL_RELATIONS = [
  'son',
  'daughter',
  'spouse',
  'daughterInLaw',
  'sonInLaw',
  'grandson',
  'granddaughter',
] as const;

export function FamilyRow() {
  const { t, i18n } = useTranslation('occasions');
  const { category, familyMembers } = useFormikContext<EventFormValues>().values;
  const region = usePhoneRegion();
  const { displayName } = useCurrentUser();
  // The person who writes a funeral notice is usually its first mourner.
  const isFirstMourner = category === 'funeral' && familyMembers.length === 0;
  const newMember = {
    name: isFirstMourner ? displayName : '',
    relation: '',
    side: selectDefaultSide(category, familyMembers),
  };

  return (
    <EntryListRow<FamilyMember, FamilyMemberValues>
      name="familyMembers"
      icon="people-outline"
      label={t(category === 'funeral' ? 'family.mournersLabel' : 'family.label')}
      sheetTitle={t('family.sheetTitle')}
      maxCount={occasionLimits.familyMemberCount}
      validationSchema={createFamilyMemberSchema(i18n, region)}
      describeEntry={({ name, relation, side, phoneE164 }) => ({
        title: name,
        subtitle: joinDetails(
          category === 'wedding' && side && t(`sides.${side}`),
          relation,
          phoneE164 && formatPhoneNumber(phoneE164, region),
        ),
      })}
      toValues={(member) => toFamilyMemberValues(member ?? newMember, region)}
      toEntry={(values) => toFamilyMember(values, region)}
    >
      <FamilyMemberFields category={category} />
    </EntryListRow>
  );
}

function FamilyMemberFields({ category }: { category: Category }) {
  const { t } = useTranslation('occasions');
  const { side } = useFormikContext<FamilyMemberValues>().values;
  const relations = listCommonRelations(category, side);

  return (
    <>
      {category === 'wedding' && <SideChips />}
      <FormTextField name="name" label={t('family.name')} returnKeyType="next" />
      <FormTextField
        name="relation"
        label={t(category === 'funeral' ? 'family.relationToDeceased' : 'family.relation')}
        returnKeyType="next"
      />
      <SuggestionChips
        name="relation"
        suggestions={relations.map((relation) => t(`relations.${relation}`))}
      />
      <FormTextField
        name="phoneNumber"
        label={t('family.phoneNumber')}
        hint={t('family.phoneNumberHint')}
        inputMode="tel"
      />
    </>
  );
}

function listCommonRelations(category: Category, side: WeddingSide | null | undefined) {
  switch (category) {
    case 'wedding':
      return [side ?? 'groom', 'father', 'mother'] as const;
    case 'funeral':
      return FUNERAL_RELATIONS;
    default:
      return ['father', 'mother', 'son', 'daughter', 'spouse'] as const;
  }
}
