import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Level, type PlacementResult, type PlacementSkill } from '@/api/generated';
import { Column, ProgressBar, Row, Text } from '@/design-system';
import { MAX_SCORE } from '@/domain/pronunciation';
import { useLocalization } from '@/hooks/useLocalization';

const LEVELS = Object.values(Level);

interface SkillBarProps {
  skill: PlacementSkill;
  fraction: number;
  value: string;
}

function SkillBar({ skill, fraction, value }: SkillBarProps): ReactNode {
  const { t } = useTranslation();
  const label = t(`placement.skills.${skill}`);
  return (
    <Row gap="xs" accessible>
      <Text variant="bodySmall" weight="medium" color="secondary" style={styles.label}>
        {label}
      </Text>
      <Column flex={1} aria-hidden>
        <ProgressBar label={label} fraction={fraction} height={8} />
      </Column>
      <Text variant="bodySmall" weight="bold" align="right" style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

export function SkillBars({ result }: { result: PlacementResult }): ReactNode {
  const { formatNumber } = useLocalization();
  const { skillLevels, pronunciationScore } = result;
  return (
    <Column gap="sm">
      {skillLevels.map(({ skill, level }) => (
        <SkillBar
          key={skill}
          skill={skill}
          fraction={(LEVELS.indexOf(level) + 1) / LEVELS.length}
          value={level}
        />
      ))}
      {pronunciationScore !== null && (
        <SkillBar
          skill="speaking"
          fraction={pronunciationScore / MAX_SCORE}
          value={formatNumber(pronunciationScore / MAX_SCORE, { style: 'percent' })}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  label: { minWidth: '42%' },
  value: { minWidth: 48 },
});
