import type {
  ApiSchemas,
  Counts,
  Scan,
} from '../../src/services/api/api-types';
import { toTripRef, type TripRef } from '../../src/services/scans/trip-ref';
import { createCardsCache } from './fake-school';

/** Keeps scans in memory, with just enough rules to give every kind of result. */
export class FakeScanStore {
  readonly cardsCache = createCardsCache();
  readonly scansById = new Map<string, Scan>();

  /** A resent id returns the stored scan. */
  recordScan(request: ApiSchemas['ScanRequest'], callerId: string): Scan {
    const scan =
      this.scansById.get(request.id) ?? this.createScan(request, callerId);
    this.scansById.set(scan.id, scan);
    return scan;
  }

  /** Lists the scans of the trip on every bus. */
  listScans({ serviceDate, trip }: Omit<TripRef, 'busId'>): Scan[] {
    return [...this.scansById.values()].filter(
      scan => scan.serviceDate === serviceDate && scan.trip === trip,
    );
  }

  countTrip(tripRef: TripRef): Counts {
    const { busId } = tripRef;
    const rosterSize = this.cardsCache.students.filter(
      student => student.busId === busId,
    ).length;
    const boarded = this.listAcceptedBoards(tripRef).filter(
      scan => scan.studentBusId === busId,
    ).length;
    return {
      ...toTripRef(tripRef),
      rosterSize,
      boarded,
      remaining: rosterSize - boarded,
      absent: 0,
      onBusCount: this.countOnBus(tripRef),
      lastScanAt: null,
      completedAt: null,
      countedAt: new Date().toISOString(),
    };
  }

  private countOnBus(tripRef: TripRef): number {
    const latestActions = new Map(
      this.listScans(tripRef)
        .filter(scan => scan.busId === tripRef.busId && !scan.voidedAt)
        .filter(scan => scan.studentId && !scan.reasonCode)
        .map(scan => [scan.studentId, scan.action]),
    );
    return [...latestActions.values()].filter(action => action === 'board')
      .length;
  }

  private listAcceptedBoards(tripRef: TripRef): Scan[] {
    return this.listScans(tripRef).filter(
      scan =>
        scan.action === 'board' && scan.status === 'accepted' && !scan.voidedAt,
    );
  }

  private getResult(
    request: ApiSchemas['ScanRequest'],
    studentId: string | undefined,
  ): Pick<Scan, 'status'> & Partial<Scan> {
    if (this.cardsCache.retiredUids.includes(request.cardUid ?? '')) {
      return { status: 'rejected', reasonCode: 'card_retired' };
    }
    if (!studentId) {
      return { status: 'unknown_card' };
    }
    const firstBoard = this.listAcceptedBoards(request).find(
      scan => scan.studentId === studentId,
    );
    return request.action === 'board' && firstBoard
      ? { status: 'duplicate', firstBoardedAt: firstBoard.occurredAt }
      : { status: 'accepted' };
  }

  private createScan(
    request: ApiSchemas['ScanRequest'],
    callerId: string,
  ): Scan {
    const { cardUid = null, scannedAt, clockOffsetMs } = request;
    const student = this.cardsCache.students.find(candidate =>
      cardUid
        ? candidate.cardUid === cardUid
        : candidate.id === request.studentId,
    );
    const occurredAt = Date.parse(scannedAt) + (clockOffsetMs ?? 0);
    return {
      ...toTripRef(request),
      id: request.id,
      action: request.action,
      cardUid,
      source: cardUid ? 'card' : 'manual',
      studentId: student?.id ?? null,
      studentName: student?.fullName ?? null,
      studentBusId: student?.busId ?? null,
      staffId: request.staffId ?? callerId,
      scannedAt,
      occurredAt: new Date(occurredAt).toISOString(),
      receivedAt: new Date().toISOString(),
      reasonCode: null,
      voidedAt: null,
      firstBoardedAt: null,
      ...this.getResult(request, student?.id),
    };
  }
}
