import type { ReactElement } from 'react';
import { QueryPlaceholder } from '../../components/query/QueryPlaceholder';
import { NoBusState } from '../../components/trip/NoBusState';
import { useGetSetupStepsQuery } from '../../redux/api/setup-api';
import { selectCachedBuses } from '../../redux/selectors/card-cache-selectors';
import { useStoreSelector } from '../../redux/store/hooks';
import { AttentionAlert } from './buses/AttentionAlert';
import { SetupChecklist } from './setup/SetupChecklist';

interface AdminOverviewProps {
  hasBus: boolean;
}

function SetupState({ hasBus }: AdminOverviewProps): ReactElement | null {
  const query = useGetSetupStepsQuery();
  const isSchoolEmpty = useStoreSelector(
    state => selectCachedBuses(state).length === 0,
  );
  const { data: steps, error } = query;

  if (steps?.some(step => !step.isDone)) {
    return <SetupChecklist steps={steps} />;
  }
  if (hasBus) {
    return null;
  }
  // After a failure an admin can still choose a cached bus and scan.
  if (steps || (error && !isSchoolEmpty)) {
    return <NoBusState />;
  }
  return <QueryPlaceholder query={query} />;
}

/** Without a bus, the setup checklist takes the place of `NoBusState` until it is done. */
export function AdminOverview({ hasBus }: AdminOverviewProps): ReactElement {
  return (
    <>
      <AttentionAlert />
      <SetupState hasBus={hasBus} />
    </>
  );
}
