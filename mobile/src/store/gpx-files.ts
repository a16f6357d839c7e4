import { readGpxFile } from '@/domain/routes/read-gpx-file';
import { getGpxFileName, writeGpx } from '@/domain/routes/write-gpx';
import type { Route, TrainingSession } from '@/types/records';

import { loadRecord } from './records';
import type { AppThunk } from './state';

/** Resolves to null when the athlete cancels. Rejects with GpxError for an unusable file. */
export function pickGpxRoute(
  session: TrainingSession,
  onReadStart: () => void,
): AppThunk<Promise<Route | null>> {
  return async (_dispatch, _getState, { services }) => {
    const file = (await services.filePicker.pickFiles({ allowsMultiple: false })).at(0);
    if (!file) return null;
    onReadStart();
    return readGpxFile(file, session).finally(() => file.discard?.());
  };
}

export function exportGpx(session: TrainingSession): AppThunk {
  return async (dispatch, _getState, { services, credentials }) => {
    const route = await dispatch(loadRecord('route', session.id));
    if (!route) throw new Error(`exportGpx requires a route with id ${session.id}`);
    await services.fileSharing.shareFile(credentials.userId, {
      name: getGpxFileName(session),
      mimeType: 'application/gpx+xml',
      typeIdentifier: 'com.topografix.gpx',
      writeContent: (append) => writeGpx(session, route, append),
    });
  };
}
