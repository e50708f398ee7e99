import type { ReactElement } from 'react';
import { AssignmentFormScreen } from '../screens/school/assignments/AssignmentFormScreen';
import { BusDetailScreen } from '../screens/school/buses/BusDetailScreen';
import { BusesScreen } from '../screens/school/buses/BusesScreen';
import { BusFormScreen } from '../screens/school/buses/BusFormScreen';
import { PasswordResetScreen } from '../screens/school/staff/PasswordResetScreen';
import { StaffDetailScreen } from '../screens/school/staff/StaffDetailScreen';
import { StaffFormScreen } from '../screens/school/staff/StaffFormScreen';
import { StaffScreen } from '../screens/school/staff/StaffScreen';
import { RootStack } from './root-stack';

/** A form route without its record's id adds a record. */
export type SchoolParamList = {
  Buses: undefined;
  BusDetail: { busId: string };
  BusForm: { busId: string } | undefined;
  AssignmentForm: { busId?: string; staffId?: string } | undefined;
  Staff: undefined;
  StaffDetail: { staffId: string };
  StaffForm: { staffId: string } | undefined;
  PasswordReset: { staffId: string; displayName: string };
};

/** For admins and superadmins. */
export function renderSchoolRoutes(): ReactElement {
  return (
    <RootStack.Group>
      <RootStack.Screen name="Buses" component={BusesScreen} />
      <RootStack.Screen name="BusDetail" component={BusDetailScreen} />
      <RootStack.Screen name="BusForm" component={BusFormScreen} />
      <RootStack.Screen
        name="AssignmentForm"
        component={AssignmentFormScreen}
      />
      <RootStack.Screen name="Staff" component={StaffScreen} />
      <RootStack.Screen name="StaffDetail" component={StaffDetailScreen} />
      <RootStack.Screen name="StaffForm" component={StaffFormScreen} />
      <RootStack.Screen name="PasswordReset" component={PasswordResetScreen} />
    </RootStack.Group>
  );
}
