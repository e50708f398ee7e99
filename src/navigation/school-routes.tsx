import type { ReactElement } from 'react';
import { RootStack } from './root-stack';

export type SchoolParamList = {
  Buses: undefined;
  Staff: undefined;
};

/** For admins and superadmins. */
export function renderSchoolRoutes(): ReactElement {
  return <RootStack.Group>{null}</RootStack.Group>;
}
