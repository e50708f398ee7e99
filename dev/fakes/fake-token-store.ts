import type { TokenStore } from '../../src/services/device/device-services';

export class FakeTokenStore implements TokenStore {
  token: string | null = null;
  shouldFailReads = false;
  shouldFailWrites = false;

  async readToken(): Promise<string | null> {
    if (this.shouldFailReads) {
      throw new Error('Simulated token read failure');
    }
    return this.token;
  }

  async writeToken(token: string): Promise<void> {
    if (this.shouldFailWrites) {
      throw new Error('Simulated token write failure');
    }
    this.token = token;
  }

  async deleteToken(): Promise<void> {
    this.token = null;
  }
}
