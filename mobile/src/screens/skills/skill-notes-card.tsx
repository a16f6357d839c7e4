import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';

import { SwitchRow } from '@/components/controls/switch-row';
import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { VideoLinkRow } from '@/screens/shared/video-link-row';
import type { Skill } from '@/types/records';

interface SkillNotesCardProps {
  skill: Skill;
  onChange: (skill: Skill) => void;
  onEdit: () => void;
}

/** The focus flag, the notes and the video link. */
export function SkillNotesCard({ skill, onChange, onEdit }: SkillNotesCardProps): ReactElement {
  return (
    <Card>
      <SwitchRow
        icon={Target}
        title="Focus"
        subtitle="Comes first when you log"
        value={skill.isFocus}
        onChange={(isFocus) => onChange({ ...skill, isFocus })}
      />
      <Row
        icon={NotebookPen}
        title="Notes"
        subtitle={skill.notes || 'Add details or a video link'}
        subtitleLineCount={0}
        onPress={onEdit}
      />
      {skill.videoUrl ? <VideoLinkRow url={skill.videoUrl} /> : null}
    </Card>
  );
}
