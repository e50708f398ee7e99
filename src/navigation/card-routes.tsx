import type { ReactElement } from 'react';
import { RootStack } from './root-stack';

export type CardParamList = {
  Students: undefined;
  StudentDetail: { studentId: string };
  StudentForm: { studentId: string } | undefined;
  RegisterCard: undefined;
  CsvImport: { kind: 'cards' | 'students' } | undefined;
};

/** For admins and superadmins. */
export function renderStudentRoutes(): ReactElement {
  return <RootStack.Group>{null}</RootStack.Group>;
}

/** For superadmins. */
export function renderRegistrationRoutes(): ReactElement {
  return <RootStack.Group>{null}</RootStack.Group>;
}
