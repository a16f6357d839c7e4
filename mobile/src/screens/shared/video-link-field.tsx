import type { ReactElement } from 'react';

import { FormTextField } from '@/components/form/form-fields';

/** The `videoUrl` value of the surrounding form. */
export function VideoLinkField(): ReactElement {
  return (
    <FormTextField
      name="videoUrl"
      label="Video link"
      placeholder="https://"
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
