import type { ReactElement } from 'react';

import { Notice } from '@/components/feedback/notice';
import { Sheet } from '@/components/sheet/sheet';
import { getArtLabel, isCombatDiscipline } from '@/domain/ranks/arts';
import { FocusSkillsSection } from '@/screens/skills/focus-skills-section';
import { RecentNotesSection } from '@/screens/sparring/recent-notes-section';

import { AddMenu } from './add-menu';
import { ArtChips } from './art-chips';
import { ArtSummaryCard } from './art-summary-card';
import { CompetitionsSection } from './competitions-section';
import { useArt } from './use-art';

export function MartialArtsScreen(): ReactElement {
  const art = useArt();
  return (
    <Sheet title="Martial arts" action={<AddMenu art={art} />}>
      <ArtChips art={art} />
      <ArtSummaryCard art={art} />
      {isCombatDiscipline(art) ? <FocusSkillsSection art={art} /> : null}
      <CompetitionsSection art={art} />
      {isCombatDiscipline(art) ? (
        <RecentNotesSection art={art} />
      ) : (
        <Notice
          tone="info"
          title="Counting your hours"
          message={`A session counts here when its sport or routine is named “${getArtLabel(art)}”.`}
        />
      )}
    </Sheet>
  );
}
