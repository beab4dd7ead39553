import type { UseQueryResult } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '@/lib/i18n/describe-error';

import { Icon } from './icon';
import { Notice } from './notice';
import { Spinner } from './spinner';
import { FailureView, LoadingView } from './state-view';
import { Touchable } from './touchable';

interface QueryProps {
  query: UseQueryResult;
}

/** Stands in for the content of a query that has no data yet. */
export function QueryPlaceholder({
  query,
  failureTitle,
}: QueryProps & { failureTitle: string }): ReactElement {
  if (!query.isError) return <LoadingView />;
  return <FailureView title={failureTitle} error={query.error} onRetry={query.refetch} />;
}

/** Says that the data on screen is from an earlier request, if the latest one failed. */
export function RefreshFailureNotice({ query }: QueryProps): ReactElement | null {
  const { t } = useTranslation();
  if (!query.isRefetchError) return null;
  return (
    <Notice
      icon={CloudOff}
      title={t('common.refreshFailed')}
      message={describeError(t, query.error)}
    />
  );
}

/** The alternative to pull-to-refresh for keyboards, screen readers and browsers. */
export function RefreshButton({ query }: QueryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('common.refresh')}
      aria-busy={query.isRefetching}
      onPress={query.refetch}
      className="-me-3 h-12 w-12 items-center justify-center rounded-full"
    >
      {query.isRefetching ? <Spinner /> : <Icon as={RefreshCw} color="muted" size={20} />}
    </Touchable>
  );
}
