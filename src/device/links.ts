import { Linking, Platform } from 'react-native';
import type { LinkSource } from '@shared/device/deviceServices';
import { getIosHost } from './iosHost';

export const links: LinkSource = {
  getInitialUrl() {
    // Linking reads the app's launch options, which hold no URL under iOS's scene life cycle.
    return Platform.OS === 'ios' ? getIosHost().consumeLaunchUrl() : Linking.getInitialURL();
  },
  onUrl(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
