// The edits of the simulation. Each makes one of the app's own commits on a device.
import { chainClips, removeEdge, setChainStart } from '#src/project/commands/chain.js'
import { addClip, deleteClips, moveClips, replaceClipAudio, updateClip } from '#src/project/commands/clips.js'
import { layerClips, removeLayer, setPlaysWithChain, updateLayer } from '#src/project/commands/layers.js'
import { listRestorableRecords, restoreRecord } from '#src/project/deletedAudio.js'

// `recordAudio()` creates a file and returns its descriptor. An edit that does not apply returns a falsy value.
export function createRandomEdits ({ random, projectState, recordAudio }) {
  const clipId = random.pick(Object.keys(projectState.clips))
  const otherClipId = random.pick(Object.keys(projectState.clips))
  const edgeId = random.pick(Object.keys(projectState.edges))
  const group = random.pick(Object.values(projectState.layerGroups))
  const record = random.pick(listRestorableRecords(projectState, 0))
  const update = (fields) => clipId && [updateClip, { clipId, fields }]

  const add = () => [addClip, { name: `Take ${random.integer(100)}`, audio: recordAudio() }]
  const replace = () => clipId && [replaceClipAudio, { clipId, audio: recordAudio() }]
  const remove = () => clipId && [deleteClips, { clipIds: [clipId] }]
  const chain = () => clipId && [chainClips, { fromClipId: clipId, toClipId: otherClipId, isLoopEnabled: random.isBelow(0.3) }]
  const layer = () => clipId && [layerClips, { targetClipId: clipId, clipIds: [otherClipId] }]
  return [
    add, add, replace, replace, remove, remove, chain, chain, chain, layer, layer,
    () => clipId && [replaceClipAudio, { clipId, audio: recordAudio(), followingParts: [{ name: 'Part 2', audio: recordAudio() }] }],
    () => clipId && [moveClips, { positions: [{ clipId, x: random.integer(2000), y: random.integer(2000) }] }],
    () => update({ name: `Name ${random.integer(100)}` }),
    () => update({ repeatCount: 1 + random.integer(16) }),
    () => update({ lyricsText: `Am 歌詞 ${random.integer(100)}` }),
    () => update({ isFavorite: random.isBelow(0.5) }),
    () => update({ markerFrames: [random.integer(4800)] }),
    () => edgeId && [removeEdge, { edgeId }],
    () => clipId && [setChainStart, { clipId }],
    () => clipId && [removeLayer, { clipId }],
    () => group && [updateLayer, { layerGroupId: group.id, clipId: group.clipIds[0], fields: { offsetFrame: random.integer(48000) } }],
    () => group && [setPlaysWithChain, { layerGroupId: group.id, playsWithChain: !group.playsWithChain }],
    () => record && [restoreRecord, { ...record, name: 'Restored' }]
  ]
}
