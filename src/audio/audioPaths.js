// Where audio files are, relative to the documents directory.

export const PROJECTS_DIRECTORY = 'projects'
export const TEMPORARY_DIRECTORY = 'temporary'

export const getProjectDirectory = (projectId) => `${PROJECTS_DIRECTORY}/${projectId}`

export const getPeaksPath = (filePath) => `${filePath.replace(/\.wav$/, '')}.peaks`
