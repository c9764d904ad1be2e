import addIcon from '@iconify-icons/fluent/add-24-filled';
import chevronDownIcon from '@iconify-icons/fluent/chevron-down-24-filled';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  Card,
  Column,
  Icon,
  MIN_TOUCH_SIZE,
  OptionRow,
  spacing,
  Text,
} from '@/design-system';
import { useActiveEnrollment } from '@/hooks/useAccount';
import { useAccountStore } from '@/stores/account';
import { switchCourse } from '@/sync/account';

import { Flag } from '../Flag';
import { Sheet, type SheetControlProps } from '../Sheet';

export function CourseSheet({ isOpen, onClose }: SheetControlProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const enrollments = useAccountStore((state) => state.enrollments);

  function openLanguagePick(): void {
    onClose();
    navigation.navigate('LanguagePick');
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('common.courseSwitcher.title')}
      footer={
        <Button
          variant="secondary"
          icon={addIcon}
          label={t('common.courseSwitcher.add')}
          onPress={openLanguagePick}
        />
      }
    >
      <Column role="radiogroup" gap="xs">
        {enrollments.map((enrollment) => (
          <OptionRow
            key={enrollment.id}
            label={t(`common.languages.${enrollment.targetLang}`)}
            description={t('common.courseSwitcher.level', { level: enrollment.level })}
            state={enrollment.active ? 'selected' : 'idle'}
            trailing={<Flag language={enrollment.targetLang} size={32} />}
            onPress={() => {
              switchCourse(enrollment);
              onClose();
            }}
          />
        ))}
      </Column>
    </Sheet>
  );
}

/** The active course's flag and level, for a tab's header. */
export function CourseSwitcher(): ReactNode {
  const { t } = useTranslation();
  const { targetLang, level } = useActiveEnrollment();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t('common.courseSwitcher.label', {
    language: t(`common.languages.${targetLang}`),
    level,
  });

  return (
    <>
      <Card aria-label={label} onPress={() => setIsSheetOpen(true)} style={styles.button}>
        <Flag language={targetLang} size={26} />
        <Text weight="bold">{level}</Text>
        <Icon icon={chevronDownIcon} size={16} color="secondary" />
      </Card>
      <CourseSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 0,
    paddingHorizontal: 10,
  },
});
