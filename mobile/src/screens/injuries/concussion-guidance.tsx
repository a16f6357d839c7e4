import type { ReactElement } from 'react';

import { Notice } from '@/components/feedback/notice';

const PARAGRAPHS = [
  'Stop training, even if it barely hurts. Do not return until a doctor has assessed you.',
  'Call an ambulance for neck pain, double vision, weak or tingling limbs, a severe or worsening headache, a seizure, passing out, drowsiness, vomiting, or growing confusion or agitation.',
  'No sparring or competing for at least 30 days after a TKO from head strikes, 60 after a KO, and 90 if you lost consciousness.',
];

export function ConcussionGuidance(): ReactElement {
  return <Notice title="This could be a concussion" message={PARAGRAPHS.join('\n\n')} />;
}
