import type {
  ApiSchemas,
  Profile,
  Scan,
  Trip,
} from '../../src/services/api/api-types';
import { toServiceDate } from '../../src/utils/service-date';
import { listLogins } from '../school';
import type { FakeScanStore } from './fake-scan-store';
import { BUSES, createProfile } from './fake-school';
import { FIXED_RESPONSE_BODIES } from './fixed-responses';

export interface FakeRequest {
  /** The method and the path, such as `POST /scans`. */
  route: string;
  query: Record<string, string>;
  body: unknown;
  authorization: string | undefined;
}

export interface FakeResponse {
  status: number;
  body: unknown;
}

const TRIPS: Trip[] = ['morning', 'evening'];
const VOID_ROUTE = /^POST \/scans\/([^/]+)\/void$/;

export function createErrorResponse(
  status: number,
  code: ApiSchemas['ErrorCode'],
): FakeResponse {
  return { status, body: { code, message: `Fake server error: ${code}` } };
}

function createResponse<Name extends keyof ApiSchemas>(
  body: ApiSchemas[Name],
): FakeResponse {
  return { status: 200, body };
}

export function createToken(email: string): string {
  return `fake-token:${email}`;
}

function handleSignIn(body: ApiSchemas['SignInRequest']): FakeResponse {
  const login = listLogins().find(
    ({ email, password }) => email === body.email && password === body.password,
  );
  if (!login?.active) {
    const code = login ? 'account_disabled' : 'invalid_credentials';
    return createErrorResponse(401, code);
  }
  return createResponse<'SignInResponse'>({
    token: createToken(login.email),
    profile: createProfile(login),
  });
}

function createBatchResponse(
  store: FakeScanStore,
  scans: Scan[],
): FakeResponse {
  const counts = scans.slice(-1).map(scan => store.countTrip(scan));
  return createResponse<'ScanBatchResponse'>({ scans, counts });
}

function handleQueueRequest(
  store: FakeScanStore,
  { route, body }: FakeRequest,
  profile: Profile,
): FakeResponse | null {
  const voidedScanId = VOID_ROUTE.exec(route)?.[1];
  if (voidedScanId) {
    const scan = store.scansById.get(voidedScanId);
    if (!scan) {
      return createErrorResponse(404, 'scan_not_found');
    }
    scan.voidedAt ??= new Date().toISOString();
    return createBatchResponse(store, [scan]);
  }
  switch (route) {
    case 'POST /scans': {
      const scan = store.recordScan(
        body as ApiSchemas['ScanRequest'],
        profile.id,
      );
      return createResponse<'ScanResponse'>({
        scan,
        counts: store.countTrip(scan),
      });
    }
    case 'POST /scans/batch': {
      const { scans } = body as ApiSchemas['ScanBatchRequest'];
      return createBatchResponse(
        store,
        scans.map(scan => store.recordScan(scan, profile.id)),
      );
    }
    case 'POST /trip-completions': {
      const { id, completedAt, ...tripRef } =
        body as ApiSchemas['TripCompletionRequest'];
      const counts = { ...store.countTrip(tripRef), completedAt };
      return createResponse<'TripCompletionResponse'>({ id, counts });
    }
    default:
      return null;
  }
}

function listTripStatuses(
  store: FakeScanStore,
  serviceDate: string,
): ApiSchemas['BusTripStatus'][] {
  return BUSES.flatMap(bus =>
    TRIPS.map(trip => ({
      bus,
      counts: store.countTrip({ busId: bus.id, serviceDate, trip }),
      attendants: [],
      needsAttention: false,
    })),
  );
}

function handleReadRequest(
  store: FakeScanStore,
  { route, query }: FakeRequest,
  profile: Profile,
): FakeResponse {
  const today = toServiceDate(Date.now());
  const { busId = '', date = today } = query;
  switch (route) {
    case 'GET /me':
      return createResponse<'Profile'>(profile);
    case 'POST /auth/refresh':
      return createResponse<'TokenResponse'>({
        token: createToken(profile.email),
      });
    case 'POST /auth/sign-out':
      return { status: 204, body: '' };
    case 'GET /cards-cache':
      return createResponse<'CardsCache'>(store.cardsCache);
    case 'GET /dashboard': {
      const tripRef = { busId, serviceDate: date, trip: query.trip as Trip };
      return createResponse<'Dashboard'>({
        bus: BUSES.find(bus => bus.id === busId) ?? null,
        counts: store.countTrip(tripRef),
        scans: store.listScans(tripRef),
        unfinishedTrips: [],
      });
    }
    case 'GET /buses/status':
      return createResponse<'BusTripStatusList'>({
        items: listTripStatuses(store, date),
      });
    case 'GET /history':
      return createResponse<'DaySummaryList'>({
        items: TRIPS.map(trip => {
          const counts = store.countTrip({ busId, serviceDate: today, trip });
          const { rosterSize, boarded: present, remaining: absent } = counts;
          return { date, trip, rosterSize, present, absent, isClosed: false };
        }),
      });
    case `GET /history/${today}/scans`:
      return createResponse<'RawScanList'>({
        items: [...store.scansById.values()]
          .reverse()
          .map(scan => ({ ...scan, noBoardRecorded: false })),
      });
    default:
      return FIXED_RESPONSE_BODIES.has(route)
        ? { status: 200, body: FIXED_RESPONSE_BODIES.get(route) }
        : createErrorResponse(404, 'not_found');
  }
}

/** Answers the attendant's part of the API and the admin lists. Other routes are 404. */
export function handleRequest(
  store: FakeScanStore,
  request: FakeRequest,
): FakeResponse {
  if (request.route === 'POST /auth/sign-in') {
    return handleSignIn(request.body as ApiSchemas['SignInRequest']);
  }
  const login = listLogins().find(
    ({ email }) => request.authorization === `Bearer ${createToken(email)}`,
  );
  if (!login) {
    return createErrorResponse(401, 'invalid_token');
  }
  const profile = createProfile(login);
  return (
    handleQueueRequest(store, request, profile) ??
    handleReadRequest(store, request, profile)
  );
}
