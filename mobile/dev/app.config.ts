import type { ExpoConfig } from 'expo/config';

import { version } from '../package.json';

const config: ExpoConfig = {
  name: 'Roundbook',
  slug: 'roundbook',
  scheme: 'roundbook',
  version,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
};

export default config;
