import { z } from 'zod';

import { LIMITS } from '@/types/limits.generated';

const CODE_LENGTH = LIMITS.JoinRequest.code.maxLength;

/** Accepts any letter case, and the spaces or dashes of a pasted code. */
export const joinCodeSchema = z
  .string()
  .overwrite((text) => text.replace(/[\s-]/g, '').toUpperCase())
  .regex(new RegExp(`^[A-Z0-9]{${CODE_LENGTH}}$`), `Enter the ${CODE_LENGTH} letters and digits.`);
