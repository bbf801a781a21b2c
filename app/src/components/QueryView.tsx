import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../hooks/useErrorText';
import { useOnline } from '../hooks/useOnline';
import { hasCode, isRefusal } from '../services/apiError';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';
import { SkeletonList } from './SkeletonList';

/** The part of a query hook's result that is needed here. */
export interface QueryResult<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

interface FailureProps {
  error: unknown;
  onRetry: () => void;
}

/** Takes the place of something that could not be loaded. */
export function LoadFailure({ error, onRetry }: FailureProps): ReactElement {
  const { t } = useTranslation();
  const { errorText } = useErrorText();
  if (!useOnline()) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="warning"
        title={t('shell.notSaved')}
        hint={t('shell.notSavedHint')}
      />
    );
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="bad"
      title={t('shell.loadFailed')}
      hint={errorText(error)}
      actions={isRefusal(error) ? [] : [{ label: t('common.retry'), onPress: onRetry }]}
    />
  );
}

/** Says that what is shown could not be brought up to date. Offline, the banner says so. */
export function StaleNotice({ error, onRetry }: FailureProps): ReactElement | null {
  const { t } = useTranslation();
  const { errorText } = useErrorText();
  if (!error || hasCode(error, 'offline', 'cancelled')) return null;
  return (
    <Notice
      tone="warning"
      className="mx-4 my-2"
      action={{ label: t('common.retry'), onPress: onRetry }}
    >
      {errorText(error)}
    </Notice>
  );
}

interface QueryViewProps<Data> {
  query: QueryResult<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, or that it is loading, has failed, or is not there offline. */
export function QueryView<Data>({
  query: { currentData, error, isFetching, refetch },
  skeleton = <SkeletonList />,
  children,
}: QueryViewProps<Data>): ReactNode {
  const failure = isFetching ? undefined : error;
  if (currentData === undefined || isRefusal(failure)) {
    return failure ? <LoadFailure error={failure} onRetry={refetch} /> : skeleton;
  }
  return (
    <>
      <StaleNotice error={failure} onRetry={refetch} />
      {children(currentData)}
    </>
  );
}
