import type {
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { RootState } from './root-reducer';
import type { ThunkContext } from './thunk-context';

export type { RootState };

export type StoreDispatch = ThunkDispatch<
  RootState,
  ThunkContext,
  UnknownAction
>;

export type Thunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkContext,
  UnknownAction
>;
