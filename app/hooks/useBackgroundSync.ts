import { useEffect } from 'react';

import { useServices } from '@/services/context';
import { startSyncScheduler } from '@/sync/scheduler';

import { useDatabase } from './useDatabase';

export function useBackgroundSync(): void {
  const services = useServices();
  const database = useDatabase();
  useEffect(() => startSyncScheduler(services, database), [services, database]);
}
