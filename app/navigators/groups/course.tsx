import { DownloadsScreen } from '@/screens/Downloads/DownloadsScreen';
import { PlacementScreen } from '@/screens/Placement/PlacementScreen';

import { Stack } from '../Stack';

export type CourseParamList = {
  Placement: undefined;
  Downloads: undefined;
};

export const courseScreens = (
  <Stack.Group>
    <Stack.Screen name="Placement" component={PlacementScreen} />
    <Stack.Screen name="Downloads" component={DownloadsScreen} />
  </Stack.Group>
);
