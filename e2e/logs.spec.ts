import { CARD_UIDS, getLogin, OTHER_BUS_STUDENT } from '../dev/school';
import { openStudent, pickImportFile, returnToScan } from './card-helpers';
import {
  AMARA,
  MATEO,
  openScanScreen,
  reconnectPhone,
  scanCard,
  skipCooldown,
} from './scan-helpers';
import { expect, test } from './support/fixtures';

test('the log shows and shares the newest 500 events', async ({
  phone,
  page,
}) => {
  const { cardUid } = AMARA;
  await phone.signIn('attendant');
  await phone.openTab('Scan');
  await phone.tapCard(cardUid);
  await page.evaluate(uid => {
    for (let readCount = 0; readCount < 520; readCount += 1) {
      window.simulator!.tapCard(uid);
    }
  }, cardUid);
  await phone.tapCard(CARD_UIDS.unknown);

  await phone.openTab('Logs');
  await expect(page.getByRole('radio', { name: 'All 500' })).toBeChecked();

  const { fileName, content } = await phone.readSharedFile(
    phone.getButton('Share'),
  );
  const timestamps = content
    .trimEnd()
    .split('\n')
    .map(line => line.split(' ')[0]);
  expect(fileName).toMatch(/\.txt$/);
  expect(timestamps).toHaveLength(500);
  expect(timestamps).toEqual([...timestamps].sort().reverse());

  await page.getByRole('radio', { name: 'NFC' }).click();
  await expect(page.getByRole('listitem').first()).toContainText(
    CARD_UIDS.unknown,
  );
});

test("a day's shared log holds no name, password or token", async ({
  phone,
  page,
}) => {
  const tokens = new Set<string>();
  page.on('request', request => {
    const { authorization } = request.headers();
    if (authorization) {
      tokens.add(authorization.replace('Bearer ', ''));
    }
  });
  await openScanScreen(phone, 'superadmin');

  await test.step('scan online, offline and without a card', async () => {
    await scanCard(phone, AMARA.cardUid, 'Boarded');
    await scanCard(phone, CARD_UIDS.retired, 'reported lost');
    await scanCard(phone, OTHER_BUS_STUDENT.cardUid, 'Rides bus 7');
    await phone.pressButton('Not riding');
    await phone.setAirplaneMode(true);
    await scanCard(phone, MATEO.cardUid, 'Saved offline');
    await reconnectPhone(phone);
    await phone.openTab('Drop');
    await phone.pressButton('End trip');
    for (const { fullName } of [AMARA, MATEO]) {
      await phone.pressButton(`Got off: ${fullName}`);
      await phone.pressButton('I saw them get off');
    }
    await page.getByRole('checkbox').click();
    await phone.pressButton('End trip');
    await phone.pressButton('Switch to Evening');
    await skipCooldown(phone);
    await scanCard(phone, AMARA.cardUid, 'Boarded');
  });

  await test.step('search for a student and link a card', async () => {
    await openStudent(phone, 'Daniel Kim');
    await phone.pressButton('Link card');
    await phone.tapCard(CARD_UIDS.unlinked);
    await phone.pressButton('Link this card');
    await expect(phone.getButton('Unlink')).toBeVisible();
    await returnToScan(phone);
  });

  await test.step('preview an import and export History', async () => {
    await phone.openMoreEntry('CSV Import');
    await pickImportFile(phone, 'uid,label\nAmara,Okafor', 'Amara.csv');
    await expect(phone.getTab('Invalid: 1')).toBeVisible();
    await phone.pressButton('Back');
    await phone.openTab('History');
    await phone.readSharedFile(phone.getButton('Share as CSV'));
  });

  await phone.openTab('Logs');
  const { content } = await phone.readSharedFile(phone.getButton('Share'));

  const { email, password } = getLogin('superadmin');
  expect(content).toContain('POST /auth/sign-in 200');
  expect(content).not.toMatch(
    /Amara|Okafor|Mateo|Alvarez|Whitaker|Hana|Kobayashi|Daniel|Kim|Morgan|Ellis/i,
  );
  expect(tokens.size).toBe(1);
  for (const secret of [email, password, ...tokens]) {
    expect(content).not.toContain(secret);
  }
});
