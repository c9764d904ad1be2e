import { applicationId } from 'expo-application';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { Linking, Platform } from 'react-native';

export interface SystemSettings {
  /** Opens the system's page for this app, which lists its permissions. */
  openAppSettings(): Promise<unknown>;
}

export const nativeSystemSettings: SystemSettings = {
  openAppSettings: () =>
    Platform.OS === 'android'
      ? startActivityAsync(ActivityAction.APPLICATION_DETAILS_SETTINGS, {
          data: `package:${applicationId}`,
        })
      : Linking.openSettings(),
};
