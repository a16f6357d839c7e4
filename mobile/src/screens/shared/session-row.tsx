import { router } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getArtIcon } from '@/components/icons/art-icon';
import { DISCIPLINE_ICONS } from '@/components/icons/discipline-icons';
import { Icon } from '@/components/icons/icon';
import { Row } from '@/components/layout/row';
import { formatDay } from '@/domain/dates/format';
import { isCombatSession } from '@/domain/ranks/arts';
import { formatSessionAmount, getSessionTitle } from '@/domain/sessions/labels';
import { formatNumber } from '@/domain/text/numbers';
import { useAppSelector } from '@/store/hooks';
import { selectUnsyncedSessionIds } from '@/store/queue';
import { selectToday, selectUnitSystem } from '@/store/selectors';
import { sizes } from '@/theme';
import type { TrainingSession } from '@/types/records';

/** A card row that opens the session. */
export function SessionRow({ session }: { session: TrainingSession }): ReactElement {
  const today = useAppSelector(selectToday);
  const unitSystem = useAppSelector(selectUnitSystem);
  const isUnsynced = useAppSelector((state) => selectUnsyncedSessionIds(state).has(session.id));
  const unsyncedMark = (
    <View accessible role="img" aria-label="Not synced yet">
      <Icon icon={CloudUpload} color="amber" size={sizes.iconSmall} />
    </View>
  );
  return (
    <Row
      icon={
        isCombatSession(session)
          ? getArtIcon(session.discipline)
          : DISCIPLINE_ICONS[session.discipline]
      }
      title={getSessionTitle(session)}
      subtitle={`${formatDay(session.localDate, today)}, ${formatSessionAmount(session, unitSystem)}`}
      trailing={isUnsynced ? unsyncedMark : null}
      value={formatNumber(session.load)}
      onPress={() => router.push(`/sessions/${session.id}`)}
    />
  );
}
