// Validates the fields of an op: known names, whole field groups and valid values.

import { z } from 'zod'
import { listFieldGroups, SYNCHRONIZED_FIELDS, VALUE_SCHEMAS } from '../../../shared/syncProtocol.js'

const MAX_MESSAGE_LENGTH = 300

const FIELD_SCHEMAS = Object.fromEntries(Object.entries(VALUE_SCHEMAS).map(([entityType, { shape }]) => [
  entityType,
  z.strictObject(shape).partial()
]))

/** Returns `{ fields, isComplete }`, or `{ message }` when the fields are not valid. */
export function parseOpFields ({ entityType, fields: input }) {
  const { data: fields, error } = FIELD_SCHEMAS[entityType].safeParse(input)
  if (error) return { message: z.prettifyError(error).slice(0, MAX_MESSAGE_LENGTH) }
  const partialGroup = listFieldGroups(entityType, Object.keys(fields)).find((group) => group.fields.some((field) => fields[field] === undefined))
  if (partialGroup) return { message: `The fields ${partialGroup.fields.join(', ')} must be sent together` }
  if ('clipIds' in fields && !VALUE_SCHEMAS.layerGroup.safeParse({ playsWithChain: false, ...fields }).success) {
    return { message: 'The layer arrays do not match clipIds' }
  }
  return { fields, isComplete: SYNCHRONIZED_FIELDS[entityType].every((field) => field in fields) }
}
