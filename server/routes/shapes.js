import { z } from 'zod';
import { PROBLEMS } from '../errors.js';

const problem = z.object({
  code: z.enum(Object.keys(PROBLEMS)),
  message: z.string().describe('Fit to show a user'),
  field: z.string().optional().describe('The part of the request that is at fault'),
});

export const replies = (successes) => ({ ...successes, '4xx': problem, '5xx': problem });

export const NO_CONTENT = replies({ 204: z.undefined().describe('Done') });

/** An id made by the app. PostgreSQL's text cannot hold a NUL. */
export const clientId = z
  .string()
  .min(1)
  .max(200)
  .regex(/^[^\0]*$/, 'must not hold a NUL character');

export const instant = z.iso.datetime({ offset: true });

export const recipient = z.string().max(300).describe('"built-in", or the host of the model');
