import { partition } from 'es-toolkit';
import { useState } from 'react';

import { useShowToast } from '@/components/feedback/toast-context';
import type { ProgressListener } from '@/domain/collections/batches';
import { type ImportAnswers, suggestAnswers } from '@/domain/import/answers';
import { ImportError } from '@/domain/import/import-error';
import { loadCsvFile, type LoadedFile } from '@/domain/import/import-file';
import { isActivityFile, type LoadedRoutes, type SkippedFile } from '@/domain/import/route-files';
import type { PickedFile } from '@/services/file-picker';
import { useServices } from '@/services/services-context';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import {
  importedExerciseMatches,
  type ImportOutcome,
  loadRoutes,
  saveImport,
  saveRoutes,
} from '@/store/import';
import { selectUnitSystem } from '@/store/selectors';
import type { ImportSource } from '@/types/records';

const READ_ERROR = "The file couldn't be opened. Save it to this phone and choose it again.";
const SAVE_ERROR = "Couldn't save, so nothing was imported. Free up some space and try again.";

/** A file that has been read and waits for confirmation. */
export interface ImportDraft extends LoadedRoutes {
  file: LoadedFile;
  answers: ImportAnswers;
}

export interface ImportResult extends ImportOutcome {
  source: ImportSource;
  skippedFiles: SkippedFile[];
}

export interface ImportProgress {
  title: string;
  fraction: number;
}

interface ImportFlow {
  draft: ImportDraft | null;
  result: ImportResult | null;
  progress: ImportProgress | null;
  /** Why the last picked file was refused. */
  refusal: string | null;
  pickFiles(): Promise<void>;
  changeAnswers(changes: Partial<ImportAnswers>): void;
  confirmImport(): Promise<void>;
  resetFlow(): void;
}

export function useImportFlow(): ImportFlow {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const { filePicker, haptics } = useServices();
  const unitSystem = useAppSelector(selectUnitSystem);
  const exerciseMatches = useAppSelector(importedExerciseMatches.select);
  const [draft, setDraft] = useState<ImportDraft | null>(null);
  const [result, setResult] = useState<ImportResult | null>(null);
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  const [refusal, setRefusal] = useState<string | null>(null);

  function startProgress(title: string): ProgressListener {
    setProgress({ title, fraction: 0 });
    return (fraction) => setProgress({ title, fraction });
  }

  function resetFlow(): void {
    setDraft(null);
    setResult(null);
    setRefusal(null);
  }

  async function showSaveOutcome(
    save: Promise<ImportOutcome>,
    details: Omit<ImportResult, keyof ImportOutcome>,
  ): Promise<void> {
    try {
      setResult({ ...(await save), ...details });
      setDraft(null);
      haptics.play('success');
    } catch {
      haptics.play('error');
      showToast({ message: SAVE_ERROR, isError: true });
    }
    setProgress(null);
  }

  async function loadDraft(csvFile: PickedFile): Promise<ImportDraft> {
    const file = await loadCsvFile(csvFile, startProgress('Reading your file'));
    const answers = { ...suggestAnswers(file, file.facts, unitSystem), exerciseMatches };
    return { file, answers, routes: [], skippedFiles: [] };
  }

  async function loadFiles(files: PickedFile[]): Promise<void> {
    const [routeFiles, csvFiles] = partition(files, isActivityFile);
    if (csvFiles.length > 1) throw new ImportError('Choose one CSV file at a time.');
    const target = csvFiles.length === 1 ? await loadDraft(csvFiles[0]) : draft;
    if (routeFiles.length === 0) return setDraft(target);

    const onProgress = startProgress('Reading routes');
    const { routes, skippedFiles } = await dispatch(
      loadRoutes(routeFiles, target?.file ?? null, target?.routes ?? [], onProgress),
    );
    if (target) return setDraft({ ...target, routes, skippedFiles });
    const save = dispatch(saveRoutes(routes, startProgress('Adding routes')));
    await showSaveOutcome(save, { source: 'strava', skippedFiles });
  }

  async function pickFiles(): Promise<void> {
    try {
      const files = await filePicker.pickFiles({ allowsMultiple: true });
      if (files.length === 0) return;
      setRefusal(null);
      setResult(null);
      await loadFiles(files).finally(() => files.forEach((file) => file.discard?.()));
    } catch (error) {
      haptics.play('error');
      setRefusal(error instanceof ImportError ? error.message : READ_ERROR);
    }
    setProgress(null);
  }

  function changeAnswers(changes: Partial<ImportAnswers>): void {
    setDraft((current) => current && { ...current, answers: { ...current.answers, ...changes } });
  }

  async function confirmImport(): Promise<void> {
    if (!draft) return;
    const { file, answers, routes, skippedFiles } = draft;
    const save = dispatch(saveImport(file, answers, routes, startProgress('Importing')));
    await showSaveOutcome(save, { source: file.source, skippedFiles });
  }

  return { draft, result, progress, refusal, pickFiles, changeAnswers, confirmImport, resetFlow };
}
