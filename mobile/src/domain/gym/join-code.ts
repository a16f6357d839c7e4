import { z } from 'zod';

import { LIMITS } from '@/types/limits.generated';

const CODE_LENGTH = LIMITS.JoinRequest.code.maxLength;

export function formatInvitation(gymName: string, joinCode: string): string {
  return `Join ${gymName} on Roundbook with the code ${joinCode}`;
}

/** Accepts any letter case, spaces and dashes, and a whole invitation: chat apps copy no less. */
export const joinCodeSchema = z
  .string()
  .overwrite((text) => text.replace(/^.* the code /, ''))
  .overwrite((text) => text.replace(/[\s-]/g, '').toUpperCase())
  .regex(new RegExp(`^[A-Z0-9]{${CODE_LENGTH}}$`), `Enter the ${CODE_LENGTH} letters and digits.`);
