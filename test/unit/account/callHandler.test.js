import { callHandler } from '@riffatlas/functions/src/callHandler.js'
import { z } from 'zod'

const handler = { name: 'pullOps', schema: z.object({}), handle: () => 'result' }
const callAs = (uid, nowMs) => callHandler(handler, { now: () => nowMs }, { uid, input: {} })
const useUpLimit = (uid) => Promise.all(Array.from({ length: 600 }, () => callAs(uid, 0)))

test('refuses call 601 of a user within a minute', async () => {
  await useUpLimit('mika')
  await expect(callAs('mika', 59_999)).rejects.toMatchObject({ code: 'account.rateLimited' })
})

test('does not count one user\'s calls against another', async () => {
  await useUpLimit('ren')
  await expect(callAs('aoi', 0)).resolves.toBe('result')
})

test('accepts calls again in the next minute', async () => {
  await useUpLimit('sora')
  await expect(callAs('sora', 60_000)).resolves.toBe('result')
})
