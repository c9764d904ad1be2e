import arrowLeftIcon from '@iconify-icons/fluent/arrow-left-24-filled';
import arrowRightIcon from '@iconify-icons/fluent/arrow-right-24-filled';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmphasizedText } from '@/components/EmphasizedText';
import type { MascotPose } from '@/components/Mascot';
import { MascotHero } from '@/components/MascotHero';
import { Button, HeroPage, IconButton, Row, type TextProps } from '@/design-system';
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
function getTitleVariant(title: string): TextProps['variant'] {
  const maxWordLength = Math.max(...title.split(/[ -]/).map((word) => word.length));
  if (title.length <= 30 && maxWordLength <= 11) return 'title';
  return title.length <= 50 && maxWordLength <= 14 ? 'section' : 'cardTitle';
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
  useHardwareBack(onBack);

  const hero = (
    <MascotHero pose={pose}>
      <EmphasizedText role="heading" variant={getTitleVariant(title)} weight="extrabold">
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
