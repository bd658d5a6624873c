export default {
  takeName: 'Take {{number}}',
  newTake: 'New take',
  layerSubtitle: 'Layer over {{name}}',
  replaceSubtitle: 'Re-record · {{name}}',
  cannotRecord: 'Can’t record here',
  saveTake: 'Save take',
  redoTake: 'Redo take',
  trim: 'Trim',
  listen: 'Listen',
  pauseListening: 'Pause listening',
  position: 'Position',
  marker: 'Marker',
  markerCount_one: 'Marker · {{count}}',
  markerCount_other: 'Marker · {{count}}',
  addMarker: 'Add marker',
  level: 'Level',
  clipping: 'Too loud',
  elapsedTime: 'Elapsed time {{time}}',
  barAndBeat: 'Bar {{barNumber}} · {{beatNumber}}',
  countInBeats_one: '{{count}} to go',
  countInBeats_other: '{{count}} to go',
  statuses: {
    ready: 'Ready',
    starting: 'Starting',
    countingIn: 'Count-in',
    recording: 'Recording',
    paused: 'Paused',
    playing: 'Playing',
    saving: 'Saving'
  },
  metronome: {
    title: 'Metronome',
    options: 'Metronome options',
    bpm: 'BPM',
    tap: 'Tap',
    tapTempo: 'Tap tempo',
    beatsPerBar: 'Beats per bar',
    accentHint: 'Beat 1 is accented.',
    beatCount_one: '{{count}} beat',
    beatCount_other: '{{count}} beats',
    withCountIn: '{{meter}} · count-in',
    countIn: 'Count-in',
    off: 'Off',
    barCount_one: '{{count}} bar',
    barCount_other: '{{count}} bars',
    output: 'Play the click through',
    outputs: { earphones: 'Earphones only', speaker: 'Speaker' }
  },
  warnings: {
    clickMuted: 'No earphones, so the click is muted.',
    layerWithoutEarphones: 'Use earphones, or the microphone records the backing too.',
    uncalibrated: 'Measure latency to keep layers in time.',
    silence: 'Nothing is coming in. Check that the microphone isn’t muted or in use by another app.',
    nearLimit: 'A take stops at 4 hours. Less than 5 minutes are left.'
  },
  problems: {
    interrupted: 'Paused for a call or another app’s audio. Your take is kept. Tap Record to continue.',
    interrupted_empty: 'Stopped for a call or another app’s audio. Tap Record to start again.',
    routeChanged: 'Paused because the audio output changed. Your take is kept. Tap Record to continue.',
    routeChanged_empty: 'Stopped because the audio output changed. Tap Record to start again.',
    storageFull: 'Storage full. Your take is kept and can be saved. Recording needs 200 MB free.',
    storageFull_empty: 'Storage full. Free at least 200 MB, then tap Record.',
    lengthLimit: 'This take has reached the 4-hour limit. It is kept. Save it, then start another.',
    recorderError: 'The microphone stopped. Your take is kept. Tap Record to continue.',
    recorderError_empty: 'The microphone stopped. Tap Record to try again.',
    writeFailed: 'Couldn’t write to storage, so recording paused. Save your take, or tap Record to try again.',
    startFailed: 'The microphone didn’t start. End any call or other recording, then tap Record.'
  },
  permission: {
    title: 'Microphone is off',
    message: 'Riff Atlas needs the microphone to record your ideas. Recordings stay on this phone unless you share them.',
    allow: 'Allow microphone'
  },
  leave: {
    title: 'Save this take?',
    message: 'It isn’t saved yet. A discarded take can’t be brought back.',
    recordingMessage: 'It is still recording. A discarded take can’t be brought back.'
  },
  redo: {
    title: 'Start this take again?',
    message: 'What you have recorded so far is deleted, and can’t be brought back.',
    confirm: 'Delete and redo'
  },
  recovery: {
    title_one: 'Unsaved take found',
    title_other: '{{count}} unsaved takes found',
    message: 'A {{duration}} take from {{date}} was never saved. All of it is still here. Save it to {{project}}?',
    replaceMessage: 'A {{duration}} re-recording from {{date}} was never saved. All of it is still here. Saving replaces its clip’s audio in {{project}}.',
    discardTitle: 'Delete this take?',
    discardMessage: 'The {{duration}} take from {{date}} can’t be brought back.'
  },
  notification: {
    title: 'Recording',
    message: 'Riff Atlas is recording your take.'
  },
  latency: {
    title: 'Latency',
    introduction: 'Sound takes a moment to leave the phone and come back in. Riff Atlas moves each layer you record earlier by that much, so it lines up with what you heard.',
    outputs: { speaker: 'Speaker', wired: 'Wired earphones', bluetooth: 'Bluetooth' },
    speakerInstruction: 'Turn the volume up and keep the room quiet. The test plays six clicks.',
    earphonesInstruction: 'Take the earphones off, hold one against the microphone and turn the volume up. The test plays six clicks.',
    open: 'Measure',
    start: 'Start test',
    listening: 'Listening',
    measured: 'Measured {{latencyMs}} ms and saved it for this output.',
    manual: 'Set by hand',
    manualHint: 'If layers sound late, raise the value. If they sound early, lower it. Layers that are already recorded don’t move.',
    valueLabel: '{{name}} latency',
    unit: 'ms',
    inUse: 'In use',
    notSet: 'Not set'
  },
  errors: {
    emptyTake: 'Nothing has been recorded yet. Tap Record first.',
    markerLimit: 'A take holds up to {{limit}} markers.',
    backgroundUnavailable: 'Recording may stop if you leave the app. Keep it open for this take.',
    recoveryFailed: 'Couldn’t check for unsaved takes. Nothing was removed; they are checked again next launch.',
    microphoneOff: 'The test needs the microphone. Turn it on in Settings.',
    latencyNotHeard: 'The microphone didn’t hear the clicks clearly, so nothing was changed. Turn the volume up and try again somewhere quieter.',
    latencyInterrupted: 'The test was interrupted, so nothing was changed. Try again.'
  }
}
