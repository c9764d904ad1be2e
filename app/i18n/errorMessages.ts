import { getErrorCode } from '@/api/errors';
import { showToast } from '@/stores/toast';

import { i18n } from '.';
import { SECTIONS } from './sections';

function hasMessage(code: string): code is keyof typeof SECTIONS.errors.en {
  return code in SECTIONS.errors.en;
}

/** Returns what the learner should know about `error`, in the interface language. */
export function getErrorMessage(error: unknown): string {
  const code = getErrorCode(error);
  return i18n.t(`errors.${hasMessage(code) ? code : 'unknown'}`);
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), 'danger');
}
