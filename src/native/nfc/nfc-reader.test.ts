import { AppState } from 'react-native';
import { createNfcReader } from './nfc-reader';

const UID = '04A1B2C3D4E580';

function setUpReader() {
  let delegate;
  const session = {
    stopDelayMs: 250,
    start: jest.fn(async () => delegate.onStatusChange('reading')),
    stop: jest.fn(async () => {}),
    showMessage: jest.fn(),
    openSystemSettings: jest.fn(),
  };
  const reader = createNfcReader(sessionDelegate => {
    delegate = sessionDelegate;
    return session;
  });
  return { reader, session, delegate };
}

function addSubscriber(reader, promptMessage = 'Tap a card') {
  const subscriber = {
    promptMessage,
    onCardRead: jest.fn(),
    onStatusChange: jest.fn(),
  };
  return { ...subscriber, unsubscribe: reader.subscribe(subscriber) };
}

async function startReading() {
  const context = setUpReader();
  const subscriber = addSubscriber(context.reader);
  await jest.runAllTimersAsync();
  return { ...context, subscriber };
}

async function setAppState(nextState) {
  const [, listener] = AppState.addEventListener.mock.lastCall;
  listener(nextState);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => jest.useFakeTimers());

describe('subscribers', () => {
  it('does not start without a subscriber', async () => {
    const { session } = setUpReader();

    await setAppState('active');

    expect(session.start).not.toHaveBeenCalled();
  });

  it('reports UIDs in uppercase', async () => {
    const { delegate, subscriber } = await startReading();

    delegate.onCardRead(UID.toLowerCase());

    expect(subscriber.onCardRead).toHaveBeenCalledWith(UID);
  });

  it('reports the current status to a new subscriber synchronously', async () => {
    const { reader } = await startReading();

    const newest = addSubscriber(reader);

    expect(newest.onStatusChange.mock.calls).toEqual([['reading']]);
  });

  it('reports a card to the newest subscriber only', async () => {
    const { reader, delegate, subscriber } = await startReading();
    const newest = addSubscriber(reader);

    delegate.onCardRead(UID);

    expect(newest.onCardRead).toHaveBeenCalledWith(UID);
    expect(subscriber.onCardRead).not.toHaveBeenCalled();
  });

  it('reports cards to the previous subscriber after the newest leaves', async () => {
    const { reader, delegate, subscriber } = await startReading();
    addSubscriber(reader).unsubscribe();

    delegate.onCardRead(UID);

    expect(subscriber.onCardRead).toHaveBeenCalledWith(UID);
  });

  it('reports a missed status to the previous subscriber', async () => {
    const { reader, delegate, subscriber } = await startReading();
    const newest = addSubscriber(reader);
    delegate.onStatusChange('disabled');

    newest.unsubscribe();

    expect(subscriber.onStatusChange).toHaveBeenLastCalledWith('disabled');
  });

  it('reports no card after unsubscribing', async () => {
    const { delegate, subscriber } = await startReading();
    subscriber.unsubscribe();

    delegate.onCardRead(UID);

    expect(subscriber.onCardRead).not.toHaveBeenCalled();
  });

  it('stops after the last subscriber leaves', async () => {
    const { session, subscriber } = await startReading();

    subscriber.unsubscribe();
    await jest.runAllTimersAsync();

    expect(session.stop).toHaveBeenCalledTimes(1);
  });
});

describe('changing screens', () => {
  it.each([0, 100])(
    'keeps the session when the next screen subscribes after %i ms',
    async delayMs => {
      const { reader, session, subscriber } = await startReading();

      subscriber.unsubscribe();
      jest.advanceTimersByTime(delayMs);
      addSubscriber(reader);
      await jest.runAllTimersAsync();

      expect(session.stop).not.toHaveBeenCalled();
      expect(session.start).toHaveBeenCalledTimes(1);
    },
  );

  it('keeps the session when the next screen subscribes first', async () => {
    const { reader, session, subscriber } = await startReading();

    addSubscriber(reader);
    subscriber.unsubscribe();
    await jest.runAllTimersAsync();

    expect(session.stop).not.toHaveBeenCalled();
    expect(session.start).toHaveBeenCalledTimes(1);
  });

  it("shows the next screen's prompt", async () => {
    const { reader, session } = await startReading();

    addSubscriber(reader, 'Tap the new card');

    expect(session.showMessage).toHaveBeenLastCalledWith('Tap the new card');
  });

  it('resumes a paused session for the next screen', async () => {
    const { reader, delegate } = await startReading();
    delegate.onStatusChange('paused');

    const newest = addSubscriber(reader);
    await jest.runAllTimersAsync();

    expect(newest.onStatusChange.mock.calls).toEqual([
      ['starting'],
      ['reading'],
    ]);
  });
});

describe('session lifecycle', () => {
  it('stops only after a pending start has resolved', async () => {
    const { reader, session } = setUpReader();
    const events = [];
    session.start.mockImplementation(async () => {
      await new Promise(resolve => setTimeout(resolve, 5000));
      events.push('started');
    });
    session.stop.mockImplementation(async () => events.push('stopping'));

    addSubscriber(reader).unsubscribe();
    await jest.runAllTimersAsync();

    expect(events).toEqual(['started', 'stopping']);
  });

  it('pauses when start rejects', async () => {
    const { reader, session } = setUpReader();
    session.start.mockRejectedValue(new Error('fail to get current activity'));

    const subscriber = addSubscriber(reader);
    await jest.runAllTimersAsync();

    expect(subscriber.onStatusChange).toHaveBeenLastCalledWith('paused');
  });

  it('restarts once when resumeReading is called twice', async () => {
    const { reader, session, delegate } = await startReading();
    delegate.onStatusChange('paused');
    session.start.mockClear();

    reader.resumeReading();
    reader.resumeReading();
    await jest.runAllTimersAsync();

    expect(session.start).toHaveBeenCalledTimes(1);
  });

  it('stops in the background without waiting for a timer', async () => {
    const { session } = await startReading();

    await setAppState('background');

    expect(session.stop).toHaveBeenCalledTimes(1);
  });

  it('keeps reading while the app is inactive', async () => {
    const { session } = await startReading();

    await setAppState('inactive');

    expect(session.stop).not.toHaveBeenCalled();
  });

  it('starts again in the foreground', async () => {
    const { session } = await startReading();
    await setAppState('background');

    await setAppState('active');

    expect(session.start).toHaveBeenCalledTimes(2);
  });

  it('ignores a restart request in the background', async () => {
    const { session, delegate } = await startReading();
    await setAppState('background');

    delegate.restartSession();
    await jest.runAllTimersAsync();

    expect(session.start).toHaveBeenCalledTimes(1);
  });
});
