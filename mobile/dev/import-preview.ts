// Runs the app's import code on one file with the preview's preselected answers.
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { round } from 'es-toolkit';

import { suggestAnswers } from '@/domain/import/answers';
import { buildSessions } from '@/domain/import/build-sessions';
import { loadCsvFile } from '@/domain/import/import-file';
import { sumImportTotals } from '@/domain/import/totals';

const USAGE =
  'Usage: npm run -s import:preview -- FILE [--weight-unit kg|lb] [--distance-unit km|mi]';

function parseChoice<Choice extends string>(
  value: string | undefined,
  choices: Choice[],
): Choice | undefined {
  const choice = choices.find((candidate) => candidate === value);
  if (value !== undefined && choice === undefined) throw new Error(USAGE);
  return choice;
}

async function printPreview(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { 'weight-unit': { type: 'string' }, 'distance-unit': { type: 'string' } },
  });
  if (positionals.length !== 1) throw new Error(USAGE);
  const weightUnit = parseChoice(values['weight-unit'], ['kg', 'lb']);
  const distanceUnit = parseChoice(values['distance-unit'], ['km', 'mi']);
  // npm runs scripts in the project root and passes the caller's directory as INIT_CWD.
  const filePath = path.resolve(process.env.INIT_CWD ?? '.', positionals[0]);

  const startMs = performance.now();
  const file = await loadCsvFile({
    name: path.basename(filePath),
    sizeBytes: (await stat(filePath)).size,
    readBytes: () => readFile(filePath),
  });
  const suggested = suggestAnswers(file, file.facts, 'metric');
  const answers = {
    ...suggested,
    weightUnit: weightUnit ?? suggested.weightUnit,
    distanceUnit: distanceUnit ?? suggested.distanceUnit,
  };
  const athlete = { unitSystem: 'metric', customExercises: [] } as const;
  const { sessions, skippedRows } = await buildSessions(file, answers, athlete);
  const totals = sumImportTotals(sessions);
  const summary = {
    source: file.source,
    sessionCount: sessions.length,
    setCount: totals.setCount,
    warmupSetCount: totals.warmupSetCount,
    skippedRowCount: skippedRows.length,
    totalDistanceM: round(totals.totalDistanceM, 1),
    totalVolumeKg: round(totals.totalVolumeKg, 1),
    firstStartAt: sessions.at(0)?.startAt ?? null,
    lastStartAt: sessions.at(-1)?.startAt ?? null,
    durationMs: Math.round(performance.now() - startMs),
  };
  console.log(JSON.stringify(summary, null, 2));
}

printPreview().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
