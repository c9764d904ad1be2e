import type { NavigationAction } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderAsync } from '@testing-library/react-native';
import type { ComponentType, JSXElementConstructor } from 'react';

import type { EnrollmentRead, EntitlementRead, UserRead } from '@/api/generated';
import { AppProviders } from '@/AppProviders';
import type { LocalDatabase } from '@/database/LocalDatabase';
import { getLocalDatabase } from '@/hooks/useDatabase';
import { NavigationRoot } from '@/navigators/NavigationRoot';
import type { SqlConnection } from '@/services/sqlite';
import type { Services } from '@/services/types';
import { useAccountStore } from '@/stores/account';
import { useSessionStore } from '@/stores/session';

import { buildEnrollment, buildEntitlement, buildToken, buildUser } from './builders';
import { createTestServices } from './services';

const Stack = createNativeStackNavigator();

interface RenderOptions {
  params?: object;
  services?: Partial<Services>;
  user?: Partial<UserRead>;
  enrollment?: Partial<EnrollmentRead>;
  entitlement?: Partial<EntitlementRead>;
  seedDatabase?: (connection: SqlConnection) => Promise<unknown>;
}

interface RenderedScreen {
  services: Services;
  database: LocalDatabase;
  /** Every attempt to leave the screen, such as `{ type: 'NAVIGATE', payload: { name } }`. */
  navigationActions: NavigationAction[];
}

/** Renders one screen for a signed-in learner, without background sync. */
export async function renderScreen(
  Screen: JSXElementConstructor<never>,
  options: RenderOptions = {},
): Promise<RenderedScreen> {
  const services = createTestServices(options.services);
  const user = buildUser(options.user);
  const database = getLocalDatabase(services.sqlite, user.id);
  const navigationActions: NavigationAction[] = [];
  useSessionStore.setState({ token: buildToken() });
  useAccountStore.setState({
    user,
    enrollments: [buildEnrollment(options.enrollment)],
    entitlement: buildEntitlement(options.entitlement),
  });
  if (options.seedDatabase) await database.write(options.seedDatabase);

  await renderAsync(
    <AppProviders services={services}>
      <NavigationRoot onUnhandledAction={(action) => navigationActions.push(action)}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen
            name="Screen"
            component={Screen as ComponentType}
            initialParams={options.params}
          />
        </Stack.Navigator>
      </NavigationRoot>
    </AppProviders>,
  );
  return { services, database, navigationActions };
}
