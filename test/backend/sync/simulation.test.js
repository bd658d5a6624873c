import { selectSyncStatus } from '#src/store/sync.js'
import { runSimulation } from '#test/support/sync/runSimulation.js'
import { getDeviceContent, getServerContent } from '#test/support/sync/sharedContent.js'

const RUN_COUNT = 500

const findDuplicates = (values) => values.filter((value, index) => values.indexOf(value) !== index)

function listRuleViolations ({ clips, edges, layerGroups, chainStart }) {
  const fromClipIds = Object.values(edges).map((edge) => edge.fromClipId)
  const toClipIds = Object.values(edges).map((edge) => edge.toClipId)
  const layeredClipIds = Object.values(layerGroups).flatMap((group) => group.clipIds)
  return [
    ...[fromClipIds, toClipIds, layeredClipIds].flatMap(findDuplicates),
    ...[...fromClipIds, ...toClipIds, ...layeredClipIds, chainStart.clipId].filter((clipId) => clipId !== null && !(clipId in clips)),
    ...Object.values(layerGroups).filter((group) => group.clipIds.length < 2)
  ]
}

test('three devices converge, keep the chain rules and lose no recording in 500 seeded runs', async () => {
  let recoveredClipCount = 0
  for (let seed = 1; seed <= RUN_COUNT; seed++) {
    const { devices, projectStates, serverProject, keptKeys } = await runSimulation(seed)
    const content = getServerContent(serverProject)
    const remoteKeys = Object.values(content).map((value) => value.remoteKey)

    expect({
      seed,
      contents: projectStates.map(getDeviceContent),
      syncStates: devices.map(({ services, projectId }) => selectSyncStatus(services.store.getState(), projectId).syncState),
      violations: projectStates.flatMap(listRuleViolations),
      lostKeys: [...keptKeys].filter((key) => !remoteKeys.includes(key)),
      clipsWithoutFile: projectStates.flatMap(({ clips }, index) => Object.values(clips).filter((clip) => !devices[index].filePaths.has(clip.filePath))),
      refusals: [...serverProject.outcomes.values()].filter(Boolean)
    }).toEqual({
      seed,
      contents: [content, content, content],
      syncStates: ['synced', 'synced', 'synced'],
      violations: [],
      lostKeys: [],
      clipsWithoutFile: [],
      refusals: []
    })
    recoveredClipCount += [...serverProject.entities.values()].filter((entity) => entity.sourceClipId).length
  }

  // The runs are only evidence if they contain conflicts.
  expect(recoveredClipCount).toBeGreaterThan(RUN_COUNT)
}, 300_000)
