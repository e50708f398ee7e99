import NfcManager, { NfcError, NfcEvents } from 'react-native-nfc-manager';
import { emitNfcEvent } from '../../../tests/native/nfc-manager-mock';
import { createIosSession } from './ios-session';

jest.mock('react-native-nfc-manager', () =>
  require('../../../tests/native/nfc-manager-mock').createNfcModuleMock(),
);

const UID = '04A1B2C3D4E580';
const REOPEN_DELAY_MS = 3000;
const MAX_REOPEN_COUNT = 5;

let pendingRequest;

function createPendingRequest() {
  return new Promise((resolve, reject) => {
    pendingRequest = { resolve, reject };
  });
}

function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

async function tapCard(id) {
  NfcManager.getTag.mockResolvedValueOnce({ id });
  pendingRequest.resolve('mifare');
  await flushPromises();
}

async function closeSheet(error) {
  pendingRequest.reject(error);
  emitNfcEvent(
    NfcEvents.SessionClosed,
    error instanceof NfcError.UserCancel ? null : error,
  );
  await flushPromises();
}

async function expireSheets(sheetCount) {
  for (let index = 0; index < sheetCount; index++) {
    await closeSheet(new NfcError.Timeout());
    await jest.runAllTimersAsync();
  }
}

async function startSession() {
  const delegate = {
    getPromptMessage: () => 'Tap a card',
    onCardRead: jest.fn(),
    onStatusChange: jest.fn(),
  };
  const session = createIosSession(delegate);
  await session.start();
  await flushPromises();
  return { session, delegate };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  NfcManager.isSupported.mockResolvedValue(true);
  NfcManager.setAlertMessageIOS.mockResolvedValue();
  NfcManager.requestTechnology.mockImplementation(createPendingRequest);
  NfcManager.restartTechnologyRequestIOS.mockImplementation(
    createPendingRequest,
  );
  NfcManager.cancelTechnologyRequest.mockImplementation(async () =>
    pendingRequest.reject(new NfcError.UserCancel()),
  );
});

describe('reading', () => {
  it('opens the sheet with the prompt', async () => {
    await startSession();

    expect(NfcManager.requestTechnology).toHaveBeenCalledWith(
      ['mifare', 'IsoDep', 'iso15693'],
      { alertMessage: 'Tap a card' },
    );
  });

  it('reports unsupported without NFC hardware', async () => {
    NfcManager.isSupported.mockResolvedValue(false);

    const { delegate } = await startSession();

    expect(delegate.onStatusChange.mock.calls).toEqual([['unsupported']]);
  });

  it('reads consecutive cards in one sheet', async () => {
    const { delegate } = await startSession();

    await tapCard(UID);
    await tapCard('A1B2C3D4');

    expect(delegate.onCardRead.mock.calls).toEqual([[UID], ['A1B2C3D4']]);
    expect(NfcManager.requestTechnology).toHaveBeenCalledTimes(1);
  });

  it('skips the NDEF read', async () => {
    await startSession();

    await tapCard(UID);

    expect(NfcManager.getTag).toHaveBeenCalledWith({ readNdef: false });
  });

  it('continues after a tag without an id', async () => {
    const { delegate } = await startSession();

    await tapCard(undefined);
    await tapCard(UID);

    expect(delegate.onCardRead.mock.calls).toEqual([[UID]]);
  });
});

describe('showMessage', () => {
  it('updates the sheet 700 ms after a read', async () => {
    const { session } = await startSession();
    await tapCard(UID);
    await jest.advanceTimersByTimeAsync(700);

    session.showMessage('Saved offline');

    expect(NfcManager.setAlertMessageIOS).toHaveBeenCalledWith('Saved offline');
  });

  it.each([
    ['never resolves', () => new Promise(() => {})],
    ['rejects', () => Promise.reject(new Error('Not even registered'))],
  ])('keeps reading when the update %s', async (_outcome, setAlertMessage) => {
    NfcManager.setAlertMessageIOS.mockImplementation(setAlertMessage);
    const { session, delegate } = await startSession();
    delegate.onCardRead.mockImplementation(() =>
      session.showMessage('Boarded'),
    );

    await tapCard(UID);
    await tapCard(UID);

    expect(delegate.onCardRead).toHaveBeenCalledTimes(2);
  });
});

describe('closed sheet', () => {
  it.each(['UserCancel', 'SecurityViolation'])(
    'pauses after %s',
    async errorName => {
      const { delegate } = await startSession();

      await closeSheet(new NfcError[errorName]());
      await jest.runAllTimersAsync();

      expect(delegate.onStatusChange).toHaveBeenLastCalledWith('paused');
    },
  );

  it.each(['Timeout', 'Unexpected', 'SystemBusy'])(
    'reopens after %s',
    async errorName => {
      const { delegate } = await startSession();

      await closeSheet(new NfcError[errorName]());
      await jest.advanceTimersByTimeAsync(REOPEN_DELAY_MS);
      await tapCard(UID);

      expect(delegate.onCardRead).toHaveBeenCalledWith(UID);
    },
  );

  it('reports starting until it reopens', async () => {
    const { delegate } = await startSession();

    await closeSheet(new NfcError.Timeout());
    await jest.advanceTimersByTimeAsync(REOPEN_DELAY_MS - 1);

    expect(delegate.onStatusChange).toHaveBeenLastCalledWith('starting');
  });

  it('reopens after a timeout between two library calls', async () => {
    await startSession();
    NfcManager.getTag.mockImplementationOnce(async () => {
      emitNfcEvent(NfcEvents.SessionClosed, new NfcError.Timeout());
      throw new NfcError.NfcErrorBase('No session available');
    });

    pendingRequest.resolve('mifare');
    await jest.runAllTimersAsync();

    expect(NfcManager.requestTechnology).toHaveBeenCalledTimes(2);
  });

  it('pauses at the reopen limit', async () => {
    const { delegate } = await startSession();

    await expireSheets(MAX_REOPEN_COUNT + 1);

    expect(delegate.onStatusChange).toHaveBeenLastCalledWith('paused');
  });

  it('resets the reopen count when a card is read', async () => {
    const { delegate } = await startSession();
    await expireSheets(MAX_REOPEN_COUNT);

    await tapCard(UID);
    await expireSheets(MAX_REOPEN_COUNT);

    expect(delegate.onStatusChange).toHaveBeenLastCalledWith('reading');
  });
});

describe('stop', () => {
  it('closes the sheet without reporting paused', async () => {
    const { session, delegate } = await startSession();

    await session.stop();
    await jest.runAllTimersAsync();

    expect(NfcManager.cancelTechnologyRequest).toHaveBeenCalledTimes(1);
    expect(delegate.onStatusChange).not.toHaveBeenCalledWith('paused');
  });

  it('resolves when the library never confirms the cancellation', async () => {
    NfcManager.cancelTechnologyRequest.mockReturnValue(new Promise(() => {}));
    const { session } = await startSession();

    await expect(session.stop()).resolves.toBeUndefined();
  });

  it('cancels a pending reopening', async () => {
    const { session } = await startSession();
    await closeSheet(new NfcError.Timeout());

    await session.stop();
    await jest.runAllTimersAsync();

    expect(NfcManager.requestTechnology).toHaveBeenCalledTimes(1);
  });

  it('delays the next sheet until the previous one has closed', async () => {
    const { session } = await startSession();
    await session.stop();

    await session.start();

    await jest.advanceTimersByTimeAsync(REOPEN_DELAY_MS - 1);
    expect(NfcManager.requestTechnology).toHaveBeenCalledTimes(1);
    await jest.advanceTimersByTimeAsync(1);
    expect(NfcManager.requestTechnology).toHaveBeenCalledTimes(2);
  });
});
