import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/controls/button';
import { ButtonRow } from '@/components/controls/button-row';
import { Notice } from '@/components/feedback/notice';
import { Sheet } from '@/components/sheet/sheet';
import { formatCount } from '@/domain/text/numbers';
import type { ImportPreview } from '@/store/import';

import { PreviewStep } from './preview-step';
import { ProgressStep } from './progress-step';
import { ResultStep } from './result-step';
import { SourcesStep } from './sources-step';
import { useImportFlow } from './use-import-flow';
import { useImportPreview } from './use-import-preview';

/** null when confirming would store nothing. */
function getConfirmLabel({ plan }: ImportPreview, routeCount: number): string | null {
  const sessionCount = plan.added.length + plan.merged.length;
  if (sessionCount > 0) return `Import ${formatCount(sessionCount, 'session')}`;
  return routeCount > 0 ? `Add ${formatCount(routeCount, 'route')}` : null;
}

/** Every step renders the same sheet, so it slides in only once. */
export function ImportScreen(): ReactElement {
  const flow = useImportFlow();
  const { draft, result, progress, refusal, pickFiles, resetFlow } = flow;
  const preview = useImportPreview(draft);
  const refusalNotice = refusal ? <Notice title="Can't import this" message={refusal} /> : null;

  if (progress || (draft && !preview)) {
    return (
      <Sheet title="Import" layout="fill">
        <ProgressStep {...(progress ?? { title: 'Checking for duplicates', fraction: 1 })} />
      </Sheet>
    );
  }

  if (draft && preview) {
    const confirmLabel = getConfirmLabel(preview, draft.routes.length);
    const footer = (
      <>
        {refusalNotice}
        {confirmLabel ? (
          <Button label={confirmLabel} onPress={flow.confirmImport} />
        ) : (
          <Button label="Choose another file" onPress={pickFiles} />
        )}
      </>
    );
    return (
      <Sheet title="Preview" onDismiss={resetFlow} footer={footer}>
        <PreviewStep
          draft={draft}
          preview={preview}
          onChangeAnswers={flow.changeAnswers}
          onPickRoutes={pickFiles}
        />
      </Sheet>
    );
  }

  if (result) {
    const footer = (
      <ButtonRow>
        <Button
          label={result.source === 'strava' ? 'Add routes' : 'Import more'}
          variant="secondary"
          onPress={result.source === 'strava' ? pickFiles : resetFlow}
        />
        <Button label="Open history" onPress={() => router.replace('/history')} />
      </ButtonRow>
    );
    return (
      <Sheet title="Import" dismissIcon="close" layout="fill" footer={footer}>
        <ResultStep result={result} />
      </Sheet>
    );
  }

  // In the footer, the refusal is in view however far the guides are scrolled.
  const footer = (
    <>
      {refusalNotice}
      <Button label="Choose file" onPress={pickFiles} />
    </>
  );
  return (
    <Sheet title="Import" footer={footer}>
      <SourcesStep />
    </Sheet>
  );
}
