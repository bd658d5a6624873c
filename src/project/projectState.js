// One project's entities in memory. The collections hold live entities by id;
// deleted ones wait in `tombstones` until they expire.

const COLLECTION_NAMES = { clip: 'clips', edge: 'edges', layerGroup: 'layerGroups', replacedAudio: 'replacedAudio' }
const SINGLETON_TYPES = ['project', 'chainStart']

export const getEntityKey = (entityType, entityId) => `${entityType}/${entityId}`

export function getEntity (projectState, entityType, entityId) {
  if (SINGLETON_TYPES.includes(entityType)) return projectState[entityType]
  return projectState[COLLECTION_NAMES[entityType]][entityId] ?? projectState.tombstones[getEntityKey(entityType, entityId)]
}

/** Lists the live entities as `{ entityType, entity }`. */
export function listEntities (projectState) {
  return [
    ...SINGLETON_TYPES.map((entityType) => ({ entityType, entity: projectState[entityType] })),
    ...Object.entries(COLLECTION_NAMES).flatMap(([entityType, name]) =>
      Object.values(projectState[name]).map((entity) => ({ entityType, entity })))
  ]
}

/** Lists the deleted entities as `{ entityType, entity }`. */
export function listTombstones (projectState) {
  return Object.entries(projectState.tombstones).map(([key, entity]) => ({ entityType: key.split('/')[0], entity }))
}

/**
 * Edits a copy of `projectState`. A collection is copied when it is first
 * written after a `getState()`, so a returned state never changes and
 * untouched collections keep their identity.
 */
export function createStateEditor (projectState) {
  let state = projectState
  const writableNames = new Set()

  function getWritableCollection (name) {
    if (!writableNames.has(name)) {
      state = { ...state, [name]: { ...state[name] } }
      writableNames.add(name)
    }
    return state[name]
  }

  function removeEntity (entityType, entityId) {
    const name = COLLECTION_NAMES[entityType]
    const key = getEntityKey(entityType, entityId)
    if (entityId in state[name]) delete getWritableCollection(name)[entityId]
    if (key in state.tombstones) delete getWritableCollection('tombstones')[key]
  }

  function putEntity (entityType, entity) {
    if (SINGLETON_TYPES.includes(entityType)) {
      state = { ...state, [entityType]: entity }
      return
    }
    const previousEntity = getEntity(state, entityType, entity.id)
    if (previousEntity && previousEntity.deletedAt !== entity.deletedAt) removeEntity(entityType, entity.id)
    if (entity.deletedAt === null) getWritableCollection(COLLECTION_NAMES[entityType])[entity.id] = entity
    else getWritableCollection('tombstones')[getEntityKey(entityType, entity.id)] = entity
  }

  return {
    putEntity,
    removeEntity,
    getEntity: (entityType, entityId) => getEntity(state, entityType, entityId),
    getState () {
      writableNames.clear()
      return state
    }
  }
}

/** `records` are `{ entityType, entity }` and include the project. */
export function createProjectState (records) {
  const project = records.find(({ entityType }) => entityType === 'project').entity
  const editor = createStateEditor({
    project,
    chainStart: { id: project.id, clipId: null, isUserSelected: false },
    clips: {},
    edges: {},
    layerGroups: {},
    replacedAudio: {},
    tombstones: {}
  })
  for (const { entityType, entity } of records) editor.putEntity(entityType, entity)
  return editor.getState()
}

export function applyChanges (projectState, changes) {
  const editor = createStateEditor(projectState)
  for (const { entityType, entityId, nextValue } of changes) {
    editor.putEntity(entityType, { ...editor.getEntity(entityType, entityId), ...nextValue })
  }
  return editor.getState()
}
