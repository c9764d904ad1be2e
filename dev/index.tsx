/** Development entry point: the app with stand-ins for what a development machine lacks. */
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { App } from '@/App';
import type { Services } from '@/services/types';

// Each module imports packages that fail to load on the other platform.
/* eslint-disable @typescript-eslint/no-require-imports */
const services: Services =
  Platform.OS === 'web'
    ? require('./browser/services').browserServices
    : require('./phoneServices').phoneServices;

registerRootComponent(() => <App services={services} />);
