// The second line of a row in the Export sheet: what the file will contain, and its length or size.

import { getRenderedFrameCount } from '#src/audio/timeline.js'
import { getPlanByteCount, listAudibleClipIds } from '#src/export/exportPlans.js'
import { formatDuration } from '#src/formatting/durations.js'
import { formatByteCount } from '#src/formatting/quantities.js'

const formatLength = ({ timeline }) => formatDuration(getRenderedFrameCount(timeline))

function listDescriptionParts ({ option: { scope, plan, parameters }, projectState, format, t }) {
  const [firstEntry] = plan.entries
  if (scope === 'clip') return [projectState.clips[parameters.clipId].name, formatLength(firstEntry)]
  if (scope === 'zip') return [t('common.clipCount', { count: plan.entries.length }), formatByteCount(getPlanByteCount(plan, format))]
  if (scope === 'project') return firstEntry.role === 'mix' ? [t('transfer.export.projectContents'), formatLength(firstEntry)] : [t('transfer.export.projectContentsWithoutChain')]
  const { timeline } = firstEntry
  // As in the transport, a chain's count leaves out the layers that play with it.
  const count = scope === 'chain' ? timeline.segments.at(-1).chainIndex + 1 : listAudibleClipIds(timeline).length
  return [t('common.clipCount', { count }), formatLength(firstEntry)]
}

export function describeExportOption (context) {
  const { option: { scope, plan, isEmpty }, t } = context
  if (!isEmpty) return listDescriptionParts(context).join(' · ')
  return t(plan.skippedClipIds.length > 0 ? 'transfer.export.audioUnavailable' : `transfer.export.emptyScopes.${scope}`)
}
