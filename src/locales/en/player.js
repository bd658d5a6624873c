export default {
  playChain: 'Play chain',
  playChainFromHere: 'Play chain from here',
  playLayerGroup: 'Play layer group',
  position: 'Playback position',
  positionValue: '{{position}} of {{duration}}',
  noChain: 'No chain yet',
  noChainHint: 'Drag from a clip’s handle',
  noAudio: 'No audio to play',
  noAudioHint: 'Missing or still downloading',
  chainSummary_one: 'Chain · {{count}} clip',
  chainSummary_other: 'Chain · {{count}} clips',
  chainPosition: 'Chain {{number}} of {{total}}',
  repeatPosition: '({{number}}/{{total}})',
  clip: 'Clip',
  layers: 'Layers',
  skippedClips_one: 'Skipped “{{name}}”: its audio is missing, damaged or not downloaded yet.',
  skippedClips_other: 'Skipped {{count}} clips whose audio is missing, damaged or not downloaded yet.',
  errors: {
    noChain: 'There is no chain to play. Drag from a clip’s handle to another clip to make one.',
    nothingToPlay: 'Nothing to play: the audio is missing, damaged or not downloaded yet.',
    playbackFailed: 'Playback stopped because audio isn’t available right now. Your clips are safe. Try again.'
  }
}
