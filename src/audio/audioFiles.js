// editor: replace this skeleton.
export const createAudioFiles = () => ({})
