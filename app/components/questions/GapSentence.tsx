import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Span, Text, type TextColor, type TextProps } from '@/design-system';
import { bindPunctuation } from '@/domain/punctuation';
import { GAP_MARKER } from '@/domain/questions';

const EMPTY_GAP = '______';

interface GapSentenceProps extends Pick<TextProps, 'variant'> {
  /** A sentence with one gap marker. */
  text: string;
  value?: string | null;
  valueColor?: TextColor;
}

export function GapSentence({
  text,
  value,
  valueColor = 'brand',
  variant,
}: GapSentenceProps): ReactNode {
  const { t } = useTranslation();
  const [textBefore, textAfter] = bindPunctuation(text).split(GAP_MARKER);
  return (
    <Text
      role="heading"
      aria-label={[textBefore, textAfter].join(value || t('questions.gap'))}
      variant={variant}
    >
      {textBefore}
      <Span color={valueColor} style={{ textDecorationLine: value ? 'underline' : 'none' }}>
        {value || EMPTY_GAP}
      </Span>
      {textAfter}
    </Text>
  );
}
