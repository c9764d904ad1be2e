import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExampleSentence, TargetLanguage } from '@/api/generated';
import { EmphasizedText } from '@/components/EmphasizedText';
import { SpeakButton } from '@/components/speech/SpeakButton';
import { Column, Row, type TextProps } from '@/design-system';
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
        <Column flex={1}>
          <EmphasizedText weight={weight} emphasis={{ color: 'brand', weight: 'bold' }}>
            {example.text}
          </EmphasizedText>
          {translation !== undefined && (
            <EmphasizedText variant="bodySmall" color="secondary">
              {translation}
            </EmphasizedText>
          )}
        </Column>
        <SpeakButton
          source={{ text: example.text, targetLang }}
          label={t('lesson.listenTo', { text: stripEmphasis(example.text) })}
        />
      </Row>
    </Row>
  );
}
