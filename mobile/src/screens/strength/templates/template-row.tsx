import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement } from 'react';

import { Row } from '@/components/layout/row';
import { describeTemplate } from '@/domain/strength/templates';
import { useAppSelector } from '@/store/hooks';
import { selectCustomExercises } from '@/store/personal-records';
import type { Template } from '@/types/records';

interface TemplateRowProps {
  template: Template;
  onPress: (template: Template) => void;
}

export function TemplateRow({ template, onPress }: TemplateRowProps): ReactElement {
  const customExercises = useAppSelector(selectCustomExercises);
  return (
    <Row
      title={template.name}
      subtitle={describeTemplate(template, customExercises)}
      icon={ClipboardList}
      iconColor="gold"
      hasChevron={false}
      onPress={() => onPress(template)}
    />
  );
}
