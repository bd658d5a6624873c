import { seedDemoProject } from '#dev/demoProject.js'
import { createTestDevice } from '#test/support/createTestDevice.js'

test('the demo project is still there after a relaunch', async () => {
  const device = await createTestDevice()
  const { projectId } = await seedDemoProject(await device.launch())

  const { library } = await device.relaunch()

  const { clips, edges, layerGroups } = await library.loadProject(projectId)
  expect([clips, edges, layerGroups].map((entities) => Object.keys(entities).length)).toEqual([7, 3, 1])
})

test('failAtCall rejects only the selected call', async () => {
  const device = await createTestDevice()
  const { storage } = device.platform

  device.failAtCall({ callNumber: 2, matches: ({ methodName }) => methodName === 'setMany' })
  await Promise.allSettled([storage.setMany({ a: '1' }), storage.getAllKeys(), storage.setMany({ b: '2' }), storage.setMany({ c: '3' })])

  expect(await storage.getAllKeys()).toEqual(['a', 'c'])
})

test('killAtCall keeps the writes before the selected call and no others', async () => {
  const device = await createTestDevice()
  const { storage } = device.platform

  const killed = device.killAtCall({ callNumber: 2 })
  for (const key of ['a', 'b', 'c']) storage.setMany({ [key]: '1' })
  await killed

  expect(await device.platform.storage.getAllKeys()).toEqual(['a'])
})
