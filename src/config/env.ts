import { RELAY_URL } from '@env';
import { parseBuildSettings, type BuildSettings } from './buildSettings';

export function readBuildSettings(): BuildSettings {
  // releaseSettingsPlugin.js evaluates this call's first argument while bundling a release.
  return parseBuildSettings({ RELAY_URL }, __DEV__ ? 'debug' : 'release');
}
