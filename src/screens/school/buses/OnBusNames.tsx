import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Banner } from '../../../components/feedback/Banner';
import { getRiderLabel } from '../../../i18n/scan-result-text';
import type { Counts } from '../../../services/api/api-types';
import { summarizeNames } from './bus-text';
import { useOnBusScans } from './useOnBusScans';

interface OnBusNamesProps {
  counts: Counts;
}

/** Renders nothing until the names load. The card around it already shows their count. */
export function OnBusNames({ counts }: OnBusNamesProps): ReactElement | null {
  const { data: scans = [] } = useOnBusScans(counts);
  if (scans.length === 0) {
    return null;
  }
  return (
    <Banner
      tone="danger"
      icon={TriangleAlert}
      message={summarizeNames(scans.map(getRiderLabel))}
    />
  );
}
