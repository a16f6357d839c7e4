import { noop } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import { useCredentials } from '@/account/account-manager-context';
import { exportData } from '@/account/export/export-data';
import { Button } from '@/components/controls/button';
import { ButtonRow } from '@/components/controls/button-row';
import { Dialog } from '@/components/feedback/dialog';
import { Notice } from '@/components/feedback/notice';
import { Card } from '@/components/layout/card';
import { Section } from '@/components/layout/section';
import { closeSheet, Sheet } from '@/components/sheet/sheet';
import { PageTitle } from '@/components/text/page-title';
import { useAppDispatch } from '@/store/hooks';

import { ErasedDataCard } from './erased-data-card';
import { ExportRow } from './export-row';
import { useAccountDeletion } from './use-account-deletion';
import { useDataExport } from './use-data-export';

export function DeleteAccountScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const email = useCredentials()?.email;
  const dataExport = useDataExport((onProgress) => dispatch(exportData(onProgress)));
  const { isDeleting, isUnconfirmed, error, deleteAccount } = useAccountDeletion();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion(): void {
    setIsConfirming(false);
    void deleteAccount();
  }

  const idleLabel = error ? 'Try again' : 'Delete account';
  const footer = (
    <>
      {error ? <Notice {...error} /> : null}
      <ButtonRow>
        <Button
          label={isUnconfirmed ? 'Close' : 'Keep account'}
          variant="secondary"
          isDisabled={isDeleting}
          onPress={closeSheet}
        />
        <Button
          label={isDeleting ? 'Deleting' : idleLabel}
          variant="danger"
          isBusy={isDeleting}
          isDisabled={dataExport.progress !== null}
          // A retry was already confirmed.
          onPress={error ? deleteAccount : () => setIsConfirming(true)}
        />
      </ButtonRow>
    </>
  );

  return (
    // A dismissal cannot recall the request, and would hide its failure.
    <Sheet title="Delete account" footer={footer} onDismiss={isDeleting ? noop : undefined}>
      <PageTitle
        title="This can't be undone"
        subtitle="Your account is erased from the server first, then from this phone."
      />
      {/* Above the list, which can fill a small screen. */}
      <Card>
        <ExportRow title="Export my data first" dataExport={dataExport} isDisabled={isDeleting} />
      </Card>
      <Section title="What is erased">
        <ErasedDataCard />
      </Section>
      <Dialog
        isVisible={isConfirming}
        title="Delete your account?"
        message={`The account for ${email} and its whole log will be erased. Nobody can restore them.`}
        confirmLabel="Delete forever"
        isDestructive
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </Sheet>
  );
}
