import { openBrowserAsync } from 'expo-web-browser';

export interface Browser {
  openUrl(url: string): Promise<unknown>;
}

export const nativeBrowser: Browser = { openUrl: openBrowserAsync };
