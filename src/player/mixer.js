// The graph between a timeline's chunks and a destination, identical in playback and offline rendering.
// It creates a track's nodes at that track's first chunk, and calls getReverbInput only for a track with reverb.

import { createTrackGraph } from './trackGraph.js'

export function createMixer ({ audioOutput, context, destination, getReverbInput, timeline }) {
  const graphsByTrackId = new Map()
  let { tracks, masterGain } = timeline

  function getTrackInput ({ trackId, channels }) {
    if (!graphsByTrackId.has(trackId)) {
      const track = tracks[trackId]
      graphsByTrackId.set(trackId, createTrackGraph({ audioOutput, context, destination, getReverbInput, track, masterGain, channels }))
    }
    return graphsByTrackId.get(trackId).input
  }

  const prepareTracks = (chunks) => chunks.forEach(getTrackInput)

  // A chunk is a slice of a region. contextOffset is the context frame at which the timeline's frame 0 sounds.
  function startChunk ({ chunk, buffer, contextOffset }) {
    let input = getTrackInput(chunk)
    if (chunk.gain !== 1) {
      const regionGain = audioOutput.createGain({ context, gain: chunk.gain })
      regionGain.connect(input)
      input = regionGain
    }
    return audioOutput.startBuffer({ context, buffer, destination: input, startFrame: chunk.startFrame + contextOffset })
  }

  function updateTracks (nextTimeline) {
    tracks = nextTimeline.tracks
    masterGain = nextTimeline.masterGain
    for (const [trackId, graph] of graphsByTrackId) graph.update({ track: tracks[trackId], masterGain })
  }

  function removeTracksExcept (trackIds) {
    for (const [trackId, graph] of graphsByTrackId) {
      if (trackIds.has(trackId)) continue
      graph.dispose()
      graphsByTrackId.delete(trackId)
    }
  }

  const dispose = () => removeTracksExcept(new Set())

  return { prepareTracks, startChunk, updateTracks, removeTracksExcept, dispose }
}
