import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { MissingRecordSheet } from '@/components/sheet/missing-record-sheet';
import { createId } from '@/domain/records/ids';
import { useRecord } from '@/screens/shared/use-record';
import { useAppSelector } from '@/store/hooks';
import { templateProposal } from '@/store/strength';

import { TemplateForm } from './template-form';

/** `id` is a stored template's, the proposal's, or "new". */
export function TemplateEditorScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const stored = useRecord('template', id);
  const proposal = useAppSelector(templateProposal.select);
  const [emptyTemplate] = useState(() => ({ id: createId(), name: '', items: [] }));
  const template = id === 'new' ? emptyTemplate : (stored ?? (proposal?.id === id && proposal));
  if (!template) return <MissingRecordSheet name="Template" />;
  return (
    <TemplateForm template={template} isStored={stored !== undefined} draftKey={`template:${id}`} />
  );
}
