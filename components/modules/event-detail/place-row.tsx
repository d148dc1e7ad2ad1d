import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ui/action-sheet';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { useCopyText } from '@/hooks/use-copy-text';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useOpenUrl } from '@/hooks/use-open-url';
import type { Event } from '@/types/generated';
import { buildMapSearchUrl, mapApps } from '@/utils/map-links';

export function PlaceRow({ event: { place, funeral } }: { event: Event }) {
  const { t, i18n } = useTranslation('eventDetail', { keyPrefix: 'place' });
  const sheet = useDisclosure();
  const copyText = useCopyText();
  const openUrl = useOpenUrl();

  if (!place) return null;
  const mapActions = mapApps.map<SheetAction>((mapApp) => ({
    icon: mapApp === 'tmap' ? 'car-outline' : 'map-outline',
    label: t(`mapApps.${mapApp}`),
    onPress: () => openUrl(buildMapSearchUrl(mapApp, place)),
  }));

  return (
    <>
      <ListRow
        leading={<IconTile icon="location-outline" />}
        // The facts of a funeral name the place already.
        title={funeral ? i18n.t('occasions:funeral.directions') : place}
        subtitle={t('openInMaps')}
        hasChevron
        onPress={sheet.open}
      />
      <ActionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={place}
        actions={[
          ...mapActions,
          { icon: 'copy-outline', label: t('copy'), onPress: () => copyText(place) },
        ]}
      />
    </>
  );
}
