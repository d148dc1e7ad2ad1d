import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Section } from '@/components/ui/section';
import { useRequireVerification } from '@/hooks/use-verification';
import type { Event } from '@/types/generated';

import { FamilyCard } from './family-card';
import { GiftAccountsCard } from './gift-accounts-card';
import { PhotoGrid } from './photo-grid';

/** The photos, the family and the gift accounts on Event detail. */
export function OccasionSections({ event }: { event: Event }) {
  const { t } = useTranslation('occasions');
  const navigation = useNavigation();
  const requireVerification = useRequireVerification();
  const { category, photos, familyMembers, giftAccounts } = event;

  return (
    <>
      {photos.length > 0 && (
        <Section title={t('photos.label')}>
          <PhotoGrid
            urls={photos.map((photo) => photo.thumbnailUrl)}
            columnCount={3}
            onPress={(initialIndex) => navigation.navigate('PhotoViewer', { photos, initialIndex })}
          />
        </Section>
      )}
      {familyMembers.length > 0 && (
        <Section title={t(category === 'funeral' ? 'family.mournersLabel' : 'family.label')}>
          <FamilyCard members={familyMembers} />
        </Section>
      )}
      {giftAccounts.length > 0 && <GiftAccountsCard event={event} />}
      {event.hasHiddenDetails && (
        <Banner
          tone="primary"
          icon="lock-closed-outline"
          message={t('hiddenDetails.message')}
          action={{ label: t('hiddenDetails.action'), onPress: requireVerification }}
        />
      )}
    </>
  );
}
