import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Spinner } from '@/components/ui/spinner';
import { spacing } from '@/config/theme';

import { List, type ListProps } from './list';
import { QueryFallback, StaleDataBanner } from './query-state';

type PagedQuery<Item> = UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>>;

interface PagedListProps<Item> extends Omit<ListProps<Item>, 'items' | 'onEndReached'> {
  query: PagedQuery<Item>;
  skeleton?: ReactNode;
}

/** A `List` of an infinite query, with all of its states. `footer` follows the last page. */
export function PagedList<Item>({
  query,
  skeleton,
  header,
  footer,
  emptyState,
  onRefresh = query.refetch,
  ...listProps
}: PagedListProps<Item>) {
  const { data, hasNextPage } = query;
  const items = useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]);

  async function loadNextPage() {
    if (query.isRefetching) {
      // fetchNextPage would cancel the running refetch, so this waits for it.
      await query.refetch({ cancelRefetch: false });
    }
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <List
      items={items}
      header={
        <>
          <StaleDataBanner query={query} />
          {header}
        </>
      }
      emptyState={data ? emptyState : <QueryFallback query={query} skeleton={skeleton} />}
      footer={hasNextPage ? <NextPageStatus query={query} /> : data && footer}
      onRefresh={onRefresh}
      onEndReached={hasNextPage ? () => void loadNextPage() : undefined}
      {...listProps}
    />
  );
}

function NextPageStatus<Item>({ query }: { query: PagedQuery<Item> }) {
  const { t } = useTranslation();

  if (query.isFetchingNextPage) return <Spinner style={{ padding: spacing.lg }} />;
  if (query.isFetchNextPageError) {
    return <Button variant="text" label={t('actions.retry')} onPress={query.fetchNextPage} />;
  }
  return null;
}
