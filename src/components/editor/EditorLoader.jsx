// Opens an edit session and shows the Editor, or why it cannot be opened.

import { useCallback, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { Button } from '#src/components/common/Button.jsx'
import { ErrorState } from '#src/components/common/ErrorState.jsx'
import { LoadingState } from '#src/components/common/LoadingState.jsx'
import { Page } from '#src/components/common/Page.jsx'
import { PageHeader } from '#src/components/common/PageHeader.jsx'
import { useGoBack } from '#src/hooks/useGoBack.js'
import { useRunAction } from '#src/hooks/useRunAction.js'
import { getErrorMessage } from '#src/i18n/errorMessages.js'
import { selectEditSession } from '#src/store/editor.js'

import { Editor } from './Editor.jsx'

const PERMANENT_ERROR_CODES = ['editor.clipNotFound', 'editor.takeNotFound', 'editor.audioDamaged']

export function EditorLoader ({ openEditor, projectId, clipId, fallbackPath }) {
  const { t } = useTranslation()
  const runAction = useRunAction()
  const goBack = useGoBack(fallbackPath)
  const [result, setResult] = useState(null)
  const storedSession = useSelector(selectEditSession)

  // A closed session stays on screen until the page has left.
  const [session, setSession] = useState(null)
  if (result?.isSuccess && storedSession && storedSession !== session) setSession(storedSession)

  const open = useCallback(async () => {
    setResult(await runAction(openEditor, { projectId, clipId }, { isErrorShown: false }))
  }, [runAction, openEditor, projectId, clipId])
  useEffect(() => { open() }, [open])

  if (session) return <Editor session={session} onLeave={goBack} />
  return (
    <Page header={<PageHeader title={t('editor.title')} backIcon='close' backLabel={t('common.cancel')} onBack={goBack} />}>
      {result?.error
        ? (
          <ErrorState title={t('editor.cannotOpen')} message={getErrorMessage(t, result.error)} onRetry={PERMANENT_ERROR_CODES.includes(result.error.code) ? undefined : open}>
            <Button label={t('common.back')} onPress={goBack} />
          </ErrorState>
          )
        : <LoadingState label={t('common.loading')} />}
    </Page>
  )
}
