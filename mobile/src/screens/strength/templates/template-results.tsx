import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/feedback/empty-state';
import { CardSegment } from '@/components/layout/card';
import { SheetList } from '@/components/sheet/sheet-list';
import { createSearchMatcher, normalizeText } from '@/domain/text/search';
import { useAppSelector } from '@/store/hooks';
import { selectTemplates } from '@/store/strength';
import type { Template } from '@/types/records';

import { TemplateRow } from './template-row';

export function TemplateResults({
  query,
  onSelect,
}: {
  query: string;
  onSelect: (template: Template) => void;
}): ReactElement {
  const isMatch = createSearchMatcher(query);
  const templates = useAppSelector(selectTemplates).filter(({ name }) =>
    isMatch(normalizeText(name)),
  );
  if (templates.length === 0) {
    return (
      <EmptyState
        icon={ClipboardList}
        title={query ? 'No template matches' : 'No templates yet'}
        message="Choose Save as template in a workout's menu to make one."
      />
    );
  }
  return (
    <SheetList
      data={templates}
      keyExtractor={(template) => template.id}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === templates.length - 1}>
          <TemplateRow template={item} onPress={onSelect} />
        </CardSegment>
      )}
    />
  );
}
