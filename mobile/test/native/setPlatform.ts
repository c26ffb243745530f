import { Platform } from 'react-native';

export function setPlatform(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
}
