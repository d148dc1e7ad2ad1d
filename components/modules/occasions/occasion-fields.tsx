import { useFormikContext } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupRow, RowGroup } from '@/components/ui/row-group';
import type { EventFormValues } from '@/schema/event-form-values';

import { FamilyRow } from './family-row';
import { GiftAccountsRow } from './gift-accounts-row';
import { PhotosRow } from './photos-row';
import { YearlyRow } from './yearly-row';

/** The rows that only some categories use. A row that holds a value stays in every category. */
export function OccasionFields() {
  const { t } = useTranslation(['occasions', 'common']);
  const { values } = useFormikContext<EventFormValues>();
  const { category, recurrence, familyMembers, giftAccounts, photoUrls } = values;
  const [isExpanded, setIsExpanded] = useState(false);
  const isAnniversary = category === 'birthday' || category === 'other';
  const needsFamilyRows = category === 'wedding' || familyMembers.length + giftAccounts.length > 0;
  const isCollapsed = isAnniversary && !isExpanded && !needsFamilyRows && photoUrls.length === 0;

  return (
    <RowGroup>
      {(isAnniversary || recurrence) && <YearlyRow />}
      {isCollapsed ? (
        <GroupRow
          icon="add-circle-outline"
          label={t('moreDetails')}
          hasChevron
          onPress={() => setIsExpanded(true)}
        />
      ) : (
        <>
          {(isAnniversary || needsFamilyRows) && (
            <>
              <FamilyRow />
              <GiftAccountsRow />
            </>
          )}
          <PhotosRow />
        </>
      )}
    </RowGroup>
  );
}
