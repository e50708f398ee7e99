import { screen } from '@testing-library/react-native';
import { CARD_UIDS } from '../../dev/school';
import {
  createCard,
  createStudent,
  openStudent,
} from '../students/student-support';
import { pressButton } from '../support/render-app';
import { advanceTime } from '../support/test-clock';
import { respondWithBody, respondWithError } from '../support/test-server';

const AMARA = createStudent('Amara Okafor');
const DANIEL = createStudent('Daniel Kim');
const SPARE_CARD = createCard(CARD_UIDS.unlinked);
const LINK_ROUTE = `POST /cards/${SPARE_CARD.id}/link`;
const CHANGE_ROUTES = /^POST \/cards/;

async function startAction(student, buttonName, foundCards = [SPARE_CARD]) {
  const phone = await openStudent(student);
  phone.server.overrideRoute(
    'GET /cards',
    respondWithBody({ items: foundCards }),
  );
  phone.server.overrideRoute(CHANGE_ROUTES, respondWithBody(SPARE_CARD));
  await pressButton(buttonName);
  return phone;
}

function getChangeRoutes(phone) {
  return phone.server.getRequests(CHANGE_ROUTES).map(({ route }) => route);
}

describe('Link card', () => {
  function startLink(foundCards?) {
    return startAction(DANIEL, 'Link card', foundCards);
  }

  test('a tapped card is linked after a confirmation', async () => {
    const phone = await startLink();
    await phone.tapCard(SPARE_CARD.uid);
    expect(getChangeRoutes(phone)).toEqual([]);
    await pressButton('Link this card');

    expect(phone.server.getRequestBodies(LINK_ROUTE)).toEqual([
      { studentId: DANIEL.id },
    ]);
  });

  test('the student then shows the card', async () => {
    const phone = await startLink();
    await phone.tapCard(SPARE_CARD.uid);
    phone.server.overrideRoute(
      /^GET \/students/,
      respondWithBody({ ...DANIEL, card: SPARE_CARD }),
    );
    await pressButton('Link this card');

    expect(screen.getByRole('button', { name: 'Unlink' })).toBeOnTheScreen();
  });

  test.each([
    ['Card not registered', []],
    ['Card already linked to another student', [AMARA.card]],
    ['This card was reported lost', [{ ...SPARE_CARD, status: 'retired' }]],
  ])(
    '"%s" is shown on the screen and the iOS sheet',
    async (message, cards) => {
      const phone = await startLink(cards);
      await phone.tapCard(SPARE_CARD.uid);

      expect(screen.getByText(message)).toBeOnTheScreen();
      expect(phone.device.nfcReader.shownMessages).toEqual([message]);
    },
  );

  test('a refused card that stays on the reader is looked up once', async () => {
    const phone = await startLink([]);
    for (let readCount = 0; readCount < 8; readCount += 1) {
      await phone.tapCard(CARD_UIDS.unknown);
      await advanceTime(500);
    }

    expect(phone.server.getRequests('GET /cards')).toHaveLength(1);
  });

  test('a card that was tapped offline can be tapped again online', async () => {
    const phone = await startLink();
    await phone.setOnline(false);
    await phone.tapCard(SPARE_CARD.uid);
    expect(screen.getByText(/^No connection/)).toBeOnTheScreen();
    await phone.setOnline(true);
    await advanceTime(3000);
    await phone.tapCard(SPARE_CARD.uid);

    expect(screen.getByText('Link this card?')).toBeOnTheScreen();
  });

  test('a link that another admin made first is reported', async () => {
    const phone = await startLink();
    phone.server.overrideRoute(
      LINK_ROUTE,
      respondWithError(409, 'card_already_linked'),
    );
    await phone.tapCard(SPARE_CARD.uid);
    await pressButton('Link this card');

    expect(
      screen.getByText('Card already linked to another student'),
    ).toBeOnTheScreen();
  });

  test('the reader is off only during the confirmation', async () => {
    const phone = await startLink();
    await phone.tapCard(SPARE_CARD.uid);
    expect(phone.device.nfcReader.isReading).toBe(false);
    await pressButton('Cancel');

    expect(phone.device.nfcReader.isReading).toBe(true);
  });

  test('with NFC off, the system settings can be opened', async () => {
    const phone = await startLink();
    await phone.setNfcStatus('disabled');
    await pressButton('Open settings');

    expect(phone.device.nfcReader.openSettingsCount).toBe(1);
  });

  test('a paused reader can be resumed', async () => {
    const phone = await startLink();
    await phone.setNfcStatus('paused');
    await pressButton('Start scanning');

    expect(phone.device.nfcReader.isReading).toBe(true);
  });

  test('a device without NFC says so', async () => {
    const phone = await startLink();
    await phone.setNfcStatus('unsupported');

    expect(
      screen.getByText('This device cannot read NFC cards'),
    ).toBeOnTheScreen();
  });
});

describe('Replace lost card', () => {
  test('one request retires the old card and links the new one', async () => {
    const phone = await startAction(AMARA, 'Replace lost card');
    await phone.tapCard(SPARE_CARD.uid);
    await pressButton('Replace card');

    expect(phone.server.getRequestBodies(CHANGE_ROUTES)).toEqual([
      { studentId: AMARA.id, retireCurrentCard: true },
    ]);
  });

  test('the current card is not accepted as its own replacement', async () => {
    const phone = await startAction(AMARA, 'Replace lost card', [AMARA.card]);
    await phone.tapCard(AMARA.cardUid);

    expect(
      screen.getByText('This is already the student’s card'),
    ).toBeOnTheScreen();
  });

  test('without a spare, the card is only retired', async () => {
    const phone = await startAction(AMARA, 'Replace lost card');
    await pressButton('I have no spare card');
    await pressButton('Report card lost');

    expect(getChangeRoutes(phone)).toEqual([
      `POST /cards/${AMARA.card.id}/retire`,
    ]);
  });
});

describe('Unlink', () => {
  test('confirming unlinks the card', async () => {
    const phone = await startAction(AMARA, 'Unlink');
    await pressButton('Unlink card');

    expect(getChangeRoutes(phone)).toEqual([
      `POST /cards/${AMARA.card.id}/unlink`,
    ]);
  });

  test('cancelling changes nothing', async () => {
    const phone = await startAction(AMARA, 'Unlink');
    await pressButton('Keep card');

    expect(getChangeRoutes(phone)).toEqual([]);
  });

  test('the confirmation closes when another admin replaces the card', async () => {
    const phone = await startAction(AMARA, 'Unlink');
    phone.server.overrideRoute(
      /^GET \/students/,
      respondWithBody({ ...AMARA, card: SPARE_CARD }),
    );
    await phone.emitEvent('card:changed');
    await advanceTime(2000);

    expect(screen.queryByText('Unlink this card?')).toBeNull();
  });
});
