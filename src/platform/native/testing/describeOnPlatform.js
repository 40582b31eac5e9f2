import { Platform } from 'react-native';

/** Declare tests that exist only in the Jest project of `platformName`. */
export function describeOnPlatform(platformName, declareTests) {
  if (Platform.OS === platformName) {
    describe(`on ${platformName}`, declareTests);
  }
}
