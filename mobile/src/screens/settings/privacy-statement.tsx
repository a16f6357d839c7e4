import type { ReactElement } from 'react';

import { PaddedCard } from '@/components/layout/card';
import { Section } from '@/components/layout/section';
import { PageTitle } from '@/components/text/page-title';
import { Text } from '@/components/text/text';

const TOPICS = [
  {
    title: 'What the server stores',
    paragraphs: [
      'Your email address, your profile and your log: sessions with their notes and routes, ranks, skills, partners, competitions, camps, weigh-ins, injuries, time away and coach messages.',
      'Daily sleep, heart rate variability and resting heart rate, if you connect health data or enter them.',
      'It keeps these so that your phones stay in sync.',
    ],
  },
  {
    title: 'What the coach receives',
    paragraphs: [
      'Nothing until you send a message. Then your message, the recent conversation and a summary go to an AI model: 14 days of sessions with their sparring notes, readiness, records, the active camp and its weigh-ins, skills, ranks, time away and active injuries.',
      "The summary has no email address, route or partner's name, unless you wrote one in a note.",
      'Partners appear as a number with their rank. If you gave a birth year, the summary says when you may be under 18.',
      'When you speak a session, the audio stays on this phone. The model receives the transcript.',
    ],
  },
  {
    title: 'What a gym receives',
    paragraphs: [
      'Your display name and your reactions. Sharing is off until you turn it on for a session.',
      'A shared session shows its discipline, routine name, date, duration, distance, round count, techniques, intensity and load.',
      'If you join the weekly challenges, members see your total for the week. It counts all your sessions, shared or not.',
      'A gym never sees notes, tags, sparring notes, partner names, routes, heart rate, health data, readiness or injuries.',
    ],
  },
  {
    title: 'Your choices',
    paragraphs: [
      'In Settings you can export everything as one file, or delete your account. Deleting erases it from the server first, then from this phone.',
    ],
  },
];

export function PrivacyStatement(): ReactElement {
  return (
    <>
      <PageTitle
        title="Your log is yours"
        subtitle="Health data is never sold or shared with advertisers. Roundbook has no ads and no analytics."
      />
      {TOPICS.map(({ title, paragraphs }) => (
        <Section key={title} title={title}>
          <PaddedCard>
            {paragraphs.map((paragraph) => (
              <Text key={paragraph}>{paragraph}</Text>
            ))}
          </PaddedCard>
        </Section>
      ))}
    </>
  );
}
