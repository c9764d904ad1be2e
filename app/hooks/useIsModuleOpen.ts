import type { ModuleRead } from '@/api/generated';
import { isModuleFree } from '@/domain/access';
import { useAccountStore } from '@/stores/account';

import { useHasPremiumAccess } from './useAccount';

/** Returns a predicate that also works for the modules of an inactive course. */
export function useIsModuleOpen(): (module: ModuleRead) => boolean {
  const hasPremiumAccess = useHasPremiumAccess();
  const enrollments = useAccountStore((state) => state.enrollments);
  return (module) =>
    hasPremiumAccess ||
    enrollments.some(
      ({ targetLang, level }) => targetLang === module.targetLang && isModuleFree(module, level),
    );
}
