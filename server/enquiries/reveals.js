import { and, eq } from 'drizzle-orm';
import { reveals } from './tables.js';

export const hasRevealed = async ({ db }, { seekerId, ownerId }) =>
  (await db.$count(reveals, and(eq(reveals.seekerId, seekerId), eq(reveals.ownerId, ownerId)))) > 0;
