import { millisecondsInDay } from 'date-fns/constants';
import * as z from 'zod/mini';

import { OPTION_COUNT } from './content/types';

/** Keeps every date that is computed from a duration within the range of `Date`. */
const MAX_DURATION_MS = 3650 * millisecondsInDay;

export const countSchema = z.int().check(z.nonnegative());
export const durationMsSchema = z.number().check(z.nonnegative(), z.lte(MAX_DURATION_MS));
export const timestampSchema = z.iso.datetime();
export const localDateSchema = z.iso.date();
export const optionIndexSchema = countSchema.check(z.lt(OPTION_COUNT));

/** The indexes into `Question.options`, in display order. */
export const optionOrderSchema = z.array(optionIndexSchema).check(
  z.length(OPTION_COUNT),
  z.refine((optionOrder) => new Set(optionOrder).size === OPTION_COUNT),
);
