import arrowLeftIcon from '@iconify-icons/fluent/arrow-left-24-filled';
import airplanePicture from '@iconify-icons/fluent-emoji-flat/airplane';
import briefcasePicture from '@iconify-icons/fluent-emoji-flat/briefcase';
import housePicture from '@iconify-icons/fluent-emoji-flat/house-with-garden';
import memoPicture from '@iconify-icons/fluent-emoji-flat/memo';
import parrotPicture from '@iconify-icons/fluent-emoji-flat/parrot';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Goal, TargetLanguage } from '@/api/generated';
import { createEnrollmentMutation } from '@/api/generated/@tanstack/react-query.gen';
import { Flag } from '@/components/Flag';
import { MascotHero } from '@/components/MascotHero';
import {
  Button,
  HeroPage,
  Icon,
  IconButton,
  type IconData,
  OptionCard,
  Row,
  spacing,
  Text,
} from '@/design-system';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { showErrorToast } from '@/i18n/errorMessages';
import type { ScreenProps } from '@/navigators/types';
import { useAccountStore } from '@/stores/account';
import { switchCourse } from '@/sync/account';
import { endSession } from '@/sync/session';

const GOAL_PICTURES: Record<Goal, IconData> = {
  travel: airplanePicture,
  work: briefcasePicture,
  relocation: housePicture,
  exam: memoPicture,
  fluency: parrotPicture,
};

export function LanguagePickScreen({ navigation }: ScreenProps<'LanguagePick'>): ReactNode {
  const { t } = useTranslation();
  const isNarrowWindow = useIsNarrowWindow();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [targetLang, setTargetLang] = useState<TargetLanguage>();
  const [goal, setGoal] = useState<Goal>();
  const isPlacementDone = useAccountStore((state) =>
    state.enrollments.some(
      (enrollment) => enrollment.targetLang === targetLang && enrollment.placementDone,
    ),
  );
  const enroll = useMutation({
    ...createEnrollmentMutation(),
    onSuccess(enrollment) {
      switchCourse(enrollment);
      navigation.reset({
        routes: enrollment.placementDone
          ? [{ name: 'Tabs' }]
          : [{ name: 'Tabs' }, { name: 'Placement' }],
      });
    },
    onError: showErrorToast,
  });

  function selectLanguage(language: TargetLanguage): void {
    setTargetLang(language);
    // On a small phone, the goals start below the footer.
    if (!goal) scrollViewRef.current?.scrollToEnd();
  }

  // Before the first course, the previous step is signing in.
  const goBack = (): void => (navigation.canGoBack() ? navigation.goBack() : endSession());

  return (
    <HeroPage
      gap="sm"
      growingPart="hero"
      scrollViewRef={scrollViewRef}
      header={<IconButton icon={arrowLeftIcon} label={t('common.back')} onPress={goBack} />}
      hero={
        <MascotHero pose="thinking">
          <Text role="heading" variant="title">
            {t('languagePick.title')}
          </Text>
        </MascotHero>
      }
      footer={
        <Button
          label={isPlacementDone ? t('common.continue') : t('languagePick.submit')}
          disabled={!targetLang || !goal}
          isLoading={enroll.isPending}
          onPress={() => targetLang && goal && enroll.mutate({ body: { targetLang, goal } })}
        />
      }
    >
      <Text role="heading" variant="cardTitle">
        {t('languagePick.languageHeading')}
      </Text>
      <Row wrap gap="xs" align="stretch" role="radiogroup">
        {Object.values(TargetLanguage).map((language) => (
          <OptionCard
            key={language}
            state={language === targetLang ? 'selected' : 'idle'}
            onPress={() => selectLanguage(language)}
            style={styles.language}
          >
            <Flag language={language} />
            <Text variant="bodySmall" weight="semibold" numberOfLines={1} adjustsFontSizeToFit>
              {t(`common.languages.${language}`)}
            </Text>
          </OptionCard>
        ))}
      </Row>
      <Text role="heading" variant="cardTitle" style={styles.goalHeading}>
        {t('languagePick.goalHeading')}
      </Text>
      <Row wrap gap="xs" align="stretch" role="radiogroup">
        {Object.values(Goal).map((option) => (
          <OptionCard
            key={option}
            state={option === goal ? 'selected' : 'idle'}
            onPress={() => setGoal(option)}
            style={[styles.goal, { flexBasis: isNarrowWindow ? '45%' : '30%' }]}
          >
            <Icon icon={GOAL_PICTURES[option]} size={40} />
            <Text variant="bodySmall" weight="semibold" align="center">
              {t(`languagePick.goals.${option}`)}
            </Text>
          </OptionCard>
        ))}
      </Row>
    </HeroPage>
  );
}

const styles = StyleSheet.create({
  language: {
    flexBasis: '45%',
    flexGrow: 1,
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.xs,
    paddingRight: 0,
  },
  goalHeading: { paddingTop: spacing.xs },
  goal: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xxs,
  },
});
