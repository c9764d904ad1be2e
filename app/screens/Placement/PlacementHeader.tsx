import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlacementAttemptRead } from '@/api/generated';
import { skipPlacementMutation } from '@/api/generated/@tanstack/react-query.gen';
import { FlowHeader } from '@/components/Headers';
import { ConfirmSheet } from '@/components/Sheet';
import { Button } from '@/design-system';
import { useActiveEnrollment } from '@/hooks/useAccount';
import { showErrorToast } from '@/i18n/errorMessages';
import { storeEnrollment } from '@/stores/account';

function SkipButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const enrollment = useActiveEnrollment();
  const [isConfirmationOpen, setIsConfirmationOpen] = useState(false);
  const skip = useMutation(skipPlacementMutation());

  function skipTest(): void {
    skip.mutate(
      { body: { enrollmentId: enrollment.id } },
      {
        onSuccess() {
          storeEnrollment({ ...enrollment, placementDone: true });
          navigation.goBack();
        },
        onError: showErrorToast,
      },
    );
  }

  return (
    <>
      <Button
        size="small"
        variant="secondary"
        label={t('placement.skip.label')}
        onPress={() => setIsConfirmationOpen(true)}
      />
      <ConfirmSheet
        isOpen={isConfirmationOpen}
        isLoading={skip.isPending}
        title={t('placement.skip.title')}
        message={t('placement.skip.message')}
        confirmLabel={t('placement.skip.confirm', { level: enrollment.level })}
        onClose={() => setIsConfirmationOpen(false)}
        onConfirm={skipTest}
      />
    </>
  );
}

/** Closing needs no confirmation, because the server keeps every answer. */
export function PlacementHeader({ attempt }: { attempt: PlacementAttemptRead }): ReactNode {
  const { t } = useTranslation();
  const { answeredCount, itemCount } = attempt;
  return (
    <FlowHeader
      title={t('placement.title')}
      subtitle={t('placement.position', { position: answeredCount + 1, itemCount })}
      progress={{ fraction: answeredCount / itemCount }}
      trailing={<SkipButton />}
    />
  );
}
