import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getWordHelp, type WordHelpRead } from '@/api/generated';
import { useActiveEnrollment } from '@/hooks/useAccount';

export function useWordHelp(word: string | undefined): UseQueryResult<WordHelpRead> {
  const { targetLang } = useActiveEnrollment();
  return useQuery({
    queryKey: ['wordHelp', targetLang, word],
    queryFn: word
      ? async () => (await getWordHelp({ body: { word, targetLang } })).data
      : skipToken,
    staleTime: Infinity,
  });
}
