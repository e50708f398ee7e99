import fc from 'fast-check';
import { createErrorResponse } from '../../dev/fake-server/fake-api';
import { selectScanResult } from '../../src/redux/selectors/result-selectors';
import { startHeadlessApp } from '../support/headless-app';
import { MORNING_TRIP } from '../support/scan-helpers';
import { AMARA, HANA, MATEO } from '../support/students';
import { advanceTime } from '../support/test-clock';
import {
  loseResponse,
  SCAN_ROUTES,
  withholdResponse,
} from '../support/test-server';
import { TripModel } from './trip-model';

const RUN_OPTIONS = {
  seed: Number(process.env.PROPERTY_SEED ?? 2027),
  numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? 60),
};

const SERVER_BEHAVIORS = {
  healthy: (_request, getDefaultResponse) => getDefaultResponse(),
  lostResponse: loseResponse,
  timeout: withholdResponse,
  unavailable: () => createErrorResponse(503, 'service_unavailable'),
  captivePortal: () => ({ status: 200, body: '<html></html>' }),
  revokedToken: () => createErrorResponse(401, 'invalid_token'),
};

const stepsArbitrary = fc.array(
  fc.oneof(
    {
      weight: 6,
      arbitrary: fc.record({
        type: fc.constant('tap'),
        student: fc.constantFrom(AMARA, MATEO, HANA),
        action: fc.constantFrom('board', 'drop'),
      }),
    },
    {
      weight: 2,
      arbitrary: fc.record({ type: fc.constant('undo'), index: fc.nat() }),
    },
    {
      weight: 2,
      arbitrary: fc.record({
        type: fc.constant('setServer'),
        behavior: fc.constantFrom(...Object.keys(SERVER_BEHAVIORS)),
      }),
    },
    fc.record({ type: fc.constant('setNetwork'), isOnline: fc.boolean() }),
    fc.record({ type: fc.constant('setStorage'), shouldFail: fc.boolean() }),
    fc.record({ type: fc.constant('restart') }),
  ),
  { maxLength: 40, size: 'max' },
);

/** Drives the app, and tells the model only what the attendant would perceive. */
class Simulation {
  model = new TripModel();
  serverBehavior = 'healthy';

  constructor(readonly app) {
    app.phone.server.overrideRoute(SCAN_ROUTES, (...parameters) =>
      SERVER_BEHAVIORS[this.serverBehavior](...parameters),
    );
  }

  async runStep(step) {
    const { app } = this;
    switch (step.type) {
      case 'tap':
        await this.tapCard(step);
        break;
      case 'undo':
        await this.undoScan(step);
        break;
      case 'setServer':
        this.serverBehavior = step.behavior;
        break;
      case 'setNetwork':
        await app.phone.setOnline(step.isOnline);
        break;
      case 'setStorage':
        app.phone.device.storage.shouldFailWrites = step.shouldFail;
        break;
      case 'restart':
        await app.restartProcess();
    }
    await this.restoreSession();
  }

  async repairStorage() {
    await this.runStep({ type: 'setStorage', shouldFail: false });
    await advanceTime(5000);
  }

  async removeFaults() {
    await this.runStep({ type: 'setServer', behavior: 'healthy' });
    await this.repairStorage();
    await this.runStep({ type: 'setNetwork', isOnline: true });
    await advanceTime(310_000);
  }

  private async restoreSession() {
    if (!this.app.state.session.profile) {
      this.serverBehavior = 'healthy';
      await this.app.phone.setOnline(true);
      await this.app.signIn();
    }
  }

  private async tapCard({ student, action }) {
    const { app } = this;
    const completion = app.scanCard(student.cardUid, action);
    const { id } = app.state.scanResults.resolvedRead;
    // The result is null when a 401 replaced the screen with Sign-in.
    const result = await completion;
    this.model.addRead({
      ...selectScanResult(app.state, MORNING_TRIP, id),
      id,
      action,
      studentName: student.fullName,
      isDuplicateRead: id in app.state.scans.ledger.duplicateReadsById,
      isSaved: result
        ? result.outcome !== 'unsaved'
        : !app.phone.device.storage.shouldFailWrites,
    });
  }

  private async undoScan({ index }) {
    const scans = this.model.getActiveScans();
    const scan = scans[index % scans.length];
    if (scan && (await this.app.undoScan(scan)) === null) {
      this.model.undoScan(scan);
    }
  }
}

async function startSimulation() {
  jest.clearAllTimers();
  jest.setSystemTime(new Date(2027, 0, 11, 7, 30));
  const { app } = await startHeadlessApp();
  return new Simulation(app);
}

test('every scan and Undo that was shown as saved reaches the server exactly once', async () => {
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async steps => {
      const simulation = await startSimulation();
      const { app, model } = simulation;

      for (const step of steps) {
        await simulation.runStep(step);
      }
      await simulation.removeFaults();

      expect(app.queue).toEqual([]);
      for (const scan of model.getSavedScans()) {
        const storedScans = app.phone.server.scans.filter(
          ({ occurredAt }) => Date.parse(occurredAt) === scan.occurredAt,
        );
        expect(storedScans).toMatchObject([
          {
            id: scan.id,
            ...(scan.isUndone && { voidedAt: expect.any(String) }),
          },
        ]);
      }
    }),
    RUN_OPTIONS,
  );
}, 600_000);

test('the on-bus list equals the model after every step', async () => {
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async steps => {
      const simulation = await startSimulation();
      const { app, model } = simulation;

      for (const step of steps) {
        // No app can remember across a restart what storage refused to hold.
        if (step.type === 'restart') {
          await simulation.repairStorage();
        }
        await simulation.runStep(step);

        const uncertainNames = model.getUncertainNames(app.phone.server.scans);
        const isCertain = name => !uncertainNames.includes(name);
        expect(app.onBusNames.filter(isCertain)).toEqual(
          model.getOnBusNames().filter(isCertain),
        );
      }
    }),
    RUN_OPTIONS,
  );
}, 600_000);
