import type { ReactElement, ReactNode } from 'react';
import type { QueryResult } from './QueryContent';
import { RetryBanner } from './RetryBanner';

interface QuerySectionProps<Data> {
  query: QueryResult<Data>;
  skeleton: ReactElement;
  errorMessage: string;
  children(data: Data): ReactNode;
}

/**
 * Renders a secondary query inside `QueryContent`, which shows the offline
 * banner. A failure takes one banner and leaves the rest of the screen usable.
 */
export function QuerySection<Data>({
  query: { data, error, refetch },
  skeleton,
  errorMessage,
  children,
}: QuerySectionProps<Data>): ReactElement {
  const errorBanner = <RetryBanner message={errorMessage} onRetry={refetch} />;

  if (data === undefined) {
    return error ? errorBanner : skeleton;
  }
  return (
    <>
      {error && error.code !== 'no_response' && errorBanner}
      {children(data)}
    </>
  );
}
