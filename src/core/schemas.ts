import { millisecondsInDay } from 'date-fns/constants';
import * as z from 'zod/mini';

import { OPTION_COUNT } from './content/types';
import { toTimestamp } from './time';

/** Keeps every date that is computed from a duration within the range of `Date`. */
const MAX_DURATION_MS = 3650 * millisecondsInDay;

export const countSchema = z.int().check(z.nonnegative());
export const durationMsSchema = z.number().check(z.nonnegative(), z.lte(MAX_DURATION_MS));
export const localDateSchema = z.iso.date();
export const optionIndexSchema = countSchema.check(z.lt(OPTION_COUNT));

const canonicalTimestampSchema = z.iso.datetime({ precision: 3 });

/** Converts another offset or precision, which a JSON tool can write, to the form of `toTimestamp`. */
export const timestampSchema = z.union([
  canonicalTimestampSchema,
  z.pipe(
    z.iso.datetime({ offset: true }),
    z.transform((timestamp) => toTimestamp(Date.parse(timestamp))),
  ),
]);

/** The indexes into `Question.options`, in display order. */
export const optionOrderSchema = z.array(optionIndexSchema).check(
  z.length(OPTION_COUNT),
  z.refine((optionOrder) => new Set(optionOrder).size === OPTION_COUNT),
);
