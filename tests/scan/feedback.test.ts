import { CARD_UIDS } from '../../dev/school';
import { settingsChanged } from '../../src/redux/slices/settings-slice';
import { startHeadlessApp } from '../support/headless-app';
import { AMARA, HANA } from '../support/students';

test.each([
  ['success', AMARA.cardUid],
  ['otherBus', HANA.cardUid],
  ['unknownCard', CARD_UIDS.unknown],
  ['rejected', CARD_UIDS.retired],
])('the %s outcome has one sound and one haptic', async (cue, uid) => {
  const { app, phone } = await startHeadlessApp();

  await app.scanCard(uid);

  expect(phone.device.feedbackPlayer).toMatchObject({
    playedSounds: [cue],
    triggeredHaptics: [cue],
  });
});

test('a duplicate has its own sound', async () => {
  const { app, phone } = await startHeadlessApp();
  await app.scanCard(AMARA.cardUid);

  await app.scanCard(AMARA.cardUid);

  expect(phone.device.feedbackPlayer.playedSounds).toEqual([
    'success',
    'duplicate',
  ]);
});

test.each([
  ['acceptance is silent', AMARA.cardUid, ['queued']],
  ['refusal has a sound', CARD_UIDS.unknown, ['queued', 'unknownCard']],
])('a late %s', async (_description, uid, expectedSounds) => {
  const { app, phone } = await startHeadlessApp();
  await phone.setOnline(false);
  await app.scanCard(uid);

  await phone.setOnline(true);

  expect(phone.device.feedbackPlayer.playedSounds).toEqual(expectedSounds);
});

test('with sound off, a scan still has its haptic', async () => {
  const { app, phone } = await startHeadlessApp();
  app.store.dispatch(settingsChanged({ isSoundEnabled: false }));

  await app.scanCard(AMARA.cardUid);

  expect(phone.device.feedbackPlayer).toMatchObject({
    playedSounds: [],
    triggeredHaptics: ['success'],
  });
});
