import lockIcon from '@iconify-icons/fluent/lock-closed-24-filled';
import { useNavigation } from '@react-navigation/native';
import { minutesInHour } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { TutorUsageRead } from '@/api/generated';
import { InputBar } from '@/components/chat/InputBar';
import { Mascot } from '@/components/Mascot';
import { Button, Card, Column, Halo, IconButton, spacing, Text } from '@/design-system';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';

export function DailyLimitCard({ usage }: { usage: TutorUsageRead }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isShortWindow = useIsShortWindow();
  return (
    <Card style={styles.card}>
      {!isShortWindow && (
        <Card fill="lemon" style={styles.artwork}>
          <Halo diameter={300}>
            <Mascot pose="sleeping" size={190} />
          </Halo>
        </Card>
      )}
      <Column gap="xxs" style={styles.text}>
        <Text role="heading" variant="section" weight="extrabold" align="center">
          {t('tutor.limit.title', { limit: usage.dailyLimit })}
        </Text>
        <Text variant="bodySmall" color="secondary" align="center">
          {t('tutor.limit.message')}
        </Text>
        <Button
          label={t('tutor.limit.upgrade')}
          onPress={() => navigation.navigate('Paywall')}
          style={styles.button}
        />
      </Column>
    </Card>
  );
}

export function LockedInput({ usage }: { usage: TutorUsageRead }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const totalMinutes = Math.max(
    1,
    differenceInMinutes(usage.resetsAt, useCurrentTime(), { roundingMethod: 'ceil' }),
  );
  const hours = Math.floor(totalMinutes / minutesInHour);
  const minutes = totalMinutes % minutesInHour;
  const resetLabel =
    hours > 0
      ? t('tutor.limit.resetInHours', { hours, minutes })
      : t('tutor.limit.resetInMinutes', { minutes });
  return (
    <InputBar>
      <Text color="secondary" style={styles.resetLabel}>
        {resetLabel}
      </Text>
      <IconButton
        size={48}
        icon={lockIcon}
        label={t('tutor.unlock')}
        onPress={() => navigation.navigate('Paywall')}
      />
    </InputBar>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  artwork: { height: 150, padding: 0, borderRadius: 0 },
  text: { padding: spacing.md },
  button: { marginTop: spacing.xs },
  resetLabel: { flex: 1, paddingVertical: spacing.xxs },
});
