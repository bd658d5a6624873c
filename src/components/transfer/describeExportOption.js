// The second line of a row in the Export sheet: what the file will contain, and its length or size.

import { getRenderedFrameCount } from '#src/audio/timeline.js'
import { getPlanByteCount } from '#src/export/exportPlans.js'
import { formatDuration } from '#src/formatting/durations.js'
import { formatByteCount } from '#src/formatting/quantities.js'

const formatLength = ({ timeline }) => formatDuration(getRenderedFrameCount(timeline))

function listDescriptionParts ({ option: { scope, plan, parameters }, projectState, format, t }) {
  const [firstEntry] = plan.entries
  if (scope === 'clip') return [projectState.clips[parameters.clipId].name, formatLength(firstEntry)]
  if (scope === 'zip') return [t('common.clipCount', { count: plan.entries.length }), formatByteCount(getPlanByteCount(plan, format))]
  if (scope === 'project') return firstEntry.role === 'mix' ? [t('transfer.export.projectContents'), formatLength(firstEntry)] : [t('transfer.export.projectContentsWithoutChain')]
  const audibleTracks = Object.values(firstEntry.timeline.tracks).filter(({ gain }) => gain > 0)
  return [t('common.clipCount', { count: audibleTracks.length }), formatLength(firstEntry)]
}

export function describeExportOption (context) {
  const { option: { scope, plan, isEmpty }, t } = context
  if (!isEmpty) return listDescriptionParts(context).join(' · ')
  return t(plan.skippedClipIds.length > 0 ? 'transfer.export.audioUnavailable' : `transfer.export.emptyScopes.${scope}`)
}
