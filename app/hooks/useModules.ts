import { listModules, type ModuleRead, type TargetLanguage } from '@/api/generated';

import { type QueryState, useCachedQuery } from './useCachedQuery';

/** Returns a course's modules with their lesson titles, in course order. */
export function useModules(targetLang: TargetLanguage): QueryState<ModuleRead[]> {
  return useCachedQuery(
    `modules/${targetLang}`,
    async (signal) => (await listModules({ query: { targetLang }, signal })).data,
  );
}
