import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScreenHeader } from '@/components/common/screen-header';
import { ScreenIntro } from '@/components/common/screen-intro';
import { ScrollScreen } from '@/components/common/scroll-screen';
import { GiftDateRow } from '@/components/modules/gift-form/gift-date-row';
import { Button } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { PickerRow } from '@/components/ui/picker-row';
import { RowGroup } from '@/components/ui/row-group';
import { SectionTitle } from '@/components/ui/section-title';
import { useDateFormatter, useToday } from '@/hooks/use-date-formatter';
import { useGiftCategoryOptions, useGiftFormatter } from '@/hooks/use-gift-formatter';
import { useGiftEntries } from '@/hooks/use-gifts';
import type { Category } from '@/types/generated';
import type { RootScreenProps } from '@/types/navigation';
import { listDesks } from '@/utils/gifts/reception';
import { joinDetails } from '@/utils/text';

const MAX_RECENT_DESK_COUNT = 5;

export function ReceptionSetupScreen({ navigation }: RootScreenProps<'ReceptionSetup'>) {
  const { t } = useTranslation('gifts');
  const { formatDateWithYear } = useDateFormatter();
  const { formatAmount, formatOccasion } = useGiftFormatter();
  const categoryOptions = useGiftCategoryOptions();
  const entries = useGiftEntries();
  const [date, setDate] = useState(useToday());
  const [category, setCategory] = useState<Category>('wedding');
  const recentDesks = useMemo(() => listDesks(entries, MAX_RECENT_DESK_COUNT), [entries]);

  return (
    <ScrollScreen
      header={<ScreenHeader />}
      footer={
        <Button
          label={t('reception.start')}
          onPress={() => navigation.replace('Reception', { date, category })}
        />
      }
    >
      <ScreenIntro title={t('reception.setupTitle')}>{t('reception.setupMessage')}</ScreenIntro>
      <RowGroup>
        <PickerRow
          icon="heart-outline"
          label={t('fields.category')}
          options={categoryOptions}
          value={category}
          onChange={setCategory}
        />
        <GiftDateRow value={date} onChange={setDate} />
      </RowGroup>
      <View>
        {recentDesks.length > 0 && <SectionTitle>{t('reception.resume')}</SectionTitle>}
        {recentDesks.map(({ key, desk, envelopeCount, totalKRW }) => (
          <ListRow
            key={key}
            title={formatOccasion(desk)}
            subtitle={joinDetails(
              formatDateWithYear(desk.date),
              t('recordCount', { count: envelopeCount }),
              formatAmount(totalKRW),
            )}
            leading={<IconTile icon="mail-open-outline" />}
            hasChevron
            onPress={() => navigation.replace('Reception', desk)}
          />
        ))}
      </View>
    </ScrollScreen>
  );
}
