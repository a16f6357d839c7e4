import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Sheet } from '@/components/sheet/sheet';
import { PageTitle } from '@/components/text/page-title';
import { FocusSkillsSection } from '@/screens/skills/focus-skills-section';
import { RecentNotesSection } from '@/screens/sparring/recent-notes-section';
import { useAppSelector } from '@/store/hooks';
import { selectTrainedArts } from '@/store/martial-arts';

import { AddMenu } from './add-menu';
import { ArtChips } from './art-chips';
import { ArtPicker } from './art-picker';
import { ArtSummaryCard } from './art-summary-card';
import { CompetitionsSection } from './competitions-section';
import { useArt } from './use-art';

export function MartialArtsScreen(): ReactElement {
  const art = useArt();
  const params = useLocalSearchParams();
  const trainedArts = useAppSelector(selectTrainedArts);
  if (trainedArts.length === 0 && !params.art) {
    return (
      <Sheet title="Martial arts">
        <PageTitle
          title="What do you train?"
          subtitle="Each art keeps its own rank, record, skills and sparring notes."
        />
        <ArtPicker onSelect={(nextArt) => router.setParams({ art: nextArt })} />
      </Sheet>
    );
  }
  return (
    <Sheet title="Martial arts" action={<AddMenu art={art} />}>
      <ArtChips art={art} />
      <ArtSummaryCard art={art} />
      <FocusSkillsSection art={art} />
      <CompetitionsSection art={art} />
      <RecentNotesSection art={art} />
    </Sheet>
  );
}
