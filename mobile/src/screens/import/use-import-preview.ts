import { useEffect, useState } from 'react';

import type { LoadedFile } from '@/domain/import/import-file';
import { useAppDispatch } from '@/store/hooks';
import { type ImportPreview, previewImport } from '@/store/import';

import type { ImportDraft } from './use-import-flow';

/** Lets a run of taps on a stepper end before a large file is converted again. */
const DEBOUNCE_MS = 100;

/** null until the first preview of the draft's file. Later ones replace it when they are ready. */
export function useImportPreview(draft: ImportDraft | null): ImportPreview | null {
  const dispatch = useAppDispatch();
  const [latest, setLatest] = useState<{ file: LoadedFile; preview: ImportPreview } | null>(null);
  const { file, answers } = draft ?? {};

  useEffect(() => {
    if (!file || !answers) return undefined;
    let isCurrent = true;
    const timer = setTimeout(() => {
      dispatch(previewImport(file, answers)).then(
        (preview) => isCurrent && setLatest({ file, preview }),
        // Thrown from the updater, the error reaches the route's error screen.
        (error) =>
          setLatest(() => {
            throw error;
          }),
      );
    }, DEBOUNCE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [dispatch, file, answers]);

  return latest && latest.file === file ? latest.preview : null;
}
