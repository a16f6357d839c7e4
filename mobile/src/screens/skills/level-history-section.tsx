import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/controls/button';
import { IconButton } from '@/components/controls/icon-button';
import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { Section } from '@/components/layout/section';
import { DateRow } from '@/components/pickers/date-row';
import { ModalSheet } from '@/components/sheet/modal-sheet';
import { formatRelativeDay } from '@/domain/dates/format';
import { buildUpsert } from '@/domain/records/changes';
import { getLevelName, moveLevelChange, removeLevelChange } from '@/domain/skills/skills';
import { useRecordWriter } from '@/screens/shared/use-record-writer';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors';
import type { Schemas, Skill } from '@/types/records';

import { LevelPicker } from './level-section';
import { LevelMeter } from './skill-row';

type LevelChange = Schemas['SkillLevelChange'];

interface LevelChangeSheetProps {
  skill: Skill;
  change: LevelChange;
  onDismiss: () => void;
}

function LevelChangeSheet({ skill, change, onDismiss }: LevelChangeSheetProps): ReactElement {
  const writer = useRecordWriter();
  const today = useAppSelector(selectToday);
  const [level, setLevel] = useState(change.level);
  const [date, setDate] = useState(change.date);
  const isDateTaken = date !== change.date && skill.levelHistory.some((item) => item.date === date);

  async function saveChange(): Promise<void> {
    const changed = moveLevelChange(skill, change.date, { date, level });
    if (await writer.save([buildUpsert('skill', changed)])) onDismiss();
  }

  async function deleteChange(): Promise<void> {
    const changes = [buildUpsert('skill', removeLevelChange(skill, change.date))];
    if (await writer.saveWithUndo(changes, 'Level change deleted')) onDismiss();
  }

  return (
    <ModalSheet
      title="Level change"
      action={<IconButton icon={Trash} label="Delete level change" onPress={deleteChange} />}
      footer={<Button label="Save" isDisabled={isDateTaken} onPress={saveChange} />}
      onDismiss={onDismiss}
    >
      <LevelPicker level={level} onChange={setLevel} />
      <Card>
        <DateRow
          label="Date"
          value={date}
          maxDate={today}
          error={isDateTaken ? 'This day already has a level. Choose another.' : undefined}
          onChange={setDate}
        />
      </Card>
    </ModalSheet>
  );
}

export function LevelHistorySection({ skill }: { skill: Skill }): ReactElement {
  const today = useAppSelector(selectToday);
  const [openChange, setOpenChange] = useState<LevelChange | null>(null);
  return (
    <Section title="Level history">
      <Card>
        {[...skill.levelHistory].reverse().map((change) => (
          <Row
            key={change.date}
            title={getLevelName(change.level)}
            subtitle={formatRelativeDay(change.date, today)}
            trailing={<LevelMeter level={change.level} />}
            hasChevron
            onPress={() => setOpenChange(change)}
          />
        ))}
      </Card>
      {openChange ? (
        <LevelChangeSheet skill={skill} change={openChange} onDismiss={() => setOpenChange(null)} />
      ) : null}
    </Section>
  );
}
