import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';

import { Chip } from '../controls/chip';
import { ChipList } from '../controls/chip-list';
import { FieldError } from '../controls/field-error';
import { Section } from '../layout/section';
import { FormTextField } from './form-fields';

interface PresetFieldProps {
  name: string;
  label: string;
  presets: readonly string[];
  formatPreset?: (preset: string) => string;
  maxLength?: number;
  inputMode?: 'numeric';
  /** Called with the chosen preset, or with empty text when the choice is cleared. */
  onSelect?: (preset: string) => void;
}

/** A text value of the surrounding form, chosen from chips or typed after "Other". */
export function PresetField({
  name,
  label,
  presets,
  formatPreset = String,
  onSelect,
  ...inputProps
}: PresetFieldProps): ReactElement {
  const { field, fieldState } = useController({ name });
  const [isTyping, setIsTyping] = useState(false);
  const isCustom =
    isTyping || presets.length === 0 || (field.value !== '' && !presets.includes(field.value));

  function selectValue(value: string, shouldType: boolean): void {
    setIsTyping(shouldType);
    field.onChange(value);
    onSelect?.(value);
  }

  return (
    <Section title={label}>
      {presets.length > 0 ? (
        <ChipList radioGroupLabel={label}>
          {presets.map((preset) => {
            const isSelected = !isCustom && preset === field.value;
            return (
              <Chip
                key={preset}
                label={formatPreset(preset)}
                isExclusive
                isSelected={isSelected}
                onPress={() => selectValue(isSelected ? '' : preset, false)}
              />
            );
          })}
          <Chip
            label="Other"
            accessibilityLabel={`Other ${label.toLowerCase()}`}
            isExclusive
            isSelected={isCustom}
            onPress={() => selectValue('', !isCustom)}
          />
        </ChipList>
      ) : null}
      {isCustom ? (
        <FormTextField
          name={name}
          label={label}
          isLabelHidden
          autoFocus={isTyping}
          // Keeps the field open when the typed text is empty or equals a preset.
          onFocus={() => setIsTyping(true)}
          {...inputProps}
        />
      ) : (
        <FieldError message={fieldState.error?.message} />
      )}
    </Section>
  );
}
