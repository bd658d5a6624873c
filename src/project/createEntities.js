// New entities with their default values.

import { AUDIO_DESCRIPTOR_FIELDS, CLIP_COLORS } from '@riffatlas/functions/shared/entities.js'
import { pickFields } from '@riffatlas/functions/shared/syncProtocol.js'

export const LOCAL_PROJECT_FIELDS = { ownerUserId: null, remoteId: null, syncState: 'local' }

export function createProject ({ now, ...fields }) {
  return { ...LOCAL_PROJECT_FIELDS, createdAt: now, updatedAt: now, isInbox: false, hasDefaultName: false, ...fields }
}

/** Returns the fields of a clip that belong to one version of its audio. */
export function createAudioFields (audio) {
  return { ...pickFields(audio, AUDIO_DESCRIPTOR_FIELDS), format: 'wav', remoteKey: null, tempo: null, markerFrames: [] }
}

export function createClip ({ now, audio, ...fields }) {
  return {
    ...createAudioFields(audio),
    x: 0,
    y: 0,
    color: CLIP_COLORS[0],
    gainDb: 0,
    effects: null,
    lyricsText: '',
    isFavorite: false,
    repeatCount: 1,
    createdAt: now,
    deletedAt: null,
    ...fields
  }
}
