import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExampleSentence, TargetLanguage } from '@/api/generated';
import { SpeakButton } from '@/components/speech/SpeakButton';
import { ExampleText } from '@/components/vocabulary/ExampleText';
import { Row, type TextProps } from '@/design-system';
import { stripEmphasis } from '@/domain/emphasis';
import { useLocalization } from '@/hooks/useLocalization';

interface ExampleRowProps extends Pick<TextProps, 'weight'> {
  example: ExampleSentence;
  targetLang: TargetLanguage;
  leading?: ReactNode;
}

export function ExampleRow({ example, targetLang, leading, weight }: ExampleRowProps): ReactNode {
  const { t } = useTranslation();
  const translation = useLocalization().findTranslation(example.translation);
  return (
    <Row gap="sm">
      {leading}
      <Row flex={1}>
        <ExampleText text={example.text} translation={translation} weight={weight} />
        <SpeakButton
          source={{ text: example.text, targetLang }}
          label={t('lesson.listenTo', { text: stripEmphasis(example.text) })}
        />
      </Row>
    </Row>
  );
}
