import { paths } from '#src/paths.js'

const getControl = async (phone, role, key, values) => phone.page.getByRole(role, { name: await phone.t(key, values), exact: true })

const pressButton = async (phone, key) => (await getControl(phone, 'button', key)).tap()

async function openEditor (phone, { hasTempo = false } = {}) {
  const { projectId, clipId } = await phone.evaluate(async ({ seed, services }, hasTempo) => {
    const projectId = await seed.seedProject(services, { name: 'Harbour Lights' })
    const noteFrameCount = 30000
    const levels = [0.5, 0.3, 0.8, 0.55, 0.7, 0.35, 0.1, 0.6, 0.45]
    const clip = await seed.seedClip(services, {
      projectId,
      name: 'Verse hum',
      durationMs: 21400,
      fields: hasTempo ? { tempo: { bpm: 96, beatsPerBar: 4, downbeatFrame: 0 }, markerFrames: [240000, 480000] } : {},
      getSample: (frame) => levels[Math.floor(frame / noteFrameCount) % levels.length] * Math.exp(-2.4 * (frame % noteFrameCount) / noteFrameCount) * Math.sin(frame / 20)
    })
    return { projectId, clipId: clip.id }
  }, hasTempo)
  await phone.navigate(paths.editor({ projectId, clipId }))
  await phone.page.getByTestId('editor-waveform').waitFor()
}

async function selectPhrase (phone) {
  await phone.dispatch({ type: 'editor/sessionUpdated', payload: { selection: { startFrame: 310080, endFrame: 551520 }, cursorFrame: 402000 } })
  await pressButton(phone, 'editor.zoomIn')
}

export const scenes = {
  'editor-opened': openEditor,
  'editor-selection': async (phone) => {
    await openEditor(phone)
    await pressButton(phone, 'editor.tools.normalize.name')
    await selectPhrase(phone)
  },
  'editor-bars-markers-split': async (phone) => {
    await openEditor(phone, { hasTempo: true })
    await selectPhrase(phone)
    await pressButton(phone, 'editor.tools.split.name')
    await pressButton(phone, 'editor.jumpForward')
  },
  'editor-milliseconds': async (phone) => {
    await openEditor(phone)
    await selectPhrase(phone)
    for (let pressCount = 0; pressCount < 10; pressCount++) await pressButton(phone, 'editor.zoomIn')
  },
  'editor-gain': async (phone) => {
    await openEditor(phone)
    await selectPhrase(phone)
    await pressButton(phone, 'editor.tools.gain.name')
    await phone.dispatch({ type: 'editor/sessionUpdated', payload: { pendingGainDb: 6 } })
  },
  'editor-typed-time': async (phone) => {
    await openEditor(phone)
    await (await getControl(phone, 'button', 'editor.edges.endFrame.type', { time: '0:21.40' })).tap()
    await (await getControl(phone, 'textbox', 'editor.time')).fill('45')
    await pressButton(phone, 'editor.set')
  },
  'editor-playing': async (phone) => {
    await openEditor(phone)
    await selectPhrase(phone)
    await pressButton(phone, 'common.loop')
    await pressButton(phone, 'common.play')
    await phone.page.waitForFunction(() => globalThis.preview.services.player.getPositionFrame() > 120000)
  },
  'editor-saving': async (phone) => {
    await openEditor(phone)
    await selectPhrase(phone)
    await pressButton(phone, 'editor.tools.split.name')
    // Holds Save after its first part.
    await phone.evaluate(({ services: { audioFiles } }) => {
      const { createWriter } = audioFiles
      audioFiles.createWriter = (options) => {
        audioFiles.createWriter = () => new Promise(() => {})
        return createWriter(options)
      }
    })
    await pressButton(phone, 'common.save')
    await phone.page.getByText(await phone.t('editor.savingMessage')).waitFor()
  },
  'editor-discard': async (phone) => {
    await openEditor(phone)
    await pressButton(phone, 'editor.tools.fadeOut.name')
    await pressButton(phone, 'common.cancel')
  },
  'editor-clip-missing': async (phone) => {
    const projectId = await phone.evaluate(({ seed, services }) => seed.seedProject(services))
    await phone.navigate(paths.editor({ projectId, clipId: 'deleted' }))
    await phone.page.getByText(await phone.t('editor.errors.clipNotFound')).waitFor()
  },
  'editor-tool-layout': async (phone) => {
    await phone.navigate(paths.settings())
    await (await getControl(phone, 'switch', 'editor.layout.show', { name: await phone.t('editor.tools.split.name') })).tap()
    await (await getControl(phone, 'button', 'editor.layout.reset')).scrollIntoViewIfNeeded()
  }
}
