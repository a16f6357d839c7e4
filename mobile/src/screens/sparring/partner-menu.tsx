import { router } from 'expo-router';
import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { useShowToast } from '@/components/feedback/toast-context';
import { ActionMenu, type MenuAction } from '@/components/sheet/action-menu';
import { closeSheet } from '@/components/sheet/sheet';
import { buildDeletion } from '@/domain/records/changes';
import { buildMergeChanges, findMergeProblem } from '@/domain/sparring/partners';
import { useRecordWriter } from '@/screens/shared/use-record-writer';
import { useAppSelector } from '@/store/hooks';
import { selectPartners } from '@/store/sparring';
import type { Partner } from '@/types/records';

import { OptionListSheet } from './option-list-sheet';

/** Edit, merge and delete. */
export function PartnerMenu({ partner }: { partner: Partner }): ReactElement {
  const writer = useRecordWriter();
  const showToast = useShowToast();
  const otherPartners = useAppSelector(selectPartners).filter(({ id }) => id !== partner.id);
  const [isMerging, setIsMerging] = useState(false);

  async function mergeInto(targetId: string): Promise<void> {
    const target = otherPartners.find(({ id }) => id === targetId);
    if (!target) return;
    const problem = findMergeProblem(partner, target);
    if (problem) showToast({ message: problem, isError: true });
    else
      await writer.saveWithUndo(buildMergeChanges(partner, target), `Merged into ${target.name}`);
  }

  async function deletePartner(): Promise<void> {
    closeSheet();
    await writer.saveWithUndo(
      [buildDeletion('partner', partner.id)],
      'Partner deleted, notes kept',
    );
  }

  const mergeAction = {
    label: 'Merge with another partner',
    icon: Merge,
    onPress: () => setIsMerging(true),
  };
  const actions: MenuAction[] = [
    {
      label: 'Edit partner',
      icon: Pencil,
      onPress: () => router.push(`/partners/edit?id=${partner.id}`),
    },
    ...(otherPartners.length > 0 ? [mergeAction] : []),
    { label: 'Delete partner', icon: Trash, onPress: deletePartner, isDestructive: true },
  ];
  return (
    <>
      <ActionMenu title={partner.name} actions={actions} />
      {isMerging ? (
        <OptionListSheet
          title="Merge partners"
          notice={{
            title: `Who is ${partner.name}?`,
            message: 'Every note moves to the partner you choose, whose name is kept.',
          }}
          options={otherPartners.map(({ id, name }) => ({ value: id, label: name }))}
          onSelect={mergeInto}
          onDismiss={() => setIsMerging(false)}
        />
      ) : null}
    </>
  );
}
