import { uniq } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Chip } from '@/components/controls/chip';
import { ChipList } from '@/components/controls/chip-list';
import { Card } from '@/components/layout/card';
import { Section } from '@/components/layout/section';
import { getSessionArt } from '@/domain/ranks/arts';
import { resolveNames } from '@/domain/techniques/technique-index';
import { CompetitionRow } from '@/screens/competitions/competition-row';
import { useRecord } from '@/screens/shared/use-record';
import { getSkillHref } from '@/screens/skills/skill-links';
import { useTechniqueIndex } from '@/screens/skills/use-technique-index';
import { NoteRow } from '@/screens/sparring/note-row';
import { useAppSelector } from '@/store/hooks';
import { selectPartnerIndex } from '@/store/sparring';
import type { TrainingSession } from '@/types/records';

import { RoundsSection } from './rounds-section';

/** The techniques, sparring notes and rounds in session detail. */
export function CombatSessionSections({ session }: { session: TrainingSession }): ReactElement {
  const { rounds, sparringNotes } = session;
  const art = getSessionArt(session);
  const techniques = uniq(resolveNames(useTechniqueIndex(art), session.techniques));
  const partnerIndex = useAppSelector(selectPartnerIndex);
  const competition = useRecord('competition', session.competitionId);
  return (
    <>
      {competition ? (
        <Section title="Competition">
          <Card>
            <CompetitionRow competition={competition} />
          </Card>
        </Section>
      ) : null}
      {techniques.length > 0 ? (
        <Section title="Techniques">
          <ChipList>
            {techniques.map((name) => (
              <Chip key={name} label={name} onPress={() => router.push(getSkillHref(art, name))} />
            ))}
          </ChipList>
        </Section>
      ) : null}
      {sparringNotes.length > 0 ? (
        <Section title="Sparring">
          <Card>
            {sparringNotes.map((note) => {
              const partner = partnerIndex.findForNote(note);
              return (
                <NoteRow
                  key={note.id}
                  entry={{ note, session, partner }}
                  heading="partner"
                  onPress={partner && (() => router.push(`/partners/${partner.id}`))}
                />
              );
            })}
          </Card>
        </Section>
      ) : null}
      {rounds.length > 0 ? <RoundsSection rounds={rounds} /> : null}
    </>
  );
}
