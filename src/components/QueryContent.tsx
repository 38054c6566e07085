import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage, getErrorStatus } from '../api/errors';
import { useIsOnline } from '../api/reachability';
import { Skeleton } from './Skeleton';
import { StateMessage } from './StateMessage';

interface QueryContentProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error'> & { refetch(): unknown };
  skeletonHeights?: number[];
  children(data: NonNullable<Data>): ReactNode;
}

/** Renders a query's data, cached or fresh, or else its missing, offline, error or loading state. */
export function QueryContent<Data>({
  query,
  skeletonHeights,
  children,
}: QueryContentProps<Data>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (query.data === null || getErrorStatus(query.error) === 404) {
    return (
      <StateMessage
        icon="question"
        color="textMuted"
        title={t('states.missingTitle')}
        message={t('states.missingMessage')}
      />
    );
  }
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (!isOnline) {
    return (
      <StateMessage
        icon="cloud"
        color="idle"
        title={t('states.offlineTitle')}
        message={t('states.offlineMessage')}
      />
    );
  }
  if (query.error) {
    return (
      <StateMessage
        icon="triangle-exclamation"
        color="dangerText"
        title={t('states.errorTitle')}
        message={getErrorMessage(query.error)}
        action={{
          label: t('actions.retry'),
          icon: 'rotate-right',
          onPress: () => query.refetch(),
        }}
      />
    );
  }
  return <Skeleton heights={skeletonHeights} />;
}
