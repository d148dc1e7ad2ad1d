import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { useNoticePreviewQuery } from '@/hooks/use-announcements';
import { useContactNameResolver } from '@/hooks/use-contacts';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import type { AnnouncementAudience, NoticePreview as Preview } from '@/types/generated';

const TILE_SIZE = 36;
const MAX_NAME_COUNT = 10;

interface NoticePreviewProps {
  eventId: string;
  /** Previews an announcement. Without it: the notice of a cancellation or a deletion. */
  audience?: AnnouncementAudience;
}

/** Shows who is told in the app, how many texts are sent, and who cannot be reached. */
export function NoticePreview({ eventId, audience }: NoticePreviewProps) {
  const { t } = useTranslation(['announcements', 'common']);
  const { data: preview, isError, refetch } = useNoticePreviewQuery(eventId, audience);

  if (isError) {
    const action = { label: t('common:actions.retry'), onPress: () => refetch() };
    return <Banner message={t('preview.loadError')} action={action} />;
  }
  if (!preview) {
    return (
      <SkeletonGroup>
        <Skeleton height={76} />
      </SkeletonGroup>
    );
  }
  if (!hasGuests(preview)) return <Banner tone="neutral" message={t('preview.noGuests')} />;
  // A notice past the SMS limit waits, but an announcement is refused.
  if (audience && preview.delayedTextCount > 0) {
    return <Banner message={t('preview.overLimit', { excessCount: preview.delayedTextCount })} />;
  }
  return <NoticeSummary preview={preview} />;
}

export function hasGuests({ memberCount, textCount, unreachableGuests }: Preview): boolean {
  return memberCount + textCount + unreachableGuests.length > 0;
}

export function NoticeSummary({ preview }: { preview: Preview }) {
  const { memberCount, textCount, unreachableGuests } = preview;

  return (
    <Card>
      {memberCount > 0 && <MembersRow {...preview} />}
      {textCount > 0 && <TextsRow {...preview} />}
      {unreachableGuests.length > 0 && <UnreachableRow {...preview} />}
    </Card>
  );
}

function MembersRow({ memberCount, fallbackTextCount }: Preview) {
  const { t } = useTranslation('announcements');
  return (
    <ListRow
      isCompact
      leading={<IconTile icon="notifications-outline" size={TILE_SIZE} />}
      title={t('preview.members', { count: memberCount })}
      subtitle={fallbackTextCount > 0 ? t('preview.fallback', { count: fallbackTextCount }) : null}
    />
  );
}

function TextsRow({ textCount, delayedTextCount: delayedCount, delayedUntil }: Preview) {
  const { t } = useTranslation('announcements');
  const { formatDateTime } = useDateFormatter();
  const delayText = delayedUntil
    ? t('preview.delayedUntil', { delayedCount, time: formatDateTime(delayedUntil) })
    : t('preview.delayed', { delayedCount });

  return (
    <ListRow
      isCompact
      leading={<IconTile icon="chatbubble-outline" size={TILE_SIZE} />}
      title={t('preview.texts', { count: textCount })}
      subtitle={delayedCount > 0 ? delayText : null}
    />
  );
}

function UnreachableRow({ unreachableGuests }: Preview) {
  const { t } = useTranslation('announcements');
  const resolveName = useContactNameResolver();
  const shownNames = unreachableGuests
    .map(({ recipientHash, name }) => resolveName(recipientHash, name))
    .filter(Boolean)
    .slice(0, MAX_NAME_COUNT);
  const otherCount = unreachableGuests.length - shownNames.length;
  const joinedNames = shownNames.join(', ');
  const names =
    otherCount > 0 ? t('preview.moreNames', { names: joinedNames, otherCount }) : joinedNames;

  return (
    <ListRow
      isCompact
      leading={<IconTile icon="alert-circle-outline" tone="warning" size={TILE_SIZE} />}
      title={t('preview.unreachable', { count: unreachableGuests.length })}
      subtitle={joinedNames ? t('preview.tellNames', { names }) : t('preview.tellThem')}
    />
  );
}
