import { getLogin } from '../../dev/school';
import { getRiderLabel } from '../../src/i18n/scan-result-text';
import { selectQueueItems } from '../../src/redux/selectors/queue-selectors';
import { selectShownResult } from '../../src/redux/selectors/result-selectors';
import {
  selectCurrentTrip,
  selectRoster,
} from '../../src/redux/selectors/trip-selectors';
import { scanActionSelected } from '../../src/redux/slices/scan-mode-slice';
import { openStore } from '../../src/redux/store/open-store';
import { startSynchronization } from '../../src/redux/store/start-synchronization';
import { undoScan } from '../../src/redux/thunks/correction-thunks';
import { processCurrentTripRead } from '../../src/redux/thunks/scan-thunks';
import { signIn } from '../../src/redux/thunks/session-thunks';
import { COOLDOWN_MS } from './scan-helpers';
import { advanceTime } from './test-clock';
import { createPhone } from './test-phone';

/** The real store, queue and socket client, without screens. */
class HeadlessApp {
  store;
  private stopProcess;

  constructor(readonly phone) {}

  get state() {
    return this.store.getState();
  }

  get queue() {
    return selectQueueItems(this.state);
  }

  get tripRef() {
    return selectCurrentTrip(this.state);
  }

  get shownResult() {
    return selectShownResult(this.state, this.tripRef);
  }

  get onBusNames() {
    return selectRoster(this.state, this.tripRef)
      .filter(entry => entry.group === 'onBus')
      .map(getRiderLabel);
  }

  async startProcess() {
    const { services } = this.phone;
    let isRunning = true;
    // A killed process completes none of its remaining writes.
    const storage = {
      getItem: key => services.storage.getItem(key),
      setItem: async (key, value) =>
        isRunning && services.storage.setItem(key, value),
    };
    this.store = await openStore({ ...services, storage });
    const stopSynchronization = startSynchronization(
      this.store,
      services.networkMonitor,
    );
    this.stopProcess = () => {
      isRunning = false;
      stopSynchronization();
    };
    await advanceTime();
  }

  async restartProcess() {
    this.stopProcess();
    await this.startProcess();
  }

  /** Dispatches, lets a cool-down pass, and returns the thunk's result. */
  async runAction(action) {
    const result = this.store.dispatch(action);
    await advanceTime(COOLDOWN_MS);
    return result;
  }

  signIn(loginName = 'attendant') {
    const { email, password } = getLogin(loginName);
    return this.runAction(signIn({ email, password }));
  }

  async scanCard(uid, action = 'board') {
    this.store.dispatch(scanActionSelected(action));
    await this.runAction(processCurrentTripRead(uid));
    return this.tripRef && this.shownResult;
  }

  undoScan(result) {
    return this.runAction(undoScan(result));
  }
}

export async function startHeadlessApp(phone = createPhone()) {
  const app = new HeadlessApp(phone);
  await app.startProcess();
  await app.signIn();
  return { app, phone, server: phone.server };
}
