import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../components/feedback/ErrorState';
import { SkeletonRows } from '../../components/feedback/Skeleton';
import { getErrorMessage } from '../../i18n/error-text';
import { useStoreDispatch } from '../../redux/store/hooks';
import { refreshCardData } from '../../redux/thunks/refresh-thunks';
import type { ApiError } from '../../services/api/api-error';

/** Requests the card cache on mount, and shows that request's progress or failure. */
export function CardCacheLoader(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const [error, setError] = useState<ApiError | null>(null);
  const loadCardCache = useCallback(
    () => dispatch(refreshCardData()).then(setError),
    [dispatch],
  );

  useEffect(() => {
    void loadCardCache();
  }, [loadCardCache]);

  return error ? (
    <ErrorState
      title={t('students.list.notLoaded')}
      message={getErrorMessage(error)}
      isOffline={error.code === 'no_response'}
      onRetry={loadCardCache}
    />
  ) : (
    <SkeletonRows />
  );
}
