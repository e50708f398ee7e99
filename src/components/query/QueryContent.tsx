import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { selectIsOffline } from '../../redux/selectors/session-selectors';
import { useStoreSelector } from '../../redux/store/hooks';
import { SPACING } from '../../themes/geometry';
import { QueryPlaceholder } from './QueryPlaceholder';
import { StaleDataBanner } from './StaleDataBanner';

/** The members of an RTK Query hook's result that `QueryContent` reads. */
export interface QueryResult<Data> {
  data?: Data;
  currentData?: Data;
  error?: { code?: string };
  refetch(): unknown;
}

interface QueryContentProps<Data> {
  query: QueryResult<Data>;
  skeleton?: ReactElement;
  /** Set when `children` returns a list directly inside `Screen`, which has no gutters. */
  hasOwnScrollView?: boolean;
  children(data: Data): ReactNode;
}

/**
 * Renders a query's skeleton, its error with a retry button, or its data.
 * Data stays visible under a banner while offline or after a failed refetch.
 */
export function QueryContent<Data>({
  query,
  skeleton,
  hasOwnScrollView = false,
  children,
}: QueryContentProps<Data>): ReactElement {
  const isOffline = useStoreSelector(selectIsOffline);
  const { error, refetch } = query;
  // The previous argument's data may bridge a pending request, but not a failed one.
  const data = error ? query.currentData : query.data;
  const isUnreachable = error ? error.code === 'no_response' : isOffline;

  if (data === undefined) {
    return (
      <View style={[styles.placeholder, hasOwnScrollView && styles.gutters]}>
        <QueryPlaceholder query={query} skeleton={skeleton} />
      </View>
    );
  }

  return (
    <>
      {(isOffline || error) && (
        <View style={hasOwnScrollView && styles.gutters}>
          <StaleDataBanner isOffline={isUnreachable} onRetry={refetch} />
        </View>
      )}
      {children(data)}
    </>
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1 },
  gutters: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gap },
});
