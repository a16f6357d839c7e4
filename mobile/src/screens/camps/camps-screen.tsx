import { router } from 'expo-router';
import Tent from 'lucide-react-native/icons/tent';
import type { ReactElement } from 'react';

import { Button } from '@/components/controls/button';
import { Touchable } from '@/components/controls/touchable';
import { EmptyState } from '@/components/feedback/empty-state';
import { GroupedList } from '@/components/sheet/grouped-list';
import { Sheet } from '@/components/sheet/sheet';
import { type CampPhase, getCampPhase } from '@/domain/camps/camp';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors';
import type { Camp } from '@/types/records';

import { useActiveCamp } from './camp-hooks';
import { CampPanel } from './camp-panel';
import { CampRow } from './camp-row';

export function CampsScreen(): ReactElement {
  const today = useAppSelector(selectToday);
  const camps = useAppSelector((state) => state.records.camp);
  const activeCamp = useActiveCamp();
  const filterCamps = (...phases: CampPhase[]): Camp[] =>
    camps.filter((camp) => phases.includes(getCampPhase(camp, today)));
  return (
    <Sheet
      title="Camps"
      layout="fill"
      footer={<Button label="Add camp" onPress={() => router.push('/camps/edit')} />}
    >
      {camps.length === 0 ? (
        <EmptyState
          icon={Tent}
          title="No camps"
          message="Count down to an event and follow your training and weight."
        />
      ) : (
        <GroupedList
          header={
            activeCamp && (
              <Touchable
                aria-label={`Open ${activeCamp.name}`}
                onPress={() => router.push(`/camps/${activeCamp.id}`)}
              >
                <CampPanel camp={activeCamp} />
              </Touchable>
            )
          }
          groups={[
            { title: 'Active', items: filterCamps('training', 'fightWeek') },
            { title: 'Upcoming', items: filterCamps('upcoming') },
            { title: 'Finished', items: filterCamps('finished').reverse() },
          ]}
          getKey={({ id }) => id}
          renderRow={(camp) => <CampRow camp={camp} />}
        />
      )}
    </Sheet>
  );
}
