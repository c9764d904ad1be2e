import type { ReactNode } from 'react';

import { Column, type TextProps } from '@/design-system';

import { EmphasizedText } from '../EmphasizedText';

interface ExampleTextProps extends Pick<TextProps, 'variant' | 'weight'> {
  text: string;
  translation: string | undefined;
}

/** An example sentence with its word highlighted, above its translation. It fills a Row. */
export function ExampleText({ text, translation, ...textProps }: ExampleTextProps): ReactNode {
  return (
    <Column flex={1}>
      <EmphasizedText emphasis={{ color: 'brand', weight: 'bold' }} {...textProps}>
        {text}
      </EmphasizedText>
      {translation !== undefined && (
        <EmphasizedText variant="bodySmall" color="secondary">
          {translation}
        </EmphasizedText>
      )}
    </Column>
  );
}
