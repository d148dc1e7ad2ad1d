import { setStringAsync } from 'expo-clipboard';
import * as Linking from 'expo-linking';
import { getCustomTabsSupportingBrowsersAsync, openBrowserAsync } from 'expo-web-browser';
import { Platform, Share } from 'react-native';

import type { LinksGateway } from '@/types/gateways';

export const linksGateway: LinksGateway = {
  async openUrl(url) {
    await Linking.openURL(url);
  },
  async openInAppBrowser(url) {
    // Without an explicit browser, Android resolves a verified app link to this app again.
    const browsers =
      Platform.OS === 'android' ? await getCustomTabsSupportingBrowsersAsync() : undefined;
    await openBrowserAsync(url, {
      browserPackage: browsers?.preferredBrowserPackage ?? browsers?.browserPackages[0],
    });
  },
  openSettings: () => Linking.openSettings(),
  getInitialUrl: () => Linking.getInitialURL(),
  addUrlListener(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
  async shareText(message) {
    await Share.share({ message });
  },
  async composeSms(phoneE164, body) {
    const separator = Platform.OS === 'ios' ? '&' : '?';
    await Linking.openURL(`sms:${phoneE164}${separator}body=${encodeURIComponent(body)}`);
  },
  async copyText(text) {
    await setStringAsync(text);
  },
};
