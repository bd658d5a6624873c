export default {
  importFile: 'Import file',
  playLayerGroup: 'Play layer group',
  startTag: 'Start',
  effectsBadge: 'FX',
  copying: 'Copying audio',
  empty: {
    title: 'Record or import a clip to start',
    message: 'Each idea becomes a clip on this map. Drag from one clip’s handle to another to hear them in a row.'
  },
  toolbar: { import: 'Import', playLayers: 'Play layers' },
  syncStates: { local: 'Shared', syncing: 'Syncing', synced: 'Synced', error: 'Not synced' },
  audioStatus: { downloading: 'Downloading', unavailable: 'Audio missing' },
  audioStatusDetails: {
    downloading: 'This clip’s audio is still downloading. You can arrange it now and play it once it arrives.',
    unavailable: 'This clip’s audio is missing or damaged, so playback skips it. Re-record it to keep its place, or delete it.'
  },
  description: {
    playing: 'playing',
    chainStart: 'chain start',
    chainedTo: 'then {{name}}',
    repeats: 'plays {{repeatCount}} times',
    effects: 'effects',
    favorite: 'favourite'
  },
  nudge: { moveLeft: 'Move left', moveRight: 'Move right', moveUp: 'Move up', moveDown: 'Move down' },
  frame: {
    label: 'Layers {{layerCount}} of {{layerLimit}}',
    open: '{{label}}: open the layers of {{name}}',
    playWithChain: 'Play with chain: layers of {{name}}'
  },
  colors: { orange: 'Orange', yellow: 'Yellow', green: 'Green', teal: 'Teal', blue: 'Blue', purple: 'Purple', pink: 'Pink', gray: 'Grey' },
  menu: {
    tempo: '{{bpm}} BPM',
    renameTitle: 'Rename clip',
    color: 'Colour',
    favorite: 'Favourite',
    rerecord: 'Re-record',
    select: 'Select',
    move: 'Move',
    moveToProject: 'Move to project',
    setChainStart: 'Set as chain start',
    currentStart: 'Starts here',
    chainTo: 'Chain to…',
    unchain: 'Unchain',
    addToLayerGroup: 'Add to layer group',
    openLayers: 'Open layers',
    recordLayer: 'Record a layer',
    effects: 'Effects',
    effectsOn: 'On'
  },
  repeat: {
    title: 'Repeat',
    off: 'Off',
    hint: 'How many times “{{name}}” plays in the chain',
    option_one: 'Play once',
    option_other: 'Play {{count}} times'
  },
  duplicate: { clipOnly: 'This clip only', withLayers: 'With layers' },
  list: {
    title: 'All clips',
    filter: 'Find by name',
    noMatch: 'No clip has that name.',
    chainHint: 'What plays after “{{name}}”?',
    layerHint: 'What plays together with “{{name}}”?',
    layerGroup: 'Layer group of {{layerCount}}',
    noOtherClips: 'This is the only clip here. Record, import or duplicate another one first.',
    noLayerGroups: 'No layer groups yet. To hear clips together, open a clip’s menu and choose “Add to layer group” or “Record a layer”.'
  },
  tools: {
    title: 'Map tools',
    zoomToFit: 'Zoom to fit',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    selectClips: 'Select clips',
    tidy: 'Tidy',
    tidyHint: 'Lay chains out in playing order'
  },
  share: {
    exportHint: 'Send audio to another app or device',
    shareProject: 'Share project',
    shareProjectHint: 'Work on this map with other people'
  },
  selection: {
    title: '{{selectedCount}} selected',
    hint: 'Tap clips in order',
    end: 'End selection',
    all: 'All',
    selectAll: 'Select all',
    chain: 'Chain in order',
    layer: 'Layer'
  },
  notices: {
    copied: 'Copied “{{name}}”. Paste it in any project.',
    clipDeleted: 'Deleted “{{name}}”.',
    clipsDeleted_one: 'Deleted {{count}} clip.',
    clipsDeleted_other: 'Deleted {{count}} clips.',
    edgeRemoved: '“{{toName}}” no longer follows “{{fromName}}”.',
    unchained: '“{{name}}” is out of the chain.',
    playsWithChainOn: 'These layers now play with the chain.',
    playsWithChainOff: 'These layers no longer play with the chain.',
    tidied: 'Map tidied.',
    moved_one: 'Moved {{count}} clip.',
    moved_other: 'Moved {{count}} clips.',
    openProject: 'Open'
  },
  lyrics: {
    title: 'Lyrics',
    label: 'Lyrics and chords',
    placeholder: 'Am        F\nWrite the words here\n\nThey are shown while this clip plays and while you record a layer.',
    tooLong_one: '{{count}} character too long to save.',
    tooLong_other: '{{count}} characters too long to save.',
    clipDeleted: 'This clip was deleted, so its lyrics can’t be saved. Copy any text that you want to keep.',
    leaveTitle: 'Save your changes?',
    leaveMessage: 'What you typed isn’t saved yet.',
    saveAndLeave: 'Save and leave',
    keepEditing: 'Keep editing'
  }
}
