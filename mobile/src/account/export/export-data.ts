import type { Services } from '@/services/services';
import type { AccountContext } from '@/store/account-context';
import type { AppThunk, RootState } from '@/store/state';

import { openAccount } from '../account';
import type { AccountIdentity } from '../local-accounts';
import { listDerivedSections } from './derived-sections';
import { buildGymExport } from './gym-export';
import { readRecordSections } from './record-sections';
import { SectionWriter } from './section-writer';

/** Increase when a field is removed or changes its meaning. See docs/export-format.md. */
const EXPORT_VERSION = 1;

type ProgressListener = (fraction: number) => void;

function buildHeader(state: RootState, { credentials, services }: AccountContext): object {
  return {
    format: 'roundbook-export',
    version: EXPORT_VERSION,
    exportedAt: services.clock.now().toISOString(),
    appVersion: services.appVersion,
    account: { userId: credentials.userId, email: credentials.email },
    unsyncedWrites: state.queue.map(({ type, id, error }) => ({ type, id, error })),
    gym: buildGymExport(state),
  };
}

async function writeExport(
  state: RootState,
  context: AccountContext,
  append: (text: string) => void,
  onProgress: ProgressListener,
): Promise<void> {
  const recordSections = await readRecordSections(state.records, context.repository);
  const derivedSections = listDerivedSections(state);
  const writer = new SectionWriter(append, [...recordSections, ...derivedSections], onProgress);
  // The header's closing brace is dropped, so the streamed objects join it.
  append(`${JSON.stringify(buildHeader(state, context)).slice(0, -1)},\n"records":`);
  await writer.writeObject(recordSections);
  append(',\n"derived":');
  await writer.writeObject(derivedSections);
  append('}\n');
  onProgress(1);
}

/** Writes everything on the phone to one JSON file and opens the share sheet. Needs no server. */
export function exportData(onProgress: ProgressListener): AppThunk {
  return (_dispatch, getState, context) => {
    const state = getState();
    return context.services.fileSharing.shareFile(context.credentials.userId, {
      name: `roundbook-${state.today}.json`,
      mimeType: 'application/json',
      typeIdentifier: 'public.json',
      writeContent: (append) => writeExport(state, context, append, onProgress),
    });
  };
}

/** Exports what a deleted account left on this phone. No task starts, so nothing is sent. */
export async function exportDeletedCopy(
  services: Services,
  { userId, email }: AccountIdentity,
  onProgress: ProgressListener,
): Promise<void> {
  const account = await openAccount(services, { userId, email, token: '' }, () => undefined);
  try {
    await account.store.dispatch(exportData(onProgress));
  } finally {
    await account.close();
  }
}
