// Which sheet is open over the map, and for which clip. At most one is open, and it closes if its clip is deleted.

import { useState } from 'react'

const NO_SHEET = { type: null }

export function useSheets ({ clips, initialSheet = NO_SHEET }) {
  const [sheet, openSheet] = useState(initialSheet)
  if (sheet.clipId && !clips[sheet.clipId]) openSheet(NO_SHEET)

  // `clipId` stays, so that a closing sheet keeps its subject.
  const dismissSheet = () => openSheet(({ clipId }) => ({ type: null, clipId }))

  /** Returns a handler that closes the sheet and then calls `command`. */
  const dismissAndRun = (command) => (argument) => {
    dismissSheet()
    command(argument)
  }

  return { ...sheet, openSheet, dismissSheet, dismissAndRun }
}
