import { useQuery } from '@tanstack/react-query';

import type { ScenarioRead } from '@/api/generated';
import { listScenariosOptions } from '@/api/generated/@tanstack/react-query.gen';
import { useActiveEnrollment } from '@/hooks/useAccount';
import type { QueryState } from '@/hooks/useCachedQuery';

/** Returns the scenarios for the learner's goal first, and each group by level. */
export function useScenarios(): QueryState<ScenarioRead[]> {
  const { targetLang } = useActiveEnrollment();
  return useQuery(listScenariosOptions({ query: { targetLang } }));
}
