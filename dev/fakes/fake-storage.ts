import type { KeyValueStorage } from '../../src/services/device/device-services';

/** The subset of `Map` that holds the stored values. */
export interface StoredValues {
  get(key: string): string | undefined;
  set(key: string, value: string): void;
  delete(key: string): void;
}

export class FakeStorage<
  Values extends StoredValues = Map<string, string>,
> implements KeyValueStorage {
  shouldFailReads = false;
  shouldFailWrites = false;
  readonly values: Values;

  constructor(values: Values) {
    this.values = values;
  }

  async getItem(key: string): Promise<string | null> {
    if (this.shouldFailReads) {
      throw new Error(`Simulated read failure for key "${key}"`);
    }
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.assertWritable(key);
    this.values.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.assertWritable(key);
    this.values.delete(key);
  }

  private assertWritable(key: string): void {
    if (this.shouldFailWrites) {
      throw new Error(`Simulated write failure for key "${key}"`);
    }
  }
}
