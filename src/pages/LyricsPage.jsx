// map: replace this skeleton.
export const LyricsPage = () => null
