// A clip's volume, high-pass, EQ, reverb and pan. They are stored on the clip and never written into its audio.

import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import { useParams } from 'react-router-native'

import { Button } from '#src/components/common/Button.jsx'
import { ErrorState } from '#src/components/common/ErrorState.jsx'
import { Page } from '#src/components/common/Page.jsx'
import { PageHeader } from '#src/components/common/PageHeader.jsx'
import { EffectsEditor } from '#src/components/effects/EffectsEditor.jsx'
import { useGoBack } from '#src/hooks/useGoBack.js'
import { useStopPlaybackOnUnmount } from '#src/hooks/usePlayback.js'
import { paths } from '#src/paths.js'
import { selectProjectState } from '#src/store/projects.js'

export function EffectsPage () {
  const { t } = useTranslation()
  const { projectId, clipId } = useParams()
  const goBack = useGoBack(paths.map({ projectId }))
  const clip = useSelector((state) => selectProjectState(state, projectId)?.clips[clipId])
  useStopPlaybackOnUnmount()

  if (clip) return <EffectsEditor clip={clip} onBack={goBack} />

  return (
    <Page header={<PageHeader title={t('effects.title')} onBack={goBack} />}>
      <ErrorState title={t('effects.clipMissingTitle')} message={t('effects.clipMissingMessage')}>
        <Button variant='primary' label={t('effects.goBack')} onPress={() => goBack()} />
      </ErrorState>
    </Page>
  )
}
