import type {
  SharedTextFile,
  ShareSheet,
} from '../../src/services/device/device-services';

export class FakeShareSheet implements ShareSheet {
  readonly sharedFiles: SharedTextFile[] = [];
  shouldFail = false;

  async shareFile(file: SharedTextFile): Promise<void> {
    if (this.shouldFail) {
      throw new Error(`Simulated share failure for "${file.fileName}"`);
    }
    this.sharedFiles.push(file);
  }
}
