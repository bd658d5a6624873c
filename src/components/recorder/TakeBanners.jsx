// The conditions that the Recorder reports above its display: why recording stopped, and what
// will spoil the take.

import Headphones from 'lucide-react-native/icons/headphones'
import MicOff from 'lucide-react-native/icons/mic-off'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { Banner } from '#src/components/common/Banner.jsx'
import { useOutputType } from '#src/hooks/useOutputType.js'
import { paths } from '#src/paths.js'
import { isClickMuted } from '#src/recorder/clickTrack.js'

const WARNING_PROBLEMS = ['interrupted', 'routeChanged', 'lengthLimit']

export function TakeBanners ({ take }) {
  const { t } = useTranslation()
  const navigate = useNavigate()
  const outputType = useOutputType()
  const { metronomeOutput, roundTripLatencyMsByRoute } = useSelector((state) => state.settings)
  const { problem, hasAudio, status, layerClipId } = take
  const hasNoEarphones = outputType === 'speaker'
  const isMuted = take.metronome.isEnabled && isClickMuted({ metronomeOutput, hasEarphones: !hasNoEarphones })
  const isLayerReady = layerClipId !== null && status === 'ready' && outputType !== null
  const isUncalibrated = isLayerReady && roundTripLatencyMsByRoute[outputType] === undefined

  return (
    <>
      {problem && (
        <Banner
          tone={WARNING_PROBLEMS.includes(problem) ? 'warning' : 'error'}
          message={t(`recorder.problems.${problem}`, { context: hasAudio ? undefined : 'empty' })}
        />
      )}
      {take.isNearLimit && !problem && <Banner message={t('recorder.warnings.nearLimit')} />}
      {take.isSilent && <Banner icon={MicOff} message={t('recorder.warnings.silence')} />}
      {isMuted && <Banner icon={Headphones} message={t('recorder.warnings.clickMuted')} />}
      {layerClipId !== null && hasNoEarphones && <Banner icon={Headphones} message={t('recorder.warnings.layerWithoutEarphones')} />}
      {isUncalibrated && !hasNoEarphones && (
        <Banner tone='info' message={t('recorder.warnings.uncalibrated')} actionLabel={t('recorder.latency.open')} onAction={() => navigate(paths.latency())} />
      )}
    </>
  )
}
