import { union } from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';

import { Chip } from '@/components/controls/chip';
import { ChipList } from '@/components/controls/chip-list';
import { FieldError } from '@/components/controls/field-error';
import { IconButton } from '@/components/controls/icon-button';
import { TextField } from '@/components/controls/text-field';
import { Section } from '@/components/layout/section';
import { listRecentValues } from '@/domain/sessions/recent-values';
import { sanitizeText } from '@/domain/text/sanitize';
import { useAppSelector } from '@/store/hooks';
import { selectSessions } from '@/store/selectors';
import { LIMITS } from '@/types/limits.generated';

import type { SessionFormValues } from './session-form';

const SUGGESTION_COUNT = 6;
const DEFAULT_TAGS = ['Felt sharp', 'Tired', 'Comp prep'];
const { maxItems, maxItemLength } = LIMITS.TrainingSession.tags;

export function TagsField(): ReactElement {
  const { field } = useController<SessionFormValues, 'tags'>({ name: 'tags' });
  const sessions = useAppSelector(selectSessions);
  const [text, setText] = useState('');
  // The tag being typed is already in the form, so Save never drops it.
  const [typedTag, setTypedTag] = useState<string | null>(null);
  const tags = field.value.filter((tag) => tag !== typedTag);
  const recentTags = listRecentValues(sessions, (session) => session.tags, SUGGESTION_COUNT);
  const options = union(union(recentTags, DEFAULT_TAGS).slice(0, SUGGESTION_COUNT), tags);
  const isFull = field.value.length >= maxItems;

  function handleChangeText(nextText: string): void {
    const name = sanitizeText(nextText);
    const tag = options.find((option) => option.toLowerCase() === name.toLowerCase()) ?? name;
    const isNew = tag !== '' && !tags.includes(tag) && tags.length < maxItems;
    setText(nextText);
    setTypedTag(isNew ? tag : null);
    field.onChange(isNew ? [...tags, tag] : tags);
  }

  function finishTyping(): void {
    setText('');
    setTypedTag(null);
  }

  function toggleTag(tag: string): void {
    if (field.value.includes(tag)) field.onChange(field.value.filter((item) => item !== tag));
    else if (!isFull) field.onChange([...field.value, tag]);
  }

  return (
    <Section title="Tags">
      <ChipList>
        {options.map((tag) => (
          <Chip
            key={tag}
            label={tag}
            isSelected={field.value.includes(tag)}
            onPress={() => toggleTag(tag)}
          />
        ))}
      </ChipList>
      <TextField
        label="New tag"
        isLabelHidden
        placeholder="New tag"
        maxLength={maxItemLength}
        enterKeyHint="done"
        value={text}
        onChangeText={handleChangeText}
        onSubmitEditing={finishTyping}
        suffix={text ? <IconButton icon={Plus} label="Add tag" onPress={finishTyping} /> : null}
      />
      <FieldError message={isFull ? `A session holds up to ${maxItems} tags.` : null} />
    </Section>
  );
}
