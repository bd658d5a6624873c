// A project in memory whose clip ids are their names, with commands applied to it directly.

import { addClip } from '#src/project/commands/clips.js'
import { createProject } from '#src/project/createEntities.js'
import { applyChanges, createProjectState } from '#src/project/projectState.js'

export const createAudio = (name) => ({
  filePath: `projects/project/${name}.wav`,
  frameCount: 48000,
  durationMs: 1000,
  sampleRate: 48000,
  channels: 1,
  peakAmplitude: 0.5,
  thumbnailPeaks: 'ff'.repeat(48)
})

export function createProjectFixture ({ clipIds, ownedProductIds = [] }) {
  const purchases = Object.fromEntries(ownedProductIds.map((productId) => [productId, { status: 'owned' }]))
  let sequenceNumber = 0
  const fixture = {
    state: createProjectState([{ entityType: 'project', entity: createProject({ id: 'project', name: 'Song', now: 0 }) }]),
    run (command, parameters) {
      const changes = command(fixture.state, { ...parameters, now: ++sequenceNumber, generateId: () => `id${++sequenceNumber}`, purchases })
      fixture.state = applyChanges(fixture.state, changes)
      return changes
    },
    listEdges: () => Object.values(fixture.state.edges).map((edge) => `${edge.fromClipId}>${edge.toClipId}`).sort(),
    listGroups: () => Object.values(fixture.state.layerGroups),
    getPosition: (clipId) => [fixture.state.clips[clipId].x, fixture.state.clips[clipId].y]
  }
  for (const clipId of clipIds) fixture.run(addClip, { clipId, name: clipId, audio: createAudio(clipId) })
  return fixture
}
