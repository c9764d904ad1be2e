import newChatIcon from '@iconify-icons/fluent/chat-add-24-filled';
import { useMutation, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ChatMessageRead, ChatThreadRead } from '@/api/generated';
import {
  createTutorThreadMutation,
  listTutorTopicsOptions,
  switchTutorTopicMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import { getPicture } from '@/components/pictures';
import { ConfirmSheet, Sheet, type SheetControlProps } from '@/components/Sheet';
import { SectionFallback } from '@/components/states/SectionFallback';
import { Button, Column, Icon, OptionCard, Row, spacing, Spinner, Text } from '@/design-system';
import { useLocalization } from '@/hooks/useLocalization';
import { showErrorToast } from '@/i18n/errorMessages';

const PICTURE_SIZE = 32;

interface TopicGridProps {
  thread: ChatThreadRead;
  onTopicOpen: (message: ChatMessageRead) => void;
}

function TopicGrid({ thread, onTopicOpen }: TopicGridProps): ReactNode {
  const { t } = useTranslation();
  const { localizeText } = useLocalization();
  const topicsQuery = useQuery(listTutorTopicsOptions());
  const { mutate, isPending, variables } = useMutation({
    ...switchTutorTopicMutation(),
    onSuccess: onTopicOpen,
    onError: showErrorToast,
  });

  if (!topicsQuery.data) {
    return (
      <SectionFallback title={t('tutor.topics.open')} query={topicsQuery} skeletonHeight={320} />
    );
  }
  return (
    <Row wrap role="radiogroup" gap="xs" align="stretch">
      {topicsQuery.data.map(({ id: topicId, title, picture }) => (
        <OptionCard
          key={topicId}
          state={topicId === thread.topicId ? 'selected' : 'idle'}
          disabled={isPending}
          onPress={() =>
            mutate({ path: { threadId: thread.id }, body: { id: randomUUID(), topicId } })
          }
          style={styles.topic}
        >
          <Column justify="center" style={styles.picture}>
            {isPending && variables.body.topicId === topicId ? (
              <Spinner />
            ) : (
              <Icon icon={getPicture(picture)} size={PICTURE_SIZE} />
            )}
          </Column>
          <Text variant="bodySmall" weight="semibold" align="center">
            {localizeText(title)}
          </Text>
        </OptionCard>
      ))}
    </Row>
  );
}

interface TopicSheetProps extends TopicGridProps, SheetControlProps {
  onThreadCreate: () => unknown;
}

export function TopicSheet({
  thread,
  onTopicOpen,
  onThreadCreate,
  ...sheetProps
}: TopicSheetProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const creation = useMutation({
    ...createTutorThreadMutation(),
    onSuccess: () => onThreadCreate(),
    onError: showErrorToast,
  });

  function requestConfirmation(): void {
    sheetProps.onClose();
    setIsConfirming(true);
  }

  const footer = (
    <Button
      variant="secondary"
      icon={newChatIcon}
      label={t('tutor.restart.title')}
      onPress={requestConfirmation}
    />
  );
  return (
    <>
      <Sheet title={t('tutor.topics.title')} footer={footer} {...sheetProps}>
        <TopicGrid thread={thread} onTopicOpen={onTopicOpen} />
      </Sheet>
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('tutor.restart.title')}
        message={t('tutor.restart.message')}
        confirmLabel={t('tutor.restart.confirm')}
        isLoading={creation.isPending}
        onConfirm={() => creation.mutate({ body: { enrollmentId: thread.enrollmentId } })}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  topic: {
    flexGrow: 1,
    flexBasis: '45%',
    alignItems: 'center',
    gap: spacing.xxs,
    padding: spacing.xs,
  },
  picture: { height: PICTURE_SIZE },
});
