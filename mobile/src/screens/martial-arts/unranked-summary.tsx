import { capitalize, compact } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { BeltGraphic } from '@/components/belt/belt-graphic';
import { ChartPanel } from '@/components/charts/chart-panel';
import { Touchable } from '@/components/controls/touchable';
import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { StatGroup } from '@/components/layout/stat-group';
import { DisplayText } from '@/components/text/display-text';
import { formatRecord, getFinishNouns } from '@/domain/competitions/labels';
import { hasRecord } from '@/domain/competitions/match-stats';
import { getArtLabel, getHoursLabel, getRankNoun } from '@/domain/ranks/arts';
import { formatHours } from '@/domain/ranks/training-totals';
import { formatNumber } from '@/domain/text/numbers';
import { useAppSelector } from '@/store/hooks';
import { selectArtMatchStats, selectArtRoundCount, selectArtTraining } from '@/store/martial-arts';

import { getArtHref } from './use-art';

function RecordPanel({ art }: { art: string }): ReactElement {
  const training = useAppSelector((state) => selectArtTraining(state, art));
  const stats = useAppSelector((state) => selectArtMatchStats(state, art));
  const hasSessions = training.sessionCount > 0;
  const figures = compact([
    hasSessions && { label: getHoursLabel(art), value: formatHours(training) },
    hasSessions && { label: 'Sessions', value: formatNumber(training.sessionCount) },
    stats.finishCount > 0 && {
      label: capitalize(getFinishNouns(art)[stats.finishCount === 1 ? 0 : 1]),
      value: formatNumber(stats.finishCount),
    },
  ]);
  return (
    <Touchable onPress={() => router.push(getArtHref('/competitions', art))}>
      <ChartPanel title={`${getArtLabel(art)} record`} detail={stats.draw > 0 ? 'W–L–D' : 'W–L'}>
        <DisplayText size="score">{formatRecord(stats)}</DisplayText>
        {figures.length > 0 ? <StatGroup stats={figures} /> : null}
      </ChartPanel>
    </Touchable>
  );
}

function HoursPanel({ art }: { art: string }): ReactElement {
  const training = useAppSelector((state) => selectArtTraining(state, art));
  const roundCount = useAppSelector((state) => selectArtRoundCount(state, art));
  if (training.sessionCount === 0) {
    return (
      <ChartPanel title={getHoursLabel(art)}>
        <DisplayText size="score" color="displayDim" aria-label="No sessions yet">
          --
        </DisplayText>
      </ChartPanel>
    );
  }
  return (
    <ChartPanel title={getHoursLabel(art)}>
      <DisplayText size="score">{formatHours(training)}</DisplayText>
      <StatGroup
        stats={compact([
          { label: 'Sessions', value: formatNumber(training.sessionCount) },
          roundCount > 0 && { label: 'Rounds', value: formatNumber(roundCount) },
        ])}
      />
    </ChartPanel>
  );
}

/** Leads with the record, or with the hours of an athlete who has not competed. */
export function UnrankedSummary({ art }: { art: string }): ReactElement {
  const stats = useAppSelector((state) => selectArtMatchStats(state, art));
  return (
    <>
      {getRankNoun(art) === 'belt' ? (
        <Card>
          <Row
            leading={<BeltGraphic rank={null} size="small" />}
            title="Add your belt"
            onPress={() => router.push(getArtHref('/belts/edit', art))}
          />
        </Card>
      ) : null}
      {hasRecord(stats) ? <RecordPanel art={art} /> : <HoursPanel art={art} />}
    </>
  );
}
