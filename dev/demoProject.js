// A short synthesised song in A minor: a chain of four clips, a layered chorus and one loose idea.
import { SAMPLE_RATE } from '#src/audio/constants.js'
import { moveClips } from '#src/project/commands/clips.js'
import { setPlaysWithChain } from '#src/project/commands/layers.js'

import { seedChain, seedClip, seedLayerGroup, seedProject } from './seed.js'

const BPM = 96
const BEAT_FRAME_COUNT = SAMPLE_RATE * 60 / BPM
const NOTE_LEVELS = [0.5, 0.34, 0.42, 0.28, 0.46]

const VOICES = {
  pluck: { attackSeconds: 0.004, decayRate: 2.6, overtoneLevel: 0.4 },
  hum: { attackSeconds: 0.09, decayRate: 0.9, overtoneLevel: 0.12 }
}

// A note is "semitones above A3:beats". The beats default to 1.
const CLIPS = [
  { name: 'Intro riff', color: 'teal', x: 20, y: 40, voice: 'pluck', notes: '0 7 3:2 5 3 -2:2' },
  { name: 'Verse hum', color: 'blue', x: 222, y: 72, voice: 'hum', notes: '0:2 3 5 7:3 5 3:2 2 0 -2:2 0:2' },
  { name: 'Pre-chorus', color: 'yellow', x: 34, y: 204, voice: 'pluck', notes: '-4 0 3 8 -2 2 5 10' },
  { name: 'Chorus guitar', color: 'orange', x: 222, y: 228, voice: 'pluck', notes: '-12 -5 0 -5 -16 -9 -4 -9 -9 -2 3 -2 -14 -7 -2:2' },
  { name: 'Chorus vocal', color: 'pink', x: 222, y: 320, voice: 'hum', notes: '7:2 12:2 8:3 7 7:2 3:2 5:4' },
  { name: 'High harmony', color: 'purple', x: 222, y: 412, voice: 'hum', notes: '15:4 12:4 15:2 10:2 14:2' },
  { name: 'Bridge idea?', color: 'green', x: 28, y: 372, voice: 'pluck', notes: '8 7:2 3 5:2 10 7:3' }
]

function synthesizeNotes ({ notes, voice }) {
  const { attackSeconds, decayRate, overtoneLevel } = VOICES[voice]
  const parsedNotes = notes.split(' ').map((note) => note.split(':').map(Number))
    .map(([semitones, beatCount = 1]) => ({ frequencyHz: 220 * 2 ** (semitones / 12), frameCount: beatCount * BEAT_FRAME_COUNT }))
  const samples = new Float32Array(parsedNotes.reduce((sum, { frameCount }) => sum + frameCount, 0))
  let startFrame = 0
  parsedNotes.forEach(({ frequencyHz, frameCount }, noteIndex) => {
    for (let frame = 0; frame < frameCount; frame++) {
      const seconds = frame / SAMPLE_RATE
      const phase = 2 * Math.PI * frequencyHz * seconds
      const envelope = Math.min(1, seconds / attackSeconds, (frameCount - frame) / 1000) * Math.exp(-decayRate * seconds)
      samples[startFrame + frame] = NOTE_LEVELS[noteIndex % NOTE_LEVELS.length] * envelope * (Math.sin(phase) + overtoneLevel * Math.sin(2 * phase))
    }
    startFrame += frameCount
  })
  return samples
}

// Resolves with { projectId, clipIds, layerGroupId }. clipIds follow the order of CLIPS.
export async function seedDemoProject (services) {
  const { library } = services
  const projectId = await seedProject(services, { name: 'Harbour Lights' })
  const commit = (command, parameters) => library.commitChanges({ projectId, command, parameters, isUndoable: false })

  const clipIds = []
  for (const { name, color, ...part } of CLIPS) {
    const samples = synthesizeNotes(part)
    const fields = { color, tempo: { bpm: BPM, beatsPerBar: 4, downbeatFrame: 0 } }
    clipIds.push((await seedClip(services, { projectId, name, fields, frameCount: samples.length, getSample: (frame) => samples[frame] })).id)
  }
  await seedChain(services, { projectId, clipIds: clipIds.slice(0, 4) })
  await seedLayerGroup(services, { projectId, clipIds: clipIds.slice(3, 6) })
  const [layerGroupId] = Object.keys((await library.loadProject(projectId)).layerGroups)
  await commit(setPlaysWithChain, { layerGroupId, playsWithChain: true })
  await commit(moveClips, { positions: CLIPS.map(({ x, y }, index) => ({ clipId: clipIds[index], x, y })) })
  return { projectId, clipIds, layerGroupId }
}
