import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { Section } from '@/components/layout/section';
import { useAppSelector } from '@/store/hooks';
import { selectTemplates } from '@/store/strength';
import type { Template } from '@/types/records';

import { TemplateRow } from '../templates/template-row';

const TEMPLATE_COUNT = 4;

interface WorkoutStartProps {
  onSelectTemplate: (template: Template) => void;
  onOpenPicker: (tab: 'all' | 'templates') => void;
}

/** Stands in for the exercises while there are none. */
export function WorkoutStart({ onSelectTemplate, onOpenPicker }: WorkoutStartProps): ReactElement {
  const templates = useAppSelector(selectTemplates);
  if (templates.length === 0) {
    return (
      <Card>
        <Row
          title="Pick your first exercise"
          subtitle="Or save without sets"
          icon={Plus}
          iconColor="gold"
          onPress={() => onOpenPicker('all')}
        />
      </Card>
    );
  }
  return (
    <Section
      title="Start from a template"
      detail={templates.length > TEMPLATE_COUNT ? 'All' : undefined}
      onPressDetail={() => onOpenPicker('templates')}
    >
      <Card>
        {templates.slice(0, TEMPLATE_COUNT).map((template) => (
          <TemplateRow key={template.id} template={template} onPress={onSelectTemplate} />
        ))}
      </Card>
    </Section>
  );
}
