import lightbulbIcon from '@iconify-icons/fluent/lightbulb-24-filled';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScenarioGoalRead } from '@/api/generated';
import { Sheet } from '@/components/Sheet';
import { SpeakButton } from '@/components/speech/SpeakButton';
import { Button, IconButton, ListGroup, ListRow } from '@/design-system';
import { bindPunctuation } from '@/domain/punctuation';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useLocalization } from '@/hooks/useLocalization';

/** Opens the sentences that complete `goal`. */
export function HintButton({ goal }: { goal: ScenarioGoalRead }): ReactNode {
  const { t } = useTranslation();
  const { localizeText } = useLocalization();
  const [isOpen, setIsOpen] = useState(false);
  const isNarrowWindow = useIsNarrowWindow();
  const action = {
    icon: lightbulbIcon,
    label: t('tutor.scenario.hint'),
    onPress: () => setIsOpen(true),
  };

  return (
    <>
      {isNarrowWindow ? (
        <IconButton {...action} />
      ) : (
        <Button size="small" variant="secondary" {...action} />
      )}
      <Sheet title={t('tutor.scenario.hintTitle')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <ListGroup title={localizeText(goal.title)}>
          {goal.hints.map(({ text, translation }) => (
            <ListRow
              key={text}
              title={bindPunctuation(text)}
              subtitle={translation ?? undefined}
              trailing={<SpeakButton source={{ text }} />}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
