import type { ReactElement } from 'react';
import type { StudentDetail } from '../redux/api/students-api';
import { CardLinkScreen } from '../screens/cards/CardLinkScreen';
import { RegisterCardScreen } from '../screens/cards/RegisterCardScreen';
import { CsvImportScreen } from '../screens/imports/CsvImportScreen';
import { StudentDetailScreen } from '../screens/students/StudentDetailScreen';
import { StudentFormScreen } from '../screens/students/StudentFormScreen';
import { StudentsScreen } from '../screens/students/StudentsScreen';
import type { ImportKind } from '../services/imports/import-file';
import { RootStack } from './root-stack';

export type CardParamList = {
  Students: undefined;
  StudentDetail: { studentId: string };
  StudentForm: { studentId: string } | undefined;
  /** A snapshot, so that a refetch cannot turn a link into a replacement. */
  CardLink: { student: StudentDetail };
  RegisterCard: undefined;
  CsvImport: { kind: ImportKind } | undefined;
};

/** For admins and superadmins. */
export function renderStudentRoutes(): ReactElement {
  return (
    <RootStack.Group>
      <RootStack.Screen name="Students" component={StudentsScreen} />
      <RootStack.Screen name="StudentDetail" component={StudentDetailScreen} />
      <RootStack.Screen name="StudentForm" component={StudentFormScreen} />
      <RootStack.Screen name="CardLink" component={CardLinkScreen} />
    </RootStack.Group>
  );
}

/** For superadmins. */
export function renderRegistrationRoutes(): ReactElement {
  return (
    <RootStack.Group>
      <RootStack.Screen name="RegisterCard" component={RegisterCardScreen} />
      <RootStack.Screen name="CsvImport" component={CsvImportScreen} />
    </RootStack.Group>
  );
}
