import { startActivityAsync } from 'expo-intent-launcher';
import { Linking, Platform } from 'react-native';

import { nativeSystemSettings } from '../systemSettings';

jest.mock('expo-application', () => ({ applicationId: 'app.myna.tutor' }));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { APPLICATION_DETAILS_SETTINGS: 'details' },
  startActivityAsync: jest.fn(),
}));

it('opens the settings page of this app', async () => {
  await nativeSystemSettings.openAppSettings();

  if (Platform.OS === 'android') {
    expect(startActivityAsync).toHaveBeenCalledWith('details', { data: 'package:app.myna.tutor' });
  } else {
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  }
});
