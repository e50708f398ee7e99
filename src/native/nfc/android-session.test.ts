import NfcManager, { NfcEvents } from 'react-native-nfc-manager';
import { emitNfcEvent } from '../../../tests/native/nfc-manager-mock';
import { createAndroidSession } from './android-session';

jest.mock('react-native-nfc-manager', () =>
  require('../../../tests/native/nfc-manager-mock').createNfcModuleMock(),
);

const TAG = { id: '04A1B2C3D4E580', techTypes: ['android.nfc.tech.NfcA'] };

async function startSession() {
  const delegate = {
    onCardRead: jest.fn(),
    onStatusChange: jest.fn(),
    restartSession: jest.fn(),
  };
  const session = createAndroidSession(delegate);
  await session.start();
  return { session, delegate };
}

beforeEach(() => {
  jest.clearAllMocks();
  NfcManager.isSupported.mockResolvedValue(true);
  NfcManager.isEnabled.mockResolvedValue(true);
});

it('enables reader mode for every card type, without NDEF or system sounds', async () => {
  await startSession();

  expect(NfcManager.registerTagEvent).toHaveBeenCalledWith(
    expect.objectContaining({
      isReaderModeEnabled: true,
      readerModeFlags: 0x18f,
    }),
  );
});

it('reports reading once reader mode is enabled', async () => {
  const { delegate } = await startSession();

  expect(delegate.onStatusChange.mock.calls).toEqual([['reading']]);
});

it('reports unsupported without NFC hardware', async () => {
  NfcManager.isSupported.mockResolvedValue(false);

  const { delegate } = await startSession();

  expect(delegate.onStatusChange.mock.calls).toEqual([['unsupported']]);
});

it('rejects, and does not report unsupported, while there is no Activity', async () => {
  NfcManager.isSupported.mockRejectedValue(new Error('no activity'));

  await expect(startSession()).rejects.toThrow('no activity');
});

it('reports disabled while NFC is off', async () => {
  NfcManager.isEnabled.mockResolvedValue(false);

  const { delegate } = await startSession();

  expect(delegate.onStatusChange.mock.calls).toEqual([['disabled']]);
});

it('restarts when NFC is turned on', async () => {
  NfcManager.isEnabled.mockResolvedValue(false);
  const { delegate } = await startSession();

  emitNfcEvent(NfcEvents.StateChanged, { state: 'turning_on' });
  emitNfcEvent(NfcEvents.StateChanged, { state: 'on' });

  expect(NfcManager.start).toHaveBeenCalled();
  expect(delegate.restartSession).toHaveBeenCalledTimes(1);
});

it('restarts when NFC is turned off', async () => {
  const { delegate } = await startSession();

  emitNfcEvent(NfcEvents.StateChanged, { state: 'off' });

  expect(delegate.restartSession).toHaveBeenCalledTimes(1);
});

it('reports consecutive cards', async () => {
  const { delegate } = await startSession();

  emitNfcEvent(NfcEvents.DiscoverTag, TAG);
  emitNfcEvent(NfcEvents.DiscoverTag, { ...TAG, id: 'A1B2C3D4' });

  expect(delegate.onCardRead.mock.calls).toEqual([[TAG.id], ['A1B2C3D4']]);
});

it('reverses an ISO 15693 UID to match iOS', async () => {
  const { delegate } = await startSession();

  emitNfcEvent(NfcEvents.DiscoverTag, {
    id: '9A785634500104E0',
    techTypes: ['android.nfc.tech.NfcV'],
  });

  expect(delegate.onCardRead).toHaveBeenCalledWith('E00401503456789A');
});

it('ignores a tag without an id', async () => {
  const { delegate } = await startSession();

  emitNfcEvent(NfcEvents.DiscoverTag, { ...TAG, id: undefined });

  expect(delegate.onCardRead).not.toHaveBeenCalled();
});

it('disables reader mode on stop', async () => {
  const { session } = await startSession();

  await session.stop();

  expect(NfcManager.unregisterTagEvent).toHaveBeenCalledTimes(1);
});

it('opens the NFC settings', async () => {
  NfcManager.goToNfcSetting.mockResolvedValue(true);
  const { session } = await startSession();

  await session.openSystemSettings();

  expect(NfcManager.goToNfcSetting).toHaveBeenCalledTimes(1);
});

it('rejects when the NFC settings do not open', async () => {
  NfcManager.goToNfcSetting.mockResolvedValue(false);
  const { session } = await startSession();

  await expect(session.openSystemSettings()).rejects.toThrow(
    'ACTION_NFC_SETTINGS',
  );
});
