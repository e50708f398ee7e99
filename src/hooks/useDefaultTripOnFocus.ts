import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { defaultTripApplied } from '../redux/slices/scan-mode-slice';
import { useStoreDispatch } from '../redux/store/hooks';

export function useDefaultTripOnFocus(): void {
  const dispatch = useStoreDispatch();
  useFocusEffect(
    useCallback(() => {
      dispatch(defaultTripApplied());
    }, [dispatch]),
  );
}
