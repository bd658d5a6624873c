// Multi-selection. `selectedClipIds` is null outside selection mode, and otherwise in the order of selection.

import { useCallback, useMemo, useState } from 'react'

export function useClipSelection ({ clips, initialClipIds = null }) {
  const [clipIds, setClipIds] = useState(initialClipIds)
  // An undo or a collaborator may delete a selected clip.
  const selectedClipIds = useMemo(() => clipIds?.filter((clipId) => clipId in clips) ?? null, [clipIds, clips])

  const endSelection = () => setClipIds(null)
  function selectAll () {
    const oldestFirstClips = Object.values(clips).sort((first, second) => first.createdAt - second.createdAt)
    setClipIds([...new Set([...selectedClipIds, ...oldestFirstClips.map(({ id }) => id)])])
  }
  const toggleSelection = useCallback((clipId) => {
    setClipIds((currentIds) => currentIds.includes(clipId) ? currentIds.filter((id) => id !== clipId) : [...currentIds, clipId])
  }, [])

  return { selectedClipIds, startSelection: setClipIds, selectAll, toggleSelection, endSelection }
}
