import type { ReactElement } from 'react';

export function AdminOverview(): ReactElement | null {
  return null;
}
