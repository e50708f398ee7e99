import { screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../dev/fake-server/fake-api';
import { deriveId } from '../../dev/fake-server/fake-school';
import { CARD_UIDS } from '../../dev/school';
import {
  pressButton,
  pressControl,
  pressTab,
  renderApp,
} from '../support/render-app';
import {
  openScanScreen,
  recordRemoteScan,
  scanCard,
} from '../support/scan-helpers';
import { AMARA, MATEO } from '../support/students';
import { createPhone } from '../support/test-phone';
import { withholdResponse } from '../support/test-server';

async function openEndTripWithOneStudent() {
  const phone = await openScanScreen();
  await scanCard(phone, AMARA.cardUid);
  await pressTab('Drop');
  await pressButton('End trip');
  return phone;
}

function confirmBusCheck() {
  return pressControl('checkbox', /I walked to the back/);
}

async function endTrip(phone) {
  await scanCard(phone, AMARA.cardUid);
  await confirmBusCheck();
  await pressButton('End trip');
}

function getEndTripButton() {
  return screen.getByRole('button', { name: 'End trip' });
}

describe('End trip', () => {
  test('is disabled while a student is on the bus', async () => {
    await openEndTripWithOneStudent();

    await confirmBusCheck();

    expect(screen.getByText('Amara Okafor')).toBeOnTheScreen();
    expect(getEndTripButton()).toBeDisabled();
  });

  test('is disabled until the bus check is confirmed', async () => {
    await openEndTripWithOneStudent();

    await pressButton('Got off: Amara Okafor');
    await pressButton('I saw them get off');

    expect(screen.getByText('Everyone is off the bus')).toBeOnTheScreen();
    expect(getEndTripButton()).toBeDisabled();
  });

  test('is disabled again when another phone boards a student', async () => {
    const phone = await openEndTripWithOneStudent();
    await scanCard(phone, AMARA.cardUid);
    await confirmBusCheck();

    await recordRemoteScan(phone, { cardUid: MATEO.cardUid });

    expect(getEndTripButton()).toBeDisabled();
  });

  test('does not call the bus empty while the trip is loading', async () => {
    const phone = createPhone();
    phone.server.overrideRoute('GET /dashboard', withholdResponse);
    await openScanScreen({ phone });
    await pressTab('Drop');
    await pressButton('End trip');

    await confirmBusCheck();

    expect(screen.queryByText('Everyone is off the bus')).toBeNull();
    expect(getEndTripButton()).toBeDisabled();
  });

  test('counts riders whom only the server knows', async () => {
    const phone = createPhone();
    await recordRemoteScan(phone, { cardUid: AMARA.cardUid });
    phone.server.overrideFields('GET /dashboard', { scans: [] });
    await openScanScreen({ phone });
    await pressTab('Drop');

    await pressButton('End trip');

    expect(screen.getByText(/Another phone boarded 1/)).toBeOnTheScreen();
  });

  test('sends a refused unknown card to Unsent scans', async () => {
    const phone = await openScanScreen();
    await phone.setOnline(false);
    await scanCard(phone, CARD_UIDS.unknown);
    await phone.setOnline(true);
    await pressTab('Drop');
    await pressButton('End trip');

    await pressButton(/^Resolve/);

    expect(
      screen.getByRole('button', { name: 'Pick student' }),
    ).toBeOnTheScreen();
  });

  test('reports a refused completion instead of "Trip ended"', async () => {
    const phone = await openEndTripWithOneStudent();
    phone.server.overrideRoute('POST /trip-completions', () =>
      createErrorResponse(403, 'bus_not_assigned'),
    );

    await endTrip(phone);

    expect(
      screen.getByText(/You are not assigned to this bus/),
    ).toBeOnTheScreen();
  });

  test('sends a trip completion', async () => {
    const phone = await openEndTripWithOneStudent();

    await endTrip(phone);

    expect(phone.server.getRequests('POST /trip-completions')).toMatchObject([
      { body: { trip: 'morning' } },
    ]);
  });
});

describe('an ended Morning trip', () => {
  test('offers a switch to Evening, offline too', async () => {
    const phone = await openEndTripWithOneStudent();
    await phone.setOnline(false);
    await endTrip(phone);

    await pressButton('Switch to Evening');

    expect(screen.getByRole('tab', { name: 'Evening' })).toBeSelected();
  });

  test('is open again after a later Board, even once that student is dropped', async () => {
    const phone = await openEndTripWithOneStudent();
    await phone.setOnline(false);
    await endTrip(phone);

    await pressTab('Board');
    await scanCard(phone, MATEO.cardUid);
    await pressTab('Drop');
    await scanCard(phone, MATEO.cardUid);

    expect(screen.queryByText('The morning trip has ended')).toBeNull();
  });
});

describe('the unfinished trip banner', () => {
  test('opens an End trip that drops students from that trip', async () => {
    const phone = await openScanScreen();
    await scanCard(phone, AMARA.cardUid);
    await pressTab('Evening');

    await pressButton('Review');
    await scanCard(phone, AMARA.cardUid);

    expect(phone.server.scans[1]).toMatchObject({
      trip: 'morning',
      action: 'drop',
    });
  });

  test('appears for a trip of yesterday that only the server knew', async () => {
    const phone = createPhone();
    const previousTrip = { serviceDate: '2027-01-10', trip: 'evening' };
    await recordRemoteScan(phone, { cardUid: AMARA.cardUid, ...previousTrip });
    phone.server.overrideFields('GET /dashboard', {
      unfinishedTrips: [previousTrip],
    });

    await renderApp({ phone });

    expect(
      screen.getByText('1 student still on bus from yesterday evening'),
    ).toBeOnTheScreen();
  });

  test('does not appear for a roster student who rides another bus', async () => {
    const phone = await renderApp();

    await recordRemoteScan(phone, {
      cardUid: AMARA.cardUid,
      busId: deriveId('7'),
    });

    expect(screen.queryByRole('button', { name: 'Review' })).toBeNull();
  });
});
