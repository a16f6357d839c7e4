import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/feedback/notice';
import { measureRoute } from '@/domain/routes/measure';
import { downsample } from '@/domain/routes/route';
import { formatDistance, getDefaultDistanceUnit } from '@/domain/units/distance';
import { useRecord } from '@/screens/shared/use-record';
import { useServices } from '@/services/services-context';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { loadRecord } from '@/store/records';
import { selectUnitSystem } from '@/store/selectors';
import { colors, radii } from '@/theme';
import type { Route, TrainingSession } from '@/types/records';

import { ElevationChart } from './elevation-chart';
import { SplitsChart } from './splits-chart';

const MAX_DRAWN_POINT_COUNT = 1_500;
const MAP_ASPECT_RATIO = 1.6;

function RouteReview({ session, route }: { session: TrainingSession; route: Route }): ReactElement {
  const { RouteMap } = useServices();
  const unit = getDefaultDistanceUnit(session.discipline, useAppSelector(selectUnitSystem));
  const points = useMemo(() => measureRoute(route.points), [route]);
  const coordinates = useMemo(
    () =>
      downsample(route.points, MAX_DRAWN_POINT_COUNT).map(([latitude, longitude]) => ({
        latitude,
        longitude,
      })),
    [route],
  );
  const summary = `Route map, ${formatDistance(points[points.length - 1].distanceM, unit)}`;
  return (
    <>
      <View accessible role="img" aria-label={summary} style={styles.map}>
        <RouteMap coordinates={coordinates} />
      </View>
      <SplitsChart session={session} points={points} />
      {session.discipline === 'swimming' ? null : <ElevationChart points={points} />}
    </>
  );
}

export function RouteSections({ session }: { session: TrainingSession }): ReactElement | null {
  const dispatch = useAppDispatch();
  // The store holds only the id, in an object that is replaced whenever the route changes.
  const routeKey = useRecord('route', session.id);
  const [route, setRoute] = useState<Route | 'failed' | null>(null);
  useEffect(() => {
    if (routeKey)
      dispatch(loadRecord('route', routeKey.id)).then(setRoute, () => setRoute('failed'));
  }, [dispatch, routeKey]);

  if (!routeKey) return null;
  if (route === 'failed') {
    return (
      <Notice title="Couldn't load the route" message="Close this session and open it again." />
    );
  }
  if (route?.id !== session.id) return <View style={styles.map} />;
  return <RouteReview session={session} route={route} />;
}

const styles = StyleSheet.create({
  map: {
    aspectRatio: MAP_ASPECT_RATIO,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.panelBorder,
    backgroundColor: colors.panel,
    overflow: 'hidden',
  },
});
