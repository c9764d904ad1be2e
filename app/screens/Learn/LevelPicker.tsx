import checkmarkIcon from '@iconify-icons/fluent/checkmark-24-filled';
import lockIcon from '@iconify-icons/fluent/lock-closed-24-filled';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Level } from '@/api/generated';
import { LevelPill } from '@/components/courses/LevelPill';
import { Row, Touchable } from '@/design-system';
import { type CourseProgress, getLevelCompletion } from '@/domain/courseProgress';
import { useIsModuleOpen } from '@/hooks/useIsModuleOpen';

const STATUS_STYLES = {
  open: {},
  locked: { icon: lockIcon, color: 'secondary' },
  finished: { icon: checkmarkIcon, color: 'success' },
} as const;

interface LevelPickerProps {
  progress: CourseProgress;
  value: Level;
  onChange: (level: Level) => void;
}

export function LevelPicker({ progress, value, onChange }: LevelPickerProps): ReactNode {
  const { t } = useTranslation();
  const isModuleOpen = useIsModuleOpen();

  function getLevelStatus(level: Level): keyof typeof STATUS_STYLES {
    if (getLevelCompletion(progress, level).fraction === 1) return 'finished';
    const modules = progress.modules.filter((module) => module.level === level);
    return modules.length === 0 || modules.some(isModuleOpen) ? 'open' : 'locked';
  }

  return (
    <Row role="radiogroup" aria-label={t('courses.level')} gap="xxs">
      {Object.values(Level).map((level) => {
        const status = getLevelStatus(level);
        return (
          <Touchable
            key={level}
            role="radio"
            aria-label={t(`courses.statusLabels.${status}`, { title: level })}
            aria-checked={level === value}
            onPress={() => onChange(level)}
            style={styles.option}
          >
            <LevelPill level={level} isSelected={level === value} {...STATUS_STYLES[status]} />
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1, flexDirection: 'row' },
});
