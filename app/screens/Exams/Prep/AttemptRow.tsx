import hourglassIcon from '@iconify-icons/fluent/hourglass-24-filled';
import playIcon from '@iconify-icons/fluent/play-24-filled';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExamAttemptSummary } from '@/api/generated';
import { ListRow } from '@/design-system';

import { Avatar } from '../Avatar';
import { useExamFormat } from '../useExamFormat';

interface AttemptRowProps extends Pick<ComponentProps<typeof ListRow>, 'trailing' | 'onPress'> {
  attempt: ExamAttemptSummary;
  /** Defaults to what was taken: the whole test or one section. */
  title?: string;
}

export function AttemptRow({ attempt, title, ...rowProps }: AttemptRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatBand, formatDay } = useExamFormat();
  const { sections, state, result, startedAt, finishedAt } = attempt;
  const section = sections.length === 1 ? sections[0]?.section : undefined;
  const scope = section ? t(`exams.sections.${section}`) : t('exams.tests.wholeTest');
  const status = t(`exams.states.${state}`, { date: formatDay(finishedAt ?? startedAt) });
  const avatar = result ? (
    <Avatar tone="success" content={formatBand(result.total)} />
  ) : (
    <Avatar tone="warning" content={state === 'submitted' ? hourglassIcon : playIcon} />
  );
  return (
    <ListRow
      leading={avatar}
      title={title ?? scope}
      subtitle={title && section ? `${scope} · ${status}` : status}
      {...rowProps}
    />
  );
}
