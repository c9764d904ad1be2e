import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { nativeServices } from '@/services/native';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');

const services = { ...nativeServices, apiUrl };

registerRootComponent(() => <App services={services} />);
