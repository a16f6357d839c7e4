// Profile fields that onboarding and Settings share. Each needs a surrounding `FormProvider`.
import { xor } from 'es-toolkit';
import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { CheckRow } from '@/components/controls/check-row';
import { buildOptions } from '@/components/controls/chip-select';
import { DISCIPLINE_ICONS } from '@/components/icons/discipline-icons';
import { Card } from '@/components/layout/card';
import { IMPORT_SOURCE_LABELS } from '@/domain/profile/import-sources';
import { ALL_DISCIPLINES, DISCIPLINES } from '@/domain/sessions/disciplines';
import type { Profile } from '@/types/records';

const UNIT_SYSTEMS = [
  { value: 'metric', title: 'Metric', subtitle: 'Kilograms and kilometres' },
  { value: 'imperial', title: 'Imperial', subtitle: 'Pounds and miles' },
] as const;

export function UnitSystemField(): ReactElement {
  const { field } = useController<Profile, 'unitSystem'>({ name: 'unitSystem' });
  return (
    <Card>
      {UNIT_SYSTEMS.map(({ value, ...text }) => (
        <CheckRow
          key={value}
          {...text}
          isExclusive
          isChecked={field.value === value}
          onPress={() => field.onChange(value)}
        />
      ))}
    </Card>
  );
}

export function DisciplinesField(): ReactElement {
  const { field } = useController<Profile, 'disciplines'>({ name: 'disciplines' });
  return (
    <Card>
      {ALL_DISCIPLINES.filter((discipline) => discipline !== 'other').map((discipline) => (
        <CheckRow
          key={discipline}
          title={DISCIPLINES[discipline].label}
          icon={DISCIPLINE_ICONS[discipline]}
          isChecked={field.value.includes(discipline)}
          onPress={() => field.onChange(xor(field.value, [discipline]))}
        />
      ))}
    </Card>
  );
}

export function ImportSourcesField(): ReactElement {
  const { field } = useController<Profile, 'importSources'>({ name: 'importSources' });
  return (
    <Card>
      {buildOptions(IMPORT_SOURCE_LABELS).map(({ value, label }) => (
        <CheckRow
          key={value}
          title={label}
          icon={FileDown}
          isChecked={field.value.includes(value)}
          onPress={() => field.onChange(xor(field.value, [value]))}
        />
      ))}
    </Card>
  );
}
