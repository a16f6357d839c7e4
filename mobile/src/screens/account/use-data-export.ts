import { useRef, useState } from 'react';

export interface DataExport {
  /** From 0 to 1, and null when no export is running. */
  progress: number | null;
  hasFailed: boolean;
  start: () => Promise<void>;
}

export function useDataExport(
  runExport: (onProgress: (fraction: number) => void) => Promise<void>,
): DataExport {
  const [progress, setProgress] = useState<number | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const isRunning = useRef(false);

  async function start(): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setHasFailed(false);
    setProgress(0);
    await runExport(setProgress).catch(() => setHasFailed(true));
    isRunning.current = false;
    setProgress(null);
  }

  return { progress, hasFailed, start };
}
