import { playChain, playTimeline, stopPlayback } from '#src/actions/playback.js'
import { createClipTimeline } from '#src/audio/projectTimelines.js'
import { advancePlayback, getPlayedSamples } from '#test/support/playback.js'
import { waitUntil } from '#test/support/waitUntil.js'
import { createImpulse, createProjectApp, listAudibleFrames } from './support.js'

async function createPlayingApp (state) {
  const app = await createProjectApp({ clipOptions: [{ durationMs: 1000 }, { durationMs: 4000 }], isChained: true, state })
  await playChain(app.services, { projectId: app.projectId })
  await advancePlayback(app, { durationMs: 1540 })
  return app
}

describe.each(['ios', 'android'])('on %s, playback', (os) => {
  test('pauses at its position on an interruption', async () => {
    const app = await createPlayingApp({ os })

    app.device.state.set({ isInterrupted: true })

    expect([app.getPlayback().status, app.services.player.getPositionFrame()]).toEqual(['paused', 72000])
  })

  test('pauses when earphones are unplugged', async () => {
    const app = await createPlayingApp({ os, earphones: 'wired' })

    app.device.state.set({ earphones: 'none' })
    await advancePlayback(app, { durationMs: 1000 })

    expect(app.getPlayback().status).toBe('paused')
  })

  test('continues when earphones are plugged in', async () => {
    const app = await createPlayingApp({ os })

    app.device.state.set({ earphones: 'wired' })
    await advancePlayback(app, { durationMs: 1500 })

    expect(app.getPlayback().status).toBe('playing')
  })

  test('continues in the background and names the current clip on the lock screen', async () => {
    const app = await createPlayingApp({ os })

    app.device.state.set({ appState: 'background' })
    await advancePlayback(app, { durationMs: 3000 })

    expect(app.services.player.getPositionFrame()).toBe(216000)
    expect(app.controls.getSession().playbackNotification).toMatchObject({ title: 'B', artist: 'Song', state: 'playing' })
  })
})

test('the lock screen pauses and resumes playback', async () => {
  const app = await createPlayingApp()
  const statuses = []

  for (const control of ['pause', 'play']) {
    app.controls.pressPlaybackControl(control)
    statuses.push(app.getPlayback().status)
  }

  expect(statuses).toEqual(['paused', 'playing'])
})

test('stopping gives up the audio focus and removes the notification', async () => {
  const app = await createPlayingApp({ os: 'android' })

  stopPlayback(app.services)
  await waitUntil(() => !app.controls.getSession().playbackNotification)

  expect(app.controls.getSession().hasAudioFocus).toBe(false)
})

test('a backing timeline keeps its requested context frames through an underrun', async () => {
  const app = await createProjectApp({ clipOptions: [{ durationMs: 6000, getSample: createImpulse(240000) }] })
  await playTimeline(app.services, { timeline: createClipTimeline({ clip: app.clips[0] }), owner: 'recorder', startContextFrame: 20001 })
  await app.services.player.waitForRefill()

  await app.controls.advance({ frameCount: 180000 })
  await advancePlayback(app, { durationMs: 3000 })

  const [left] = await getPlayedSamples(app, { startFrame: 0, frameCount: 300000 })
  expect(listAudibleFrames(left)).toEqual([260001])
})
