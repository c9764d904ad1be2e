import { debounce } from 'es-toolkit';
import { useEffect, useMemo, useState } from 'react';

import { type Draft, type DraftState, EMPTY_DRAFT } from '@/components/chat/draft';
import { getDocument, saveDocument } from '@/database/documents';
import { useLocalMutation, useLocalQuery } from '@/hooks/useDatabase';

const SAVE_DELAY_MS = 400;

/** A draft that survives a restart. Its component needs a new `key` for another enrollment. */
export function useStoredDraft(enrollmentId: string): DraftState {
  const key = `tutorDraft:${enrollmentId}`;
  const [editedDraft, setEditedDraft] = useState<Draft>();
  const { data: storedDraft } = useLocalQuery([key], (connection) =>
    getDocument<Draft>(connection, key),
  );
  const { mutate: saveDraft } = useLocalMutation((connection, draft: Draft) =>
    saveDocument(connection, key, draft),
  );
  const scheduleSave = useMemo(() => debounce(saveDraft, SAVE_DELAY_MS), [saveDraft]);
  useEffect(() => scheduleSave.flush, [scheduleSave]);

  return {
    draft: editedDraft ?? storedDraft ?? EMPTY_DRAFT,
    setDraft(draft) {
      setEditedDraft(draft);
      scheduleSave(draft);
    },
  };
}
