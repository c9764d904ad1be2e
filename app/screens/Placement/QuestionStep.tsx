import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlacementQuestionRead } from '@/api/generated';
import { MascotHero } from '@/components/MascotHero';
import { GapSentence } from '@/components/questions/GapSentence';
import { OptionList } from '@/components/questions/OptionList';
import { ClipPlayer } from '@/components/speech/ClipPlayer';
import { Button, Column, Entrance, HeroPage, Row, spacing, Text } from '@/design-system';
import { bindPunctuation } from '@/domain/punctuation';
import { GAP_MARKER } from '@/domain/questions';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useServices } from '@/services/context';

import type { PlacementActions } from './usePlacementAttempt';

interface QuestionStepProps {
  question: PlacementQuestionRead;
  header: ReactNode;
  actions: PlacementActions;
}

export function QuestionStep({ question, header, actions }: QuestionStepProps): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const hasMascot = !useIsShortWindow();
  const [selectedOption, setSelectedOption] = useState<string | null>(null);
  const { itemId, skill, prompt, options, clip } = question;

  function submitOption(option: string | null): void {
    if (actions.isSending) return;
    haptics.playPattern('tap');
    setSelectedOption(option);
    actions.sendAnswer({ itemId, option });
  }

  const footer = (
    <Row gap="xs">
      <Button
        variant="secondary"
        label={t('placement.unknownAnswer')}
        isLoading={actions.isSending && selectedOption === null}
        onPress={() => submitOption(null)}
      />
      <Button
        label={t('common.next')}
        disabled={selectedOption === null}
        isLoading={actions.isSending && selectedOption !== null}
        onPress={() => submitOption(selectedOption)}
        style={{ flex: 1 }}
      />
    </Row>
  );
  return (
    <HeroPage
      growingPart={hasMascot ? 'hero' : 'panel'}
      header={header}
      hero={hasMascot && <MascotHero pose={clip ? 'listening' : 'thinking'} />}
      footer={footer}
    >
      <Entrance style={{ gap: spacing.md }}>
        <Column gap="xs">
          <Text variant="label" color="brand">
            {t(`placement.skills.${skill}`)}
          </Text>
          {prompt.includes(GAP_MARKER) ? (
            <GapSentence text={prompt} value={selectedOption} variant="section" />
          ) : (
            <Text role="heading" variant="section">
              {bindPunctuation(prompt)}
            </Text>
          )}
        </Column>
        {clip && <ClipPlayer autoPlay hasSpeedToggle source={clip} />}
        <OptionList options={options} value={selectedOption} onChange={setSelectedOption} />
      </Entrance>
    </HeroPage>
  );
}
