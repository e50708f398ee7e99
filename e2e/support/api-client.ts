import { randomUUID } from 'node:crypto';
import type { APIRequestContext } from '@playwright/test';
import { type Credentials, DEFAULT_BUS_NUMBER } from '../../dev/school';
import { getServiceDate } from './school-time';

type Fields = Record<string, unknown>;
type Query = Record<string, string | number | boolean>;

/** Each call resolves with the JSON body and rejects on a 4xx or 5xx status. */
export class ApiClient {
  private readonly request: APIRequestContext;
  private readonly serverUrl: string;
  private headers: Record<string, string> = {};

  constructor(request: APIRequestContext, serverUrl: string) {
    this.request = request;
    this.serverUrl = serverUrl;
  }

  async signIn({ email, password }: Credentials) {
    const { token } = await this.post('/auth/sign-in', { email, password });
    this.headers = { Authorization: `Bearer ${token}` };
  }

  get(path: string, params?: Query) {
    return this.sendRequest('GET', path, { params });
  }

  post(path: string, data?: Fields) {
    return this.sendRequest('POST', path, { data });
  }

  patch(path: string, data: Fields) {
    return this.sendRequest('PATCH', path, { data });
  }

  delete(path: string) {
    return this.sendRequest('DELETE', path, {});
  }

  /** Needs an admin's token. */
  async findBus(busNumber = DEFAULT_BUS_NUMBER) {
    const { items } = await this.get('/buses');
    return items.find((bus: Fields) => bus.number === busNumber);
  }

  /** Omitted fields make a scan a Board, now, on today's morning trip. */
  async recordScans(scans: Fields[], busNumber = DEFAULT_BUS_NUMBER) {
    const bus = await this.findBus(busNumber);
    return this.post('/scans/batch', {
      scans: scans.map(scan => ({
        id: randomUUID(),
        clientId: randomUUID(),
        busId: bus.id,
        serviceDate: getServiceDate(),
        trip: 'morning',
        action: 'board',
        scannedAt: new Date(),
        ...scan,
      })),
    });
  }

  private async sendRequest(
    method: string,
    path: string,
    options: { params?: Query; data?: Fields },
  ) {
    const response = await this.request.fetch(this.serverUrl + path, {
      ...options,
      method,
      headers: this.headers,
      failOnStatusCode: true,
    });
    return response.status() === 204 ? null : response.json();
  }
}
