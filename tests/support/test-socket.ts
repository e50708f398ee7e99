import { EventEmitter } from 'node:events';

/** The client side of a Socket.IO connection to a TestServer. */
export class TestSocket extends EventEmitter {
  active = false;
  isConnected = false;
  sentCredentials = [];

  constructor(
    private readonly server,
    private readonly getCredentials,
  ) {
    super();
  }

  connect() {
    this.active = true;
    void Promise.resolve().then(() => this.completeHandshake());
    return this;
  }

  disconnect(reason = 'io client disconnect') {
    this.active = false;
    if (this.isConnected) {
      this.isConnected = false;
      this.emit('disconnect', reason);
    }
    return this;
  }

  private completeHandshake() {
    if (!this.active || this.isConnected || !this.server.isReachable) {
      return;
    }
    this.sentCredentials.push(this.getCredentials());
    const code = this.server.socketRefusalCode;
    if (code) {
      this.active = false;
      const data = { code, message: code };
      this.emit('connect_error', Object.assign(new Error(code), { data }));
    } else {
      this.isConnected = true;
      this.emit('connect');
    }
  }
}
