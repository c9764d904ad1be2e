import { resolveApiUrl } from '@/api/client';
import { showErrorToast } from '@/i18n/errorMessages';
import { useServices } from '@/services/context';

import { useLocalization } from './useLocalization';

export function useOpenWebPage(): (page: 'help' | 'privacy' | 'terms') => void {
  const { browser } = useServices();
  const { uiLanguage } = useLocalization();
  return (page) =>
    void browser.openUrl(resolveApiUrl(`/pages/${uiLanguage}/${page}`)).catch(showErrorToast);
}
