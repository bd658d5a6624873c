// A clip's volume and effects as the page edits them: { gainDb, effects }. A drag is heard at once and
// stored on release, as one undo step.

import isEqual from 'fast-deep-equal'
import { useEffect, useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { previewCommand } from '#src/actions/playback.js'
import { NEUTRAL_EFFECTS } from '#src/audio/effects.js'
import { useCommit } from '#src/hooks/useCommit.js'
import { useRunAction } from '#src/hooks/useRunAction.js'
import { updateClip } from '#src/project/commands/clips.js'
import { bypassedClipChanged } from '#src/store/playback.js'

export const NEUTRAL_SETTINGS = { gainDb: 0, effects: NEUTRAL_EFFECTS }

export const withEffects = (settings, fields) => ({ ...settings, effects: { ...settings.effects, ...fields } })

export const withBand = (settings, bandIndex, fields) =>
  withEffects(settings, { eq: settings.effects.eq.map((band, index) => index === bandIndex ? { ...band, ...fields } : band) })

const toClipFields = ({ gainDb, effects }) => ({ gainDb, effects: isEqual(effects, NEUTRAL_EFFECTS) ? null : effects })

export function useEffectSettings ({ id: clipId, projectId, gainDb, effects }) {
  const dispatch = useDispatch()
  const runAction = useRunAction()
  const commit = useCommit(projectId)
  const [draftSettings, setDraftSettings] = useState(null)
  const isBypassed = useSelector((state) => state.playback.bypassedClipId === clipId)

  useEffect(() => () => { dispatch(bypassedClipChanged(null)) }, [dispatch])

  // A change ends Bypass, because it could not be heard otherwise.
  function changeSettings (settings) {
    if (isBypassed) dispatch(bypassedClipChanged(null))
    setDraftSettings(settings)
    runAction(previewCommand, { projectId, command: updateClip, parameters: { clipId, fields: toClipFields(settings) } })
  }

  async function commitSettings (settings) {
    changeSettings(settings)
    const result = await commit(updateClip, { clipId, fields: toClipFields(settings) })
    // A drag that began meanwhile keeps its own draft.
    setDraftSettings((current) => current === settings ? null : current)
    if (!result.isSuccess) runAction(previewCommand, { projectId })
    return result
  }

  return { settings: draftSettings ?? { gainDb, effects: effects ?? NEUTRAL_EFFECTS }, isBypassed, changeSettings, commitSettings }
}
