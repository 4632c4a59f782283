import * as z from 'zod/mini';

import { OPTION_COUNT } from './content/types';

export const countSchema = z.int().check(z.nonnegative());
export const durationMsSchema = z.number().check(z.nonnegative());
export const timestampSchema = z.iso.datetime();
export const localDateSchema = z.iso.date();
export const optionIndexSchema = countSchema.check(z.lt(OPTION_COUNT));

/** The indexes into `Question.options`, in display order. */
export const optionOrderSchema = z.array(optionIndexSchema).check(
  z.length(OPTION_COUNT),
  z.refine((optionOrder) => new Set(optionOrder).size === OPTION_COUNT),
);
