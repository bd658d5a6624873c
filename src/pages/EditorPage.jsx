// The Editor on a clip.

import { useParams } from 'react-router-native'

import { openClipEditor } from '#src/actions/editor.js'
import { EditorLoader } from '#src/components/editor/EditorLoader.jsx'
import { paths } from '#src/paths.js'

export function EditorPage () {
  const { projectId, clipId } = useParams()
  return <EditorLoader key={clipId} openEditor={openClipEditor} projectId={projectId} clipId={clipId} fallbackPath={paths.map({ projectId })} />
}
