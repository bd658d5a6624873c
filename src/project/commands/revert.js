// Undo and redo. Reverting is a new change, so it is stored and synchronised like any edit.

import isEqual from 'fast-deep-equal'

import { defineCommand, getLinkedFields } from '../defineCommand.js'
import { repairReferences } from '../draftEdits.js'

function isFieldIntact ({ entity, nextValue, field }) {
  // Synchronisation sets these two without anyone editing them.
  if (field === 'remoteKey') return true
  if (field === 'deletedAt') return (entity.deletedAt === null) === (nextValue.deletedAt === null)
  return isEqual(entity[field], nextValue[field])
}

function revertChange (draft, { entityType, entityId, previousValue, nextValue }) {
  const entity = draft.find(entityType, entityId)
  if (!entity || (entity.deletedAt && !nextValue.deletedAt)) return
  if (previousValue === null) {
    draft.remove(entityType, entityId)
    return
  }
  const intactValues = Object.entries(previousValue).filter(([name]) =>
    getLinkedFields(entityType, name).every((field) => isFieldIntact({ entity, nextValue, field })))
  draft.put(entityType, { ...entity, ...Object.fromEntries(intactValues) })
}

/** Skips each field that a collaborator has changed since, and whatever would then break a rule. */
export const revertChanges = defineCommand((draft, { changes }) => {
  for (const change of changes) revertChange(draft, change)
  repairReferences(draft)
})
