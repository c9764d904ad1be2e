import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScenarioRead } from '@/api/generated';
import { FlowHeader } from '@/components/Headers';
import { useLocalization } from '@/hooks/useLocalization';

interface ScenarioHeaderProps {
  scenario: ScenarioRead;
  trailing?: ReactNode;
}

export function ScenarioHeader({ scenario, trailing }: ScenarioHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { localizeText } = useLocalization();
  const subtitle = `${t('practice.scenarios.label')} · ${scenario.level}`;
  return (
    <FlowHeader title={localizeText(scenario.title)} subtitle={subtitle} trailing={trailing} />
  );
}
