/** A trip as a plain list of card reads, in the order they were made. */
export class TripModel {
  private reads = [];

  addRead(read) {
    this.reads.push({ ...read, isUndone: false });
  }

  getSavedScans() {
    return this.reads.filter(read => read.isSaved && !read.isDuplicateRead);
  }

  getActiveScans() {
    return this.getSavedScans().filter(scan => !scan.isUndone);
  }

  /** An Undo also withdraws the student's duplicate reads up to their next opposite scan. */
  undoScan(scan) {
    const nextOppositeScan = this.getActiveScans().find(
      other =>
        other.studentName === scan.studentName &&
        other.action !== scan.action &&
        other.occurredAt > scan.occurredAt,
    );
    scan.isUndone = true;
    this.reads = this.reads.filter(
      read =>
        !read.isDuplicateRead ||
        read.studentName !== scan.studentName ||
        read.action !== scan.action ||
        read.occurredAt > nextOppositeScan?.occurredAt,
    );
  }

  getOnBusNames() {
    const latestActions = new Map(
      this.reads
        .filter(read => read.isSaved && !read.isUndone)
        .filter(read => !read.isDuplicateRead || read.action === 'board')
        .map(read => [read.studentName, read.action]),
    );
    return [...latestActions.keys()]
      .filter(name => latestActions.get(name) === 'board')
      .sort();
  }

  /**
   * A failed write together with a lost response reports an action as failed
   * although the server stored it. The phone learns of it at an unknown time.
   */
  getUncertainNames(serverScans) {
    return serverScans
      .filter(({ id, voidedAt }) => {
        const read = this.reads.find(candidate => candidate.id === id);
        return !read.isSaved || (voidedAt && !read.isUndone);
      })
      .map(scan => scan.studentName);
  }
}
