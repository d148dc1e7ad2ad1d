import * as Linking from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { linksGateway } from './links';

jest.mock('expo-linking', () => ({ addEventListener: jest.fn(), openURL: jest.fn() }));
jest.mock('expo-web-browser', () => ({
  getCustomTabsSupportingBrowsersAsync: async () => ({ browserPackages: ['com.android.chrome'] }),
  openBrowserAsync: jest.fn(),
}));

const INVITATION_URL = 'https://gibyeol.example/i/token';

describe('linksGateway', () => {
  it('encodes an SMS draft with the separator of the platform', async () => {
    await linksGateway.composeSms('+821023456789', 'A&B #1');

    expect(Linking.openURL).toHaveBeenCalledWith(
      Platform.select({
        ios: 'sms:+821023456789&body=A%26B%20%231',
        android: 'sms:+821023456789?body=A%26B%20%231',
      }),
    );
  });

  it('names a browser on Android, so that an app link does not return to the app', async () => {
    await linksGateway.openInAppBrowser(INVITATION_URL);

    expect(openBrowserAsync).toHaveBeenCalledWith(INVITATION_URL, {
      browserPackage: Platform.select({ android: 'com.android.chrome' }),
    });
  });

  it('passes the URL of an incoming link to the listener', () => {
    const listener = jest.fn();
    linksGateway.addUrlListener(listener);

    jest.mocked(Linking.addEventListener).mock.lastCall![1]({ url: INVITATION_URL });

    expect(listener).toHaveBeenCalledWith(INVITATION_URL);
  });
});
