// The Map: a project's clips as nodes on a canvas, with the transport and toolbar.

import { useCallback, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import { useNavigate, useParams } from 'react-router-native'
import { Page } from '#src/components/common/Page.jsx'
import { ProgressDialog } from '#src/components/common/ProgressDialog.jsx'
import { MapCanvas } from '#src/components/map/canvas/MapCanvas.jsx'
import { CanvasButtons } from '#src/components/map/CanvasButtons.jsx'
import { EmptyMap } from '#src/components/map/EmptyMap.jsx'
import { createScene } from '#src/components/map/geometry/scene.js'
import { MapHeader } from '#src/components/map/MapHeader.jsx'
import { MapToolbar } from '#src/components/map/MapToolbar.jsx'
import { SelectionHeader } from '#src/components/map/SelectionHeader.jsx'
import { SelectionToolbar } from '#src/components/map/SelectionToolbar.jsx'
import { ClipSheets } from '#src/components/map/sheets/ClipSheets.jsx'
import { ProjectSheets } from '#src/components/map/sheets/ProjectSheets.jsx'
import { useSheets } from '#src/components/map/sheets/useSheets.js'
import { useClipSelection } from '#src/components/map/useClipSelection.js'
import { useFocusedViewport } from '#src/components/map/useFocusedViewport.js'
import { useMapCommands } from '#src/components/map/useMapCommands.js'
import { useStoreVisit } from '#src/components/map/useStoreVisit.js'
import { Transport } from '#src/components/player/Transport.jsx'
import { ImportProgress } from '#src/components/transfer/ImportProgress.jsx'
import { useImportFiles } from '#src/hooks/useImportFiles.js'
import { useStopPlaybackOnUnmount } from '#src/hooks/usePlayback.js'
import { useProgressAction } from '#src/hooks/useProgressAction.js'
import { useStableCallback } from '#src/hooks/useStableCallback.js'
import { paths } from '#src/paths.js'
import { selectProjectState } from '#src/store/projects.js'

function ProjectMap ({ projectState }) {
  const { t } = useTranslation()
  const navigate = useNavigate()
  const { project, clips, layerGroups } = projectState
  const projectId = project.id
  const scene = useMemo(() => createScene(projectState), [projectState])
  const isEmpty = scene.nodes.length === 0
  useStopPlaybackOnUnmount()

  const { viewport, focus, focusClip } = useFocusedViewport({ projectId, bounds: scene.bounds })
  const zoomToFit = useStableCallback(viewport.controls.zoomToFit)
  const { runWithProgress, progressProps } = useProgressAction()
  const commands = useMapCommands({ projectId, runWithProgress, focusClip, zoomToFit })
  const importFiles = useImportFiles({ projectId, onImported: ({ clipIds }) => focusClip(clipIds.at(-1)) })

  const { restoredClipIds, restoredSheet, visitStore } = useStoreVisit()
  const selection = useClipSelection({ clips, initialClipIds: restoredClipIds })
  const { selectedClipIds, startSelection, selectAll, toggleSelection, endSelection } = selection
  const sheets = useSheets({ clips, initialSheet: restoredSheet })
  const { openSheet } = sheets
  const openNodeMenu = useCallback((clipId) => openSheet({ type: 'node', clipId }), [openSheet])
  const openStore = (productId) => visitStore({ productId, selectedClipIds, sheet: { type: sheets.type, clipId: sheets.clipId } })

  function playLayers () {
    const layerGroupIds = Object.keys(layerGroups)
    if (layerGroupIds.length === 1) commands.playLayerGroup(layerGroupIds[0])
    else openSheet({ type: 'layerGroups' })
  }

  const addClipHandlers = {
    onRecord: () => navigate(paths.recorder({ projectId })),
    onImport: () => importFiles(),
    onPaste: () => commands.pasteClip()
  }
  const header = selectedClipIds
    ? <SelectionHeader selectedCount={selectedClipIds.length} onSelectAll={selectAll} onDone={endSelection} />
    : <MapHeader project={project} clipCount={scene.nodes.length} onShare={() => openSheet({ type: 'share' })} />
  const footer = (
    <>
      <Transport projectId={projectId} />
      {selectedClipIds
        ? <SelectionToolbar projectState={projectState} selection={selection} commands={commands} onOpenSheet={openSheet} onOpenStore={openStore} />
        : <MapToolbar {...addClipHandlers} onPlayLayers={playLayers} />}
    </>
  )

  return (
    <Page header={header} footer={isEmpty ? null : footer}>
      {isEmpty
        ? <EmptyMap {...addClipHandlers} />
        : (
          <>
            <MapCanvas
              projectState={projectState}
              scene={scene}
              viewport={viewport}
              commands={commands}
              selectedClipIds={selectedClipIds}
              outlinedClipId={sheets.type ? sheets.clipId : null}
              focus={focus}
              onPressClip={selectedClipIds ? toggleSelection : commands.toggleClip}
              onOpenMenu={openNodeMenu}
            />
            <CanvasButtons onZoomToFit={() => zoomToFit()} onOpenTools={() => openSheet({ type: 'tools' })} />
          </>
          )}
      <ClipSheets sheets={sheets} projectState={projectState} commands={commands} onSelect={startSelection} onOpenStore={openStore} />
      <ProjectSheets sheets={sheets} projectState={projectState} selection={selection} commands={commands} viewportControls={viewport.controls} onFocusClip={focusClip} />
      <ProgressDialog title={t('map.copying')} {...progressProps} />
      <ImportProgress />
    </Page>
  )
}

export function MapPage () {
  const { projectId } = useParams()
  const projectState = useSelector((state) => selectProjectState(state, projectId))
  return projectState ? <ProjectMap key={projectId} projectState={projectState} /> : null
}
