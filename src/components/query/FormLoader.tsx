import type { ReactElement } from 'react';
import { SIZES } from '../../themes/geometry';
import { SkeletonCards } from '../feedback/Skeleton';
import { StackHeader } from '../headers/StackHeader';
import { ScrollScreen } from '../layout/ScrollScreen';
import type { QueryResult } from './QueryContent';
import { QueryPlaceholder } from './QueryPlaceholder';

const FIELD_HEIGHTS = [SIZES.control, SIZES.control, SIZES.control];

interface FormLoaderProps<Data> {
  title: string;
  query: QueryResult<Data>;
  /** Returns the whole screen, header included. */
  children(data: Data): ReactElement;
}

/** Defers a form until `query` has the data that its `defaultValues` need. */
export function FormLoader<Data>({
  title,
  query,
  children,
}: FormLoaderProps<Data>): ReactElement {
  if (query.currentData !== undefined) {
    return children(query.currentData);
  }
  return (
    <ScrollScreen header={<StackHeader title={title} />}>
      <QueryPlaceholder
        query={query}
        skeleton={<SkeletonCards heights={FIELD_HEIGHTS} />}
      />
    </ScrollScreen>
  );
}
