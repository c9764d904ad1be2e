import arrowLeftIcon from '@iconify-icons/fluent/arrow-left-24-filled';
import arrowRightIcon from '@iconify-icons/fluent/arrow-right-24-filled';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { EmphasizedText } from '@/components/EmphasizedText';
import type { MascotPose } from '@/components/Mascot';
import { MascotHero } from '@/components/MascotHero';
import { Button, HeroPage, IconButton, Row, type TextProps } from '@/design-system';
import { getMaxWordLength } from '@/domain/wordLength';
import { useHardwareBack } from '@/hooks/useHardwareBack';

/** What the player supplies to each step. */
export interface StepControls {
  header: ReactNode;
  nextLabel: string;
  onNext: () => void;
  /** Absent on the first step. */
  onBack?: () => void;
}

/** The title shares its line with the mascot, so a long title or word needs smaller type. */
function getTitleVariant(title: string, fontScale: number): TextProps['variant'] {
  const scaledLength = title.length * fontScale;
  const scaledWordLength = getMaxWordLength(title) * fontScale;
  if (scaledLength <= 30 && scaledWordLength <= 11) return 'title';
  return scaledLength <= 50 && scaledWordLength <= 14 ? 'section' : 'cardTitle';
}

interface StepPageProps {
  controls: StepControls;
  pose: MascotPose;
  title: string;
  /** Shown in place of the buttons. */
  bottomPanel?: ReactNode;
  children: ReactNode;
}

/** A page of a lesson that teaches rather than asks. */
export function StepPage({
  controls: { header, nextLabel, onNext, onBack },
  pose,
  title,
  bottomPanel,
  children,
}: StepPageProps): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  useHardwareBack(onBack);

  const hero = (
    <MascotHero pose={pose}>
      <EmphasizedText
        role="heading"
        variant={getTitleVariant(title, fontScale)}
        weight="extrabold"
        maxFontSizeMultiplier={1.2}
      >
        {title}
      </EmphasizedText>
    </MascotHero>
  );
  const footer = (
    <Row gap="xs">
      {onBack && (
        <IconButton icon={arrowLeftIcon} size={56} label={t('common.back')} onPress={onBack} />
      )}
      <Button
        label={nextLabel}
        trailingIcon={arrowRightIcon}
        onPress={onNext}
        style={{ flex: 1 }}
      />
    </Row>
  );
  return (
    <HeroPage
      header={header}
      hero={hero}
      gap="sm"
      footer={!bottomPanel && footer}
      bottomPanel={bottomPanel}
    >
      {children}
    </HeroPage>
  );
}
