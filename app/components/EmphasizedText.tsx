import type { ReactNode } from 'react';

import { Span, Text, type TextProps } from '@/design-system';
import { parseEmphasis } from '@/domain/emphasis';
import { bindPunctuation } from '@/domain/punctuation';

interface EmphasizedTextProps extends TextProps {
  children: string;
  emphasis?: Pick<TextProps, 'color' | 'weight' | 'style'>;
}

/** Renders the parts between ** markers with `emphasis`. Not for text that a learner wrote. */
export function EmphasizedText({
  children,
  emphasis = { weight: 'bold' },
  ...props
}: EmphasizedTextProps): ReactNode {
  return (
    <Text {...props}>
      {parseEmphasis(bindPunctuation(children)).map(({ text, isEmphasized }, index) =>
        isEmphasized ? (
          <Span key={index} {...emphasis}>
            {text}
          </Span>
        ) : (
          text
        ),
      )}
    </Text>
  );
}
