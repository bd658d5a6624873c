// The transport's two lines of text.

import { findSegmentIndex } from '#src/audio/timeline.js'
import { formatDuration, formatPosition } from '#src/formatting/durations.js'
import { formatPlaybackTitle, listTitleClips } from '#src/player/playbackStatus.js'

function describeChain (t, { timeline: { segments }, segment, clip, isActive }) {
  const total = segments[segments.length - 1].chainIndex + 1
  if (!isActive) return t('player.chainSummary', { count: total })
  const position = t('player.chainPosition', { number: segment.chainIndex + 1, total })
  return clip.repeatCount > 1 ? `${position} ${t('player.repeatPosition', { number: segment.repeatIndex + 1, total: clip.repeatCount })}` : position
}

/** Returns { title, detail, clips }. isActive means that source is playing or paused. */
export function describeTransport (t, { projectState, source, timeline, isActive, segmentFrame, clockFrame }) {
  if (timeline.regions.length === 0) {
    const hasNoChain = source.type === 'chain' && timeline.skippedClipIds.length === 0
    return { title: t(hasNoChain ? 'player.noChain' : 'player.noAudio'), detail: t(hasNoChain ? 'player.noChainHint' : 'player.noAudioHint'), clips: [] }
  }
  const segment = timeline.segments[findSegmentIndex(timeline, segmentFrame)]
  const clips = listTitleClips({ projectState, source, currentClipId: segment?.clipId })
  const labels = { clip: t('player.clip'), layers: t('player.layers') }
  const label = labels[source.type] ?? describeChain(t, { timeline, segment, clip: clips[0], isActive })
  const duration = formatDuration(timeline.frameCount)
  // No-break spaces keep the position and the duration together when the line wraps.
  const time = isActive ? `${formatPosition(clockFrame)}\u00a0/\u00a0${duration}` : duration
  return {
    title: formatPlaybackTitle(clips),
    detail: `${label} · ${time}`,
    clips
  }
}
