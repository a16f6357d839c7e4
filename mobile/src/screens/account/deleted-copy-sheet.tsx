import { noop } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import { useAccountManager } from '@/account/account-manager-context';
import { exportDeletedCopy } from '@/account/export/export-data';
import type { AccountIdentity } from '@/account/local-accounts';
import { Button } from '@/components/controls/button';
import { ButtonRow } from '@/components/controls/button-row';
import { useShowToast } from '@/components/feedback/toast-context';
import { Card } from '@/components/layout/card';
import { ModalSheet } from '@/components/sheet/modal-sheet';
import { PageTitle } from '@/components/text/page-title';

import { ExportRow } from './export-row';
import { useDataExport } from './use-data-export';

const ERASE_ERROR = "Couldn't erase all of it. Roundbook will finish the next time it opens.";

interface DeletedCopySheetProps {
  identity: AccountIdentity;
  onClose: () => void;
}

/** Offers to export or erase the data of an account that was deleted on another phone. */
export function DeletedCopySheet({ identity, onClose }: DeletedCopySheetProps): ReactElement {
  const manager = useAccountManager();
  const showToast = useShowToast();
  const [step, setStep] = useState<'choosing' | 'confirming' | 'erasing'>('choosing');
  const dataExport = useDataExport((onProgress) =>
    exportDeletedCopy(manager.services, identity, onProgress),
  );

  async function eraseCopy(): Promise<void> {
    setStep('erasing');
    const isComplete = await manager.eraseDeletedCopy(identity);
    showToast({ message: isComplete ? 'Copy erased' : ERASE_ERROR, isError: !isComplete });
    onClose();
  }

  // The confirmation is a step, not a dialog: iOS cannot dismiss two modals at once.
  const isChoosing = step === 'choosing';
  // The export holds the copy's database open, which would fail a later erasure.
  const isExporting = dataExport.progress !== null;
  const footer = isChoosing ? (
    <ButtonRow>
      <Button label="Keep for now" isDisabled={isExporting} variant="secondary" onPress={onClose} />
      <Button
        label="Erase copy"
        variant="danger"
        isDisabled={isExporting}
        onPress={() => setStep('confirming')}
      />
    </ButtonRow>
  ) : (
    // Cancel takes the position of "Erase copy", so a double tap erases nothing.
    <ButtonRow>
      <Button
        label="Erase forever"
        variant="danger"
        isBusy={step === 'erasing'}
        onPress={eraseCopy}
      />
      <Button
        label="Cancel"
        variant="secondary"
        isDisabled={step === 'erasing'}
        onPress={() => setStep('choosing')}
      />
    </ButtonRow>
  );

  return (
    <ModalSheet title="Deleted account" footer={footer} onDismiss={isExporting ? noop : onClose}>
      {isChoosing ? (
        <>
          <PageTitle
            title="This account was deleted"
            subtitle={`${identity.email} was deleted on another phone. This phone still has a copy of its log.`}
          />
          <Card>
            <ExportRow title="Export this copy" dataExport={dataExport} />
          </Card>
        </>
      ) : (
        <PageTitle
          title="Erase this copy?"
          subtitle="The server no longer has this log, so it can't be restored."
        />
      )}
    </ModalSheet>
  );
}
