import type { ReactElement } from 'react';
import { getErrorMessage } from '../../i18n/error-text';
import { ErrorState } from '../feedback/ErrorState';
import { SkeletonRows } from '../feedback/Skeleton';
import type { QueryResult } from './QueryContent';

interface QueryPlaceholderProps {
  query: QueryResult<unknown>;
  skeleton?: ReactElement;
}

/** What a query without data shows: its error with a retry button, or `skeleton`. */
export function QueryPlaceholder({
  query: { error, refetch },
  skeleton = <SkeletonRows />,
}: QueryPlaceholderProps): ReactElement {
  if (!error) {
    return skeleton;
  }
  return (
    <ErrorState
      message={getErrorMessage(error)}
      isOffline={error.code === 'no_response'}
      onRetry={refetch}
    />
  );
}
