import { partition } from 'es-toolkit';
import Ban from 'lucide-react-native/icons/ban';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { type ReactElement, useState } from 'react';

import { type ChipOption, ChipSelect } from '@/components/controls/chip-select';
import { DISCIPLINE_ICONS } from '@/components/icons/discipline-icons';
import type { IconComponent } from '@/components/icons/icon';
import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { Section } from '@/components/layout/section';
import { ModalSheet } from '@/components/sheet/modal-sheet';
import { Text } from '@/components/text/text';
import { findDiscipline, formatActivityType } from '@/domain/import/activity-types';
import type { TypeAnswer } from '@/domain/import/answers';
import { ALL_DISCIPLINES, DISCIPLINES } from '@/domain/sessions/disciplines';
import { formatCount } from '@/domain/text/numbers';

import type { AnswerProps } from './question';

const COLLAPSED_TYPE_COUNT = 6;
const MAX_TYPE_COUNT = 100;

function getAnswerLabel(answer: TypeAnswer): string {
  return answer === 'skip' ? 'Leave out' : DISCIPLINES[answer].label;
}

function getAnswerIcon(answer: TypeAnswer): IconComponent {
  return answer === 'skip' ? Ban : DISCIPLINE_ICONS[answer];
}

function getTypeTitle(type: string): string {
  return formatActivityType(type) || 'No type';
}

const OPTIONS = [...ALL_DISCIPLINES, 'skip' as const].map((value): ChipOption<TypeAnswer> => ({
  value,
  label: getAnswerLabel(value),
}));

/** The discipline of each activity type in the file. Unknown types come first. */
export function ActivityTypesSection({
  facts,
  answers,
  onChange,
}: AnswerProps): ReactElement | null {
  const [editedType, setEditedType] = useState<string | null>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const byCount = [...facts.sessionCountsByType].sort((first, second) => second[1] - first[1]);
  if (byCount.length === 0) return null;

  const [unknownTypes, knownTypes] = partition(byCount, ([type]) => findDiscipline(type) === null);
  const visibleCount = isExpanded ? MAX_TYPE_COUNT : COLLAPSED_TYPE_COUNT;
  const hasMore = !isExpanded && byCount.length > COLLAPSED_TYPE_COUNT;
  const getAnswer = (type: string): TypeAnswer => answers.disciplinesByType.get(type) ?? 'other';

  return (
    <Section
      title="Activity types"
      detail={hasMore ? `All ${byCount.length}` : undefined}
      onPressDetail={() => setIsExpanded(true)}
    >
      <Card>
        {[...unknownTypes, ...knownTypes].slice(0, visibleCount).map(([type, sessionCount]) => {
          const answer = getAnswer(type);
          const isUndecided = answer === 'other' && findDiscipline(type) === null;
          return (
            <Row
              key={type}
              icon={isUndecided ? CircleQuestionMark : getAnswerIcon(answer)}
              iconColor={isUndecided ? 'amber' : 'text'}
              title={getTypeTitle(type)}
              subtitle={formatCount(sessionCount, 'session')}
              detail={getAnswerLabel(answer)}
              onPress={() => setEditedType(type)}
            />
          );
        })}
      </Card>
      {editedType === null ? null : (
        <ModalSheet title={getTypeTitle(editedType)} onDismiss={() => setEditedType(null)}>
          <Text color="muted">Import these sessions as</Text>
          <ChipSelect
            label="Discipline"
            options={OPTIONS}
            value={getAnswer(editedType)}
            onClear={() => setEditedType(null)}
            onChange={(answer) => {
              const disciplinesByType = new Map(answers.disciplinesByType).set(editedType, answer);
              onChange({ disciplinesByType });
              setEditedType(null);
            }}
          />
        </ModalSheet>
      )}
    </Section>
  );
}
