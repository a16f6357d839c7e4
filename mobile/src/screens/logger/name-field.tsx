import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { FormChipSelect, FormTextField } from '@/components/form/form-fields';
import { Section } from '@/components/layout/section';
import { listRecentValues } from '@/domain/sessions/recent-values';
import { useAppSelector } from '@/store/hooks';
import { selectSessions } from '@/store/selectors';
import { LIMITS } from '@/types/limits.generated';

import type { SessionFormValues } from './session-form';

const SUGGESTION_COUNT = 8;

interface NameFieldProps {
  name: 'routineName' | 'activityName';
  label: string;
  placeholder: string;
}

/** A text field, with the names recently used in the same discipline as chips. */
export function NameField({ name, label, placeholder }: NameFieldProps): ReactElement {
  const discipline = useWatch<SessionFormValues, 'discipline'>({ name: 'discipline' });
  const sessions = useAppSelector(selectSessions);
  const options = listRecentValues(
    sessions,
    (session) => (session.discipline === discipline ? session[name] : null),
    SUGGESTION_COUNT,
  ).map((value) => ({ value, label: value }));
  return (
    <Section title={label}>
      <FormTextField
        name={name}
        label={label}
        isLabelHidden
        placeholder={placeholder}
        maxLength={LIMITS.TrainingSession[name].maxLength}
      />
      {options.length > 0 ? (
        <FormChipSelect
          name={name}
          label={`Recent: ${label}`}
          options={options}
          isOptional
          isScrollable
        />
      ) : null}
    </Section>
  );
}
