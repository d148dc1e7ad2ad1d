import { useTranslation } from 'react-i18next';

import { StatTile, StatTileRow } from '@/components/common/stat-tile';
import { Text } from '@/components/ui/text';
import type { Category, Insights } from '@/types/generated';

import { RepliesCard } from './replies-card';

interface InsightsSummaryProps {
  category: Category;
  insights: Insights;
}

export function InsightsSummary({ category, insights }: InsightsSummaryProps) {
  const { t } = useTranslation(['insights', 'rsvp']);
  const { headcounts, appViewerCount, webViewerCount } = insights;
  const hasAttendees = insights.attendees.length > 0;

  return (
    <>
      <StatTileRow>
        <StatTile label={t('views')} value={String(insights.viewCount)} />
        <StatTile
          label={t('invited', { context: category })}
          value={String(insights.inviteeCount)}
        />
        <StatTile label={t('headcount', { context: category })} value={String(headcounts.total)} />
      </StatTileRow>
      <Text variant="small" color="textMuted">
        {t('uniqueViewers', { count: insights.uniqueViewerCount, appViewerCount, webViewerCount })}
      </Text>
      {hasAttendees && <RepliesCard category={category} counts={insights.rsvpCounts} />}
      {hasAttendees && category === 'wedding' && (
        <StatTileRow>
          <StatTile label={t('rsvp:side.groom')} value={String(headcounts.groomSide)} />
          <StatTile label={t('rsvp:side.bride')} value={String(headcounts.brideSide)} />
          <StatTile label={t('meals')} value={String(headcounts.meal)} />
        </StatTileRow>
      )}
    </>
  );
}
