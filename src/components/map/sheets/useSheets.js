// Which sheet is open over the map, and for which clip. At most one is open.

import { useCallback, useState } from 'react'

export function useSheets () {
  const [sheet, openSheet] = useState({ type: null })
  // The clip stays, so that a closing sheet keeps its subject.
  const dismissSheet = useCallback(() => openSheet(({ clipId }) => ({ type: null, clipId })), [])

  /** Returns a handler that closes the sheet and then calls `command`. */
  const dismissAndRun = (command) => (argument) => {
    dismissSheet()
    command(argument)
  }

  return { ...sheet, openSheet, dismissSheet, dismissAndRun }
}
