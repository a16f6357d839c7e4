import MapIcon from 'lucide-react-native/icons/map';
import RouteOff from 'lucide-react-native/icons/route-off';
import Share from 'lucide-react-native/icons/share';

import { useShowToast } from '@/components/feedback/toast-context';
import type { MenuAction } from '@/components/sheet/action-menu';
import { buildDeletion } from '@/domain/records/changes';
import { planRouteAttachment } from '@/domain/routes/attach';
import { GpxError } from '@/domain/routes/gpx-error';
import { canHaveRoute } from '@/domain/routes/route';
import { useRecord } from '@/screens/shared/use-record';
import { useRecordWriter } from '@/screens/shared/use-record-writer';
import { exportGpx, pickGpxRoute } from '@/store/gpx-files';
import { useAppDispatch, useAppStore } from '@/store/hooks';
import { selectRecordById } from '@/store/selectors';
import type { TrainingSession } from '@/types/records';

export function useRouteActions(session: TrainingSession): MenuAction[] {
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const writer = useRecordWriter();
  const showToast = useShowToast();
  const hasRoute = useRecord('route', session.id) !== undefined;

  async function attachRoute(): Promise<void> {
    try {
      const route = await dispatch(
        pickGpxRoute(session, () => showToast({ message: 'Reading the route' })),
      );
      // A sync may have changed the session while the picker was open.
      const currentSession = selectRecordById(store.getState(), 'session', session.id);
      if (!route || !currentSession) return;
      await writer.saveWithUndo(planRouteAttachment(currentSession, route), 'Route attached');
    } catch (error) {
      const message =
        error instanceof GpxError ? error.message : "Couldn't read that file. Try again.";
      showToast({ message, isError: true });
    }
  }

  function exportRoute(): void {
    dispatch(exportGpx(session)).catch(() =>
      showToast({ message: "Couldn't export the route. Try again.", isError: true }),
    );
  }

  if (hasRoute) {
    return [
      { label: 'Export GPX', icon: Share, onPress: exportRoute },
      {
        label: 'Remove route',
        icon: RouteOff,
        onPress: () => writer.saveWithUndo([buildDeletion('route', session.id)], 'Route removed'),
      },
    ];
  }
  return canHaveRoute(session.discipline)
    ? [{ label: 'Attach GPX route', icon: MapIcon, onPress: attachRoute }]
    : [];
}
