// Applies random commands, undos, redos and restarts to a stored project.

import * as fc from 'fast-check'

import { duplicateClip } from '#src/actions/clips.js'
import { removeExpiredAudio } from '#src/actions/recentlyDeleted.js'
import { chainClips, chainClipsInOrder, setChainStart, unchainClip } from '#src/project/commands/chain.js'
import { deleteClips, moveClips, updateClip } from '#src/project/commands/clips.js'
import { layerClips, removeLayer, updateLayer } from '#src/project/commands/layers.js'
import { layoutChains } from '#src/project/commands/layout.js'
import { RETENTION_MS } from '#src/project/deletedAudio.js'
import { findLayerGroup } from '#src/project/layerGroups.js'
import { selectCanUndo } from '#src/store/history.js'
import { createLibraryFixture } from './libraryFixture.js'

const REFUSAL_CODES = ['project.edgeToSelf', 'project.edgeClosesCycle', 'project.entitlementRequired']

const stepRunners = {
  chain: ({ commit }, { clipId, otherClipId, isEnabled }) => commit(chainClips, { fromClipId: clipId, toClipId: otherClipId, isLoopEnabled: isEnabled }),
  chainInOrder: ({ commit }, { clipId, otherClipId }) => commit(chainClipsInOrder, { clipIds: [...new Set([clipId, otherClipId])] }),
  unchain: ({ commit }, { clipId }) => commit(unchainClip, { clipId }),
  setStart: ({ commit }, { clipId }) => commit(setChainStart, { clipId }),
  layer: ({ commit }, { clipId, otherClipId }) => commit(layerClips, { targetClipId: clipId, clipIds: [otherClipId] }),
  offsetLayer: ({ commit }, { clipId, group, number }) => group && commit(updateLayer, { layerGroupId: group.id, clipId, fields: { offsetFrame: 100 - number } }),
  removeLayer: ({ commit }, { clipId }) => commit(removeLayer, { clipId }),
  move: ({ commit }, { clipId, number }) => commit(moveClips, { positions: [{ clipId, x: number, y: -number }] }),
  annotate: ({ commit }, { clipId, number, isEnabled }) =>
    commit(updateClip, { clipId, fields: { lyricsText: `line ${number}`, isFavorite: isEnabled, repeatCount: 1 + number % 16, markerFrames: [number] } }),
  tidy: ({ commit }) => commit(layoutChains),
  delete: ({ commit }, { clipId }) => commit(deleteClips, { clipIds: [clipId] }),
  replaceAudio: ({ replaceAudio }, { clipId }) => replaceAudio(clipId),
  duplicate: ({ device, projectId }, { clipId, isEnabled }) => duplicateClip(device.services, { projectId, clipId, withLayers: isEnabled }),
  undo: ({ device, projectId }) => device.services.library.undo(projectId),
  redo: ({ device, projectId }) => device.services.library.redo(projectId),
  expire: async ({ device, clock }) => {
    await clock.advance(RETENTION_MS)
    await removeExpiredAudio(device.services)
  },
  restart: ({ device }) => device.relaunch()
}

const createStepsArbitrary = (types) => fc.array(
  fc.record({ type: fc.constantFrom(...types), clipIndex: fc.nat(9), otherClipIndex: fc.nat(9), number: fc.nat(999), isEnabled: fc.boolean() }),
  { minLength: 20, maxLength: 40 }
)

async function runStep (fixture, step) {
  const projectState = await fixture.loadProject()
  const clipIds = Object.values(projectState.clips).sort((first, second) => first.y - second.y || first.x - second.x).map((clip) => clip.id)
  if (clipIds.length === 0) return
  const clipId = clipIds[step.clipIndex % clipIds.length]
  const otherClipId = clipIds[step.otherClipIndex % clipIds.length]
  try {
    await stepRunners[step.type](fixture, { ...step, clipId, otherClipId, group: findLayerGroup(projectState, clipId) })
  } catch (error) {
    if (!REFUSAL_CODES.includes(error.code)) throw error
  }
}

function checkProperty (types, check) {
  return fc.assert(fc.asyncProperty(createStepsArbitrary(types), async (steps) => {
    await check(await createLibraryFixture({ clipNames: ['A', 'B', 'C', 'D', 'E'] }), steps)
  }), { seed: 7, numRuns: 15 })
}

const getContent = ({ clips, edges, layerGroups, chainStart }) => ({ clips, edges, layerGroups, chainStart })

function expectDistinctLiveClips (clipIds, { clips }) {
  expect(clipIds).toEqual([...new Set(clipIds)].filter((clipId) => clipId in clips))
}

test('the chain and group rules hold after every step', () => checkProperty(Object.keys(stepRunners), async (fixture, steps) => {
  for (const step of steps) {
    await runStep(fixture, step)
    const projectState = await fixture.loadProject()
    const groups = Object.values(projectState.layerGroups)
    expectDistinctLiveClips(Object.values(projectState.edges).map((edge) => edge.fromClipId), projectState)
    expectDistinctLiveClips(Object.values(projectState.edges).map((edge) => edge.toClipId), projectState)
    expectDistinctLiveClips(groups.flatMap((group) => group.clipIds), projectState)
    expect(groups.filter(({ clipIds }) => clipIds.length < 2 || clipIds.length > 3)).toEqual([])
  }
}))

test('no file that a clip uses is ever removed', () => checkProperty(Object.keys(stepRunners), async (fixture, steps) => {
  for (const step of steps) {
    await runStep(fixture, step)
    const { clips } = await fixture.loadProject()
    expect(fixture.listAudioFiles()).toEqual(expect.arrayContaining(Object.values(clips).map((clip) => clip.filePath)))
  }
}))

test('undoing everything restores the start, also after a restart', () => {
  return checkProperty(Object.keys(stepRunners).filter((type) => type !== 'restart'), async (fixture, steps) => {
    const { device, projectId, loadProject } = fixture
    const expectedContent = getContent(await loadProject())
    for (const step of steps) await runStep(fixture, step)
    while (selectCanUndo(device.services.store.getState(), projectId)) await device.services.library.undo(projectId)
    await device.relaunch()
    expect(getContent(await loadProject())).toEqual(expectedContent)
  })
})
