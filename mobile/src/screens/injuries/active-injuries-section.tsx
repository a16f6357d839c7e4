import type { ReactElement } from 'react';

export function ActiveInjuriesSection(_props: { date: string }): ReactElement | null {
  return null;
}
