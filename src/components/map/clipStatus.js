// A clip's state as the map shows and announces it.

import { formatDuration } from '#src/formatting/durations.js'
import { selectIsAudioUnavailable } from '#src/store/playback.js'
import { selectIsClipDownloading } from '#src/store/sync.js'

/** Returns 'available', 'downloading' or 'unavailable' (the file is missing or damaged). */
export function selectAudioStatus (state, clip) {
  if (selectIsClipDownloading(state, clip.projectId, clip.id)) return 'downloading'
  return selectIsAudioUnavailable(state, clip) ? 'unavailable' : 'available'
}

/** Returns the phrases that say in words what a node shows. */
export function describeClip (t, { clip, audioStatus = 'available', isChainStart, nextClipName, isSounding }) {
  return [
    formatDuration(clip.frameCount),
    audioStatus !== 'available' && t(`map.audioStatus.${audioStatus}`),
    isSounding && t('map.description.playing'),
    isChainStart && t('map.description.chainStart'),
    nextClipName && t('map.description.chainedTo', { name: nextClipName }),
    clip.repeatCount > 1 && t('map.description.repeats', { repeatCount: clip.repeatCount }),
    clip.effects && t('map.description.effects'),
    clip.isFavorite && t('map.description.favorite')
  ].filter(Boolean)
}

export const selectCanPaste = (state) => state.clipboard.clip !== null
