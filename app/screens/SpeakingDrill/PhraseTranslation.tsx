import type { ReactNode } from 'react';

import type { DrillPhrase } from '@/api/generated';
import { Text } from '@/design-system';
import { useLocalization } from '@/hooks/useLocalization';

export function PhraseTranslation({ phrase }: { phrase: DrillPhrase }): ReactNode {
  const translation = useLocalization().findTranslation(phrase.translation);
  if (!translation) return null;
  return (
    <Text color="secondary" align="center">
      {translation}
    </Text>
  );
}
