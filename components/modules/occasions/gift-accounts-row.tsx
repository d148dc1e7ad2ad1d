import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/common/form';
import type { EventFormValues } from '@/schema/event-form-values';
import {
  createGiftAccountSchema,
  occasionLimits,
  selectDefaultSide,
  toGiftAccount,
} from '@/schema/occasion';
import type { GiftAccount } from '@/types/generated';

import { EntryListRow } from './entry-list-row';
import { SideChips, SuggestionChips } from './form-chips';

export function GiftAccountsRow() {
  const { t, i18n } = useTranslation('occasions');
  const { category, giftAccounts } = useFormikContext<EventFormValues>().values;
  const side = selectDefaultSide(category, giftAccounts);

  return (
    <EntryListRow<GiftAccount, GiftAccount>
      name="giftAccounts"
      icon="mail-outline"
      label={t(category === 'funeral' ? 'accounts.funeralLabel' : 'accounts.label')}
      sheetTitle={t('accounts.sheetTitle')}
      maxCount={occasionLimits.giftAccountCount}
      validationSchema={createGiftAccountSchema(i18n)}
      describeEntry={(account) => ({
        title: account.holderName,
        subtitle: `${account.bankName} ${account.accountNumber}`,
      })}
      toValues={(account) => account ?? { holderName: '', bankName: '', accountNumber: '', side }}
      toEntry={toGiftAccount}
    >
      {category === 'wedding' && <SideChips />}
      <FormTextField name="holderName" label={t('accounts.holderName')} returnKeyType="next" />
      <FormTextField name="bankName" label={t('accounts.bankName')} returnKeyType="next" />
      <SuggestionChips
        name="bankName"
        suggestions={Object.values(t('banks', { returnObjects: true }))}
      />
      <FormTextField
        name="accountNumber"
        label={t('accounts.accountNumber')}
        hint={t('accounts.accountNumberHint')}
        inputMode="numeric"
      />
    </EntryListRow>
  );
}
