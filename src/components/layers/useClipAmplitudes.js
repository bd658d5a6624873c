// A clip's waveform at a given resolution, scaled so that its loudest bin is 1. Until the peaks file has been
// read, and where it cannot be, the clip's stored thumbnail is returned.

import { useQuery } from '@tanstack/react-query'
import { useMemo } from 'react'

import { getAmplitudes } from '#src/audio/peaks.js'
import { decodeThumbnail } from '#src/audio/thumbnail.js'
import { useServices } from '#src/hooks/useServices.js'

// The resolution is fixed, so that a change of scale reads nothing. Bars are merged from these bins.
const BIN_COUNT = 400

function normalizePeaks (peaks) {
  const amplitudes = getAmplitudes(peaks)
  const largestAmplitude = Math.max(...amplitudes) || 1
  return amplitudes.map((amplitude) => amplitude / largestAmplitude)
}

export function useClipAmplitudes (clip, { isEnabled }) {
  const { audioFiles } = useServices()
  const thumbnail = useMemo(() => decodeThumbnail(clip.thumbnailPeaks), [clip.thumbnailPeaks])
  const { data } = useQuery({
    queryKey: ['clipAmplitudes', clip.filePath],
    queryFn: async () => normalizePeaks(await audioFiles.readPeaks({ audio: clip, binCount: BIN_COUNT })),
    enabled: isEnabled,
    // An audio file is immutable, and reading it needs no network.
    staleTime: Infinity,
    gcTime: 0,
    networkMode: 'always',
    retry: false
  })
  return data ?? thumbnail
}
