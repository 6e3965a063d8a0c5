import { openBrowserAsync } from 'expo-web-browser';

import { useConnection } from '@/lib/api/connection';

const WEB_ADDRESS = /^https?:\/\/[^\s/]+/i;

/** Resolves to whether the in-app browser started. It does not tell whether the page then loaded. */
export async function openWebPage(url: string): Promise<boolean> {
  if (!WEB_ADDRESS.test(url) || !useConnection.getState().online) return false;
  try {
    // On the web build, the page must get no handle on the app's window.
    await openBrowserAsync(url, { windowFeatures: { noopener: true } });
    return true;
  } catch (error) {
    console.warn('The in-app browser did not start', error);
    return false;
  }
}
