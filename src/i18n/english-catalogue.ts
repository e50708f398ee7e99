import { auth } from './en/auth';
import { buses } from './en/buses';
import { cards } from './en/cards';
import { common } from './en/common';
import { dashboard } from './en/dashboard';
import { errors } from './en/errors';
import { history } from './en/history';
import { imports } from './en/imports';
import { logs } from './en/logs';
import { more } from './en/more';
import { nfc } from './en/nfc';
import { queue } from './en/queue';
import { scan } from './en/scan';
import { setup } from './en/setup';
import { staff } from './en/staff';
import { students } from './en/students';
import { trip } from './en/trip';

export const ENGLISH_CATALOGUE = {
  auth,
  buses,
  cards,
  common,
  dashboard,
  errors,
  history,
  imports,
  logs,
  more,
  nfc,
  queue,
  scan,
  setup,
  staff,
  students,
  trip,
} as const;
