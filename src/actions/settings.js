import { SETTINGS_KEY, settingsChanged, settingsSchema } from '#src/store/settings.js'

/** Shows the new values at once, and takes them back if they cannot be stored. */
export async function updateSettings ({ store, database }, fields) {
  const previousSettings = store.getState().settings
  const settings = settingsSchema.parse({ ...previousSettings, ...fields })
  store.dispatch(settingsChanged(settings))
  try {
    await database.setRecords({ [SETTINGS_KEY]: settings })
  } catch (error) {
    store.dispatch(settingsChanged(previousSettings))
    throw error
  }
}
