import * as v from "valibot";

import { CUSTOM_FIELD_TYPES } from "../../../domain/customField";
import { LIST_KINDS, validateName } from "../../../domain/listItem";
import { HEALTH_SOURCES, PROTECTION_METHODS, RATINGS } from "../../../domain/record";
import { EARLIEST_START_YEAR } from "../../../domain/recordValidation";
import { normalizeName } from "../../../domain/text";

export const JSON_FORMAT_NAME = "linen";
export const JSON_FORMAT_VERSION = 1;

// The required hyphen rules out route names such as "new" and properties such as "constructor".
const idSchema = v.pipe(v.string(), v.maxLength(64), v.regex(/^[a-z\d]+(-[a-z\d]+)+$/i));

const nameSchema = v.pipe(
  v.string(),
  v.check((name) => validateName(name, []).status === "valid"),
  v.transform(normalizeName),
);

const sortOrderSchema = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(2 ** 31));

/** Exactly the output of `Date.toISOString`, which also rules out days such as 30 February. */
const instantSchema = v.pipe(
  v.string(),
  v.length(24),
  v.check((text) => new Date(text).toJSON() === text),
);

export const headerSchema = v.object({
  format: v.literal(JSON_FORMAT_NAME),
  version: v.pipe(v.number(), v.integer(), v.minValue(1)),
});

export const contentSchema = v.object({
  items: v.array(
    v.object({
      id: idSchema,
      kind: v.picklist(LIST_KINDS),
      name: nameSchema,
      color: v.pipe(v.string(), v.regex(/^#[\da-f]{6}$/i)),
      emoji: v.nullable(v.pipe(v.string(), v.maxLength(64))),
      archived: v.boolean(),
      sortOrder: sortOrderSchema,
    }),
  ),
  fields: v.array(
    v.object({
      id: idSchema,
      label: nameSchema,
      type: v.picklist(CUSTOM_FIELD_TYPES),
      sortOrder: sortOrderSchema,
    }),
  ),
  // Each record is validated on its own, so that one invalid record does not refuse the others.
  records: v.array(v.unknown()),
});

export const recordSchema = v.object({
  id: idSchema,
  // No upper limit: a start looks future when this phone's clock is behind. The lower limit allows
  // for the first day of the earliest year in every time zone.
  startAt: v.pipe(instantSchema, v.minValue(`${EARLIEST_START_YEAR - 1}-12-31`)),
  timeZone: v.pipe(v.string(), v.maxLength(64)),
  durationMin: v.number(),
  locationId: v.nullable(v.string()),
  protection: v.picklist(PROTECTION_METHODS),
  rating: v.nullable(v.picklist(RATINGS)),
  notes: v.string(),
  calories: v.nullable(v.number()),
  hrAvg: v.nullable(v.number()),
  hrMax: v.nullable(v.number()),
  healthSource: v.nullable(v.picklist(HEALTH_SOURCES)),
  itemIds: v.array(v.string()),
  customValues: v.record(v.string(), v.string()),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
