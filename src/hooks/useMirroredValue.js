// Follows a shared value as React state. It renders only when the value's JSON changes.

import { useState } from 'react'
import { useAnimatedReaction } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

export function useMirroredValue (sharedValue) {
  const [json, setJson] = useState(() => JSON.stringify(sharedValue.get()))
  useAnimatedReaction(() => JSON.stringify(sharedValue.get()), (nextJson, previousJson) => {
    if (nextJson !== previousJson) scheduleOnRN(setJson, nextJson)
  })
  return JSON.parse(json)
}
