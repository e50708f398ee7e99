import axios, { AxiosError } from 'axios';
import {
  createErrorResponse,
  handleRequest,
} from '../../dev/fake-server/fake-api';
import { FakeScanStore } from '../../dev/fake-server/fake-scan-store';
import { REQUEST_TIMEOUT_MS } from '../../src/services/api/server-transport';
import { TestSocket } from './test-socket';

export const SCAN_ROUTES = /^POST \/scans/;

/** A handler for a request that the server never receives or answers. */
export function withholdResponse() {
  return new Promise(() => {});
}

/** A handler for a request that the server processes, whose response is lost. */
export function loseResponse(_request, getDefaultResponse) {
  getDefaultResponse();
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

export function respondWithBody(body) {
  return () => ({ status: 200, body });
}

export function respondWithItems(items) {
  return respondWithBody({ items });
}

export function respondWithError(status, code, details = {}) {
  const { body } = createErrorResponse(status, code);
  return () => ({ status, body: { ...body, ...details } });
}

function matchesRoute(pattern, route) {
  return typeof pattern === 'string' ? pattern === route : pattern.test(route);
}

function rejectAfterTimeout(promise, timeoutMs) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new AxiosError('timeout', AxiosError.ECONNABORTED)),
      timeoutMs,
    );
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** A ServerTransport that reaches the fake API in memory, through real axios. */
export class TestServer {
  store = new FakeScanStore();
  requests = [];
  sockets = [];
  isReachable = true;
  socketRefusalCode = null;
  private overrides = [];

  get scans() {
    return [...this.store.scansById.values()];
  }

  /**
   * Answers matching routes with `handler(request, getDefaultResponse)`, which
   * returns `{status, body, headers?}`. Returns a function that removes it.
   */
  overrideRoute(pattern, handler) {
    const override = { pattern, handler };
    this.overrides.unshift(override);
    return () => {
      this.overrides = this.overrides.filter(other => other !== override);
    };
  }

  /** Replaces `fields` in the default response of matching routes. */
  overrideFields(pattern, fields) {
    return this.overrideRoute(pattern, (_request, getDefaultResponse) => {
      const { status, body } = getDefaultResponse();
      return { status, body: { ...body, ...fields } };
    });
  }

  getRequests(pattern) {
    return this.requests.filter(({ route }) => matchesRoute(pattern, route));
  }

  getRequestBodies(pattern) {
    return this.getRequests(pattern).map(({ body }) => body);
  }

  emitEvent(eventName, payload?) {
    this.sockets
      .filter(socket => socket.isConnected)
      .forEach(socket => socket.emit(eventName, payload));
  }

  createSocket(getCredentials) {
    const socket = new TestSocket(this, getCredentials);
    this.sockets.push(socket);
    return socket;
  }

  createHttpClient() {
    return axios.create({
      timeout: REQUEST_TIMEOUT_MS,
      adapter: config =>
        rejectAfterTimeout(this.answerRequest(config), config.timeout),
    });
  }

  private async answerRequest(config) {
    if (!this.isReachable) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    }
    const request = {
      route: `${config.method.toUpperCase()} ${config.url}`,
      query: config.params ?? {},
      body:
        typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      authorization: config.headers.Authorization,
      headers: config.headers,
    };
    this.requests.push(request);
    const getDefaultResponse = () => handleRequest(this.store, request);
    const override = this.overrides.find(({ pattern }) =>
      matchesRoute(pattern, request.route),
    );
    const { status, body, headers } = override
      ? await override.handler(request, getDefaultResponse)
      : getDefaultResponse();
    const data = typeof body === 'string' ? body : JSON.stringify(body);
    return { status, data, headers: headers ?? {}, config };
  }
}
