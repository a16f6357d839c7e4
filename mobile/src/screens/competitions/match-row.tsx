import { capitalize, compact } from 'es-toolkit';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/controls/button';
import { Card, PaddedCard } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { ModalSheet } from '@/components/sheet/modal-sheet';
import { Text } from '@/components/text/text';
import { findOpponent } from '@/domain/competitions/breakdown';
import type { CompetitionMatch } from '@/domain/competitions/competition';
import {
  formatEndTime,
  formatFinish,
  formatRecord,
  formatScore,
  getMatchNoun,
  OUTCOME_LABELS,
} from '@/domain/competitions/labels';
import { resolveRuleset } from '@/domain/competitions/rulesets';
import { VideoLinkRow } from '@/screens/shared/video-link-row';
import { useAppSelector } from '@/store/hooks';
import { selectOpponents } from '@/store/martial-arts';
import { selectTechniqueIndex } from '@/store/techniques';
import type { Competition } from '@/types/records';

import { OutcomeBadge } from './badges';
import { getMatchHref } from './competition-links';

interface MatchProps {
  competition: Competition;
  match: CompetitionMatch;
}

/** The technique's current name, since a skill can be renamed. */
function useTechniqueName({ competition, match }: MatchProps): string | null {
  const index = useAppSelector((state) => selectTechniqueIndex(state, competition.art));
  return match.technique && index.resolveTechnique(match.technique).name;
}

function MatchSheet(props: MatchProps & { onDismiss: () => void }): ReactElement {
  const { competition, match, onDismiss } = props;
  const opponents = useAppSelector((state) => selectOpponents(state, competition.art));
  const opponent = findOpponent(opponents, match.opponent);
  const noun = getMatchNoun(competition.art);
  const hasMetBefore = opponent?.results.some((result) => result.match.id !== match.id);
  const facts = Object.entries({
    Stage: match.stage,
    Technique: useTechniqueName(props),
    Score: formatScore(match),
    Ended: formatEndTime(match, resolveRuleset(competition)),
    'Head to head': opponent && hasMetBefore ? formatRecord(opponent.stats) : null,
  });

  function editMatch(): void {
    onDismiss();
    router.push(getMatchHref(competition.id, match.id));
  }

  return (
    <ModalSheet
      title={match.opponent || capitalize(noun)}
      onDismiss={onDismiss}
      footer={<Button label={`Edit ${noun}`} onPress={editMatch} />}
    >
      <Card>
        <Row
          leading={<OutcomeBadge outcome={match.outcome} />}
          title={OUTCOME_LABELS[match.outcome]}
          value={match.method ?? undefined}
        />
        {facts.map(([title, value]) =>
          value ? <Row key={title} title={title} titleColor="muted" value={value} /> : null,
        )}
        {match.videoUrl ? <VideoLinkRow url={match.videoUrl} /> : null}
      </Card>
      {match.notes ? (
        <PaddedCard>
          <Text>{match.notes}</Text>
        </PaddedCard>
      ) : null}
    </ModalSheet>
  );
}

export function MatchRow(props: MatchProps): ReactElement {
  const { competition, match } = props;
  const [isOpen, setIsOpen] = useState(false);
  const finish = formatFinish(match.method, useTechniqueName(props));
  const outcome = OUTCOME_LABELS[match.outcome];
  return (
    <>
      <Row
        leading={<OutcomeBadge outcome={match.outcome} />}
        title={match.opponent || outcome}
        subtitle={compact([match.stage, finish || (match.opponent && outcome)]).join(' · ')}
        value={formatEndTime(match, resolveRuleset(competition)) ?? formatScore(match) ?? undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? <MatchSheet {...props} onDismiss={() => setIsOpen(false)} /> : null}
    </>
  );
}
