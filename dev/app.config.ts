import path from 'node:path';

import { type ConfigContext, type ExpoConfig, getConfig } from 'expo/config';

// The native development build comes from the root project; this project serves only JavaScript.
export default function createConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const { exp } = getConfig(path.dirname(projectRoot), { skipPlugins: true });
  const { name, slug, scheme, version, orientation, userInterfaceStyle } = exp;
  return {
    name,
    slug,
    scheme,
    version,
    orientation,
    userInterfaceStyle,
    platforms: ['ios', 'android', 'web'],
  };
}
