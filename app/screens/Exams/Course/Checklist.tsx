import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExamChecklistEntry } from '@/api/generated';
import { getDocument, saveDocument } from '@/database/documents';
import { Badge, Column, OptionRow, Row, Text } from '@/design-system';
import { useLocalMutation, useLocalQuery } from '@/hooks/useDatabase';
import type { SqlConnection } from '@/services/sqlite';

const DOCUMENT_KEY = 'examChecklist';

async function listCheckedIds(connection: SqlConnection): Promise<string[]> {
  return (await getDocument<string[]>(connection, DOCUMENT_KEY)) ?? [];
}

async function toggleEntry(connection: SqlConnection, id: string): Promise<void> {
  await saveDocument(connection, DOCUMENT_KEY, xor(await listCheckedIds(connection), [id]));
}

export function Checklist({ entries }: { entries: ExamChecklistEntry[] }): ReactNode {
  const { t } = useTranslation();
  const { data: checkedIds = [] } = useLocalQuery([DOCUMENT_KEY], listCheckedIds);
  const toggle = useLocalMutation(toggleEntry);
  const checkedCount = entries.filter(({ id }) => checkedIds.includes(id)).length;
  return (
    <Column gap="xs">
      <Row gap="xs" justify="space-between">
        <Text role="heading" variant="section">
          {t('exams.guides.checklist')}
        </Text>
        <Badge
          tone={checkedCount === entries.length ? 'success' : 'brand'}
          label={`${checkedCount} / ${entries.length}`}
        />
      </Row>
      {entries.map(({ id, text }) => (
        <OptionRow
          key={id}
          role="checkbox"
          label={text}
          state={checkedIds.includes(id) ? 'correct' : 'idle'}
          onPress={() => toggle.mutate(id)}
        />
      ))}
    </Column>
  );
}
