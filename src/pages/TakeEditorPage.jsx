// The Editor on the Recorder's unsaved take.

import { openTakeEditor } from '#src/actions/editor.js'
import { EditorLoader } from '#src/components/editor/EditorLoader.jsx'
import { paths } from '#src/paths.js'

export function TakeEditorPage () {
  return <EditorLoader openEditor={openTakeEditor} fallbackPath={paths.recorder()} />
}
