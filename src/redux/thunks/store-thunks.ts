import type { Thunk } from '../store/store-types';

export function flushStore(): Thunk {
  return (_dispatch, _getState, context) => {
    void context.persistState('scans');
  };
}

export function closeStore(): Thunk {
  return (_dispatch, _getState, context) => context.closeStore();
}
