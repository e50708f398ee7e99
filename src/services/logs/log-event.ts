export interface LogEvent {
  id: number;
  /** Device time in epoch milliseconds. */
  at: number;
  kind: 'api' | 'nfc';
  level: 'info' | 'warn' | 'error';
  /** Never contains a token, a header, a body, a query string or a name. */
  message: string;
}

export type LogMessage = Pick<LogEvent, 'kind' | 'level' | 'message'>;
