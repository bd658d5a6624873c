import { defineCommand } from '../defineCommand.js'

export const renameProject = defineCommand((draft, { name }) => {
  draft.update('project', draft.projectId, { name: name.trim(), hasDefaultName: false })
})
