import { format } from 'date-fns/format';
import type { SharedTextFile } from '../device/device-services';
import type { LogEvent } from './log-event';

function formatLogLine({ at, kind, level, message }: LogEvent): string {
  const timestamp = format(at, "yyyy-MM-dd'T'HH:mm:ss.SSSxxx");
  return `${timestamp} ${kind.toUpperCase()} ${level.toUpperCase()} ${message}\n`;
}

export function createLogFile(
  events: LogEvent[],
  createdAt: Date,
): SharedTextFile {
  return {
    fileName: `tapaboard-log-${format(createdAt, 'yyyy-MM-dd-HHmmss')}.txt`,
    mimeType: 'text/plain',
    content: events.map(formatLogLine).join(''),
  };
}
