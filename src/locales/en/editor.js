export default {
  errors: {
    audioMissing: 'This clip’s audio is not on this device.',
    audioDamaged: 'This clip’s audio file is damaged and can’t be read.'
  }
}
