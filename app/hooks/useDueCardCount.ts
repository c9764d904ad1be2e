import { useDeckSummary } from './useDeckSummary';

/** Returns undefined until the first result. */
export function useDueCardCount(): number | undefined {
  return useDeckSummary().data?.dueCount;
}
