import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';
import {
  selectIsAdmin,
  selectIsSignedIn,
  selectIsSuperadmin,
} from '../redux/selectors/session-selectors';
import { useStoreSelector } from '../redux/store/hooks';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { RawScansScreen } from '../screens/history/RawScansScreen';
import { PasswordChangeScreen } from '../screens/more/PasswordChangeScreen';
import { SettingsScreen } from '../screens/more/SettingsScreen';
import { PickStudentScreen } from '../screens/queue/PickStudentScreen';
import { UnsentScansScreen } from '../screens/queue/UnsentScansScreen';
import { EndTripScreen } from '../screens/trip/EndTripScreen';
import { RosterScreen } from '../screens/trip/RosterScreen';
import { NAVIGATION_THEMES } from '../themes/navigation-theme';
import { useTheme } from '../themes/ThemeProvider';
import { renderRegistrationRoutes, renderStudentRoutes } from './card-routes';
import { RootStack } from './root-stack';
import { renderSchoolRoutes } from './school-routes';
import { TabNavigator } from './TabNavigator';

function renderAttendantRoutes(): ReactElement {
  return (
    <RootStack.Group>
      <RootStack.Screen name="Tabs" component={TabNavigator} />
      <RootStack.Screen name="Roster" component={RosterScreen} />
      <RootStack.Screen name="EndTrip" component={EndTripScreen} />
      <RootStack.Screen name="UnsentScans" component={UnsentScansScreen} />
      <RootStack.Screen name="PickStudent" component={PickStudentScreen} />
      <RootStack.Screen name="RawScans" component={RawScansScreen} />
      <RootStack.Screen name="Settings" component={SettingsScreen} />
      <RootStack.Screen
        name="PasswordChange"
        component={PasswordChangeScreen}
      />
    </RootStack.Group>
  );
}

/** Registers only the role's routes, so a demotion closes any screen above it. */
export function RootNavigator(): ReactElement {
  const theme = useTheme();
  const isSignedIn = useStoreSelector(selectIsSignedIn);
  const isAdmin = useStoreSelector(selectIsAdmin);
  const isSuperadmin = useStoreSelector(selectIsSuperadmin);

  return (
    <NavigationContainer theme={NAVIGATION_THEMES[theme.name]}>
      <RootStack.Navigator screenOptions={{ headerShown: false }}>
        {isSignedIn ? (
          renderAttendantRoutes()
        ) : (
          <RootStack.Screen name="SignIn" component={SignInScreen} />
        )}
        {isAdmin && renderStudentRoutes()}
        {isAdmin && renderSchoolRoutes()}
        {isSuperadmin && renderRegistrationRoutes()}
      </RootStack.Navigator>
    </NavigationContainer>
  );
}
