// Opens the Map on a seeded project, with the map's origin at the canvas's.
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { createGestureController } from 'react-native-gesture-handler/jest-utils'

import { seedChain, seedClip, seedLayerGroup, seedProject } from '#dev/seed.js'
import { updateProjectPreferences } from '#src/actions/projects.js'
import { paths } from '#src/paths.js'
import { selectProjectPreferences } from '#src/store/projectPreferences.js'
import { selectProjectState } from '#src/store/projects.js'
import { createTestDevice } from '#test/support/createTestDevice.js'
import { renderApp } from '#test/support/renderApp.jsx'

/** `positions` maps each clip's name to `[x, y]`. `chain` and `layers` list clip names. */
export async function openMap ({ positions = { A: [20, 40], B: [220, 40] }, durationMs = 1000, scale = 1, chain, layers, prepare, getPath = paths.map } = {}) {
  const device = await createTestDevice()
  const seedServices = await device.launch()
  const projectId = await seedProject(seedServices, { name: 'Song' })
  const clipIds = {}
  for (const [name, [x, y]] of Object.entries(positions)) {
    clipIds[name] = (await seedClip(seedServices, { projectId, name, x, y, durationMs })).id
  }
  if (chain) await seedChain(seedServices, { projectId, clipIds: chain.map((name) => clipIds[name]) })
  if (layers) await seedLayerGroup(seedServices, { projectId, clipIds: layers.map((name) => clipIds[name]) })
  await updateProjectPreferences(seedServices, { projectId, fields: { viewport: { x: 0, y: 0, scale } } })
  await prepare?.({ device, services: seedServices, projectId, clipIds })

  const { services, router } = await renderApp({ device, path: getPath({ projectId, clipIds }) })
  await screen.findByLabelText(/^(Share|Lyrics and chords)$/)
  const getProjectState = () => selectProjectState(services.store.getState(), projectId)
  const getName = (clipId) => getProjectState().clips[clipId].name
  return {
    device,
    services,
    router,
    projectId,
    clipIds,
    getProjectState,
    getViewport: () => selectProjectPreferences(services.store.getState(), projectId).viewport,
    commitRemotely: (command, parameters) => act(() => services.library.commitChanges({ projectId, command, parameters, isUndoable: false })),
    getClip: (name) => Object.values(getProjectState().clips).find((clip) => clip.name === name),
    listEdges: () => Object.values(getProjectState().edges).map(({ fromClipId, toClipId }) => `${getName(fromClipId)}>${getName(toClipId)}`).sort(),
    listLayerGroups: () => Object.values(getProjectState().layerGroups).map((group) => group.clipIds.map(getName))
  }
}

/** Presses each control in turn, by its accessible name. */
export async function pressControls (...names) {
  for (const name of names) {
    const control = await screen.findByLabelText(name)
    await waitFor(() => expect(control).toBeEnabled())
    fireEvent.press(control)
  }
}

/** Starts a one-finger drag and returns its controller, with the finger still down at `to`. */
export async function startDrag ({ from: [fromX, fromY], to: [x, y] }) {
  const pan = createGestureController('map-pan')
  await act(async () => {
    pan.begin({ x: fromX, y: fromY, numberOfPointers: 1 })
    pan.activate({ x: fromX, y: fromY, translationX: 0, translationY: 0, numberOfPointers: 1 })
    pan.update({ x, y, translationX: x - fromX, translationY: y - fromY, numberOfPointers: 1 })
  })
  return {
    release: ({ velocityX = 0 } = {}) => act(async () => pan.end({ velocityX, velocityY: 0 })),
    cancel: () => act(async () => pan.cancel())
  }
}

export async function drag (points) {
  await (await startDrag(points)).release()
}

export function tapGround ([x, y]) {
  const tap = createGestureController('map-tap')
  return act(async () => {
    tap.begin({ x, y })
    tap.activate({ x, y })
    tap.end({ x, y })
  })
}
