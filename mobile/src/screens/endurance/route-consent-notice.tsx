import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';

import { Notice } from '@/components/feedback/notice';
import { useShowToast } from '@/components/feedback/toast-context';
import { planRouteAttachment } from '@/domain/routes/attach';
import { buildRoute } from '@/domain/routes/route';
import { useRecord } from '@/screens/shared/use-record';
import { useRecordWriter } from '@/screens/shared/use-record-writer';
import { useServices } from '@/services/services-context';
import { routeConsentWorkoutIds } from '@/store/health-workouts';
import { useAppSelector } from '@/store/hooks';
import type { TrainingSession } from '@/types/records';

/** Health Connect releases another app's route only through a dialog, which a sync cannot show. */
export function RouteConsentNotice({ session }: { session: TrainingSession }): ReactElement | null {
  const { healthStore } = useServices();
  const writer = useRecordWriter();
  const showToast = useShowToast();
  const hasRoute = useRecord('route', session.id) !== undefined;
  const workoutIds = useAppSelector(routeConsentWorkoutIds.select);
  const workoutId = [session.id, ...session.mergedIds].map((id) => workoutIds[id]).find(Boolean);
  if (hasRoute || !workoutId) return null;

  async function addRoute(id: string): Promise<void> {
    const route = buildRoute(session, await healthStore.requestRoute(id).catch(() => []));
    if (route) await writer.save(planRouteAttachment(session, route));
    else showToast({ message: `${healthStore.name} didn't share the route.`, isError: true });
  }

  return (
    <Notice
      tone="info"
      icon={MapIcon}
      title="This workout has a route"
      message={`${healthStore.name} asks before it shares one.`}
      action={{ label: 'Add route', onPress: () => addRoute(workoutId) }}
    />
  );
}
