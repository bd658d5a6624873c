// Joining a shared project from a link or a typed code. The code is kept in the path, so it survives signing in.

import { formatInviteCode, inviteCodeSchema } from '@riffatlas/functions/shared/account.js'
import { useTranslation } from 'react-i18next'
import { useNavigate, useSearchParams } from 'react-router-native'

import { previewInvite } from '#src/actions/invites.js'
import { isRetryableError } from '#src/auth/backendErrors.js'
import { AccountGate } from '#src/components/account/AccountGate.jsx'
import { FormPage } from '#src/components/account/FormPage.jsx'
import { InviteCodeForm } from '#src/components/account/InviteCodeForm.jsx'
import { InvitePreview } from '#src/components/account/InvitePreview.jsx'
import { SharingUnavailablePage } from '#src/components/account/SharingUnavailablePage.jsx'
import { Button } from '#src/components/common/Button.jsx'
import { ErrorState } from '#src/components/common/ErrorState.jsx'
import { LoadingState } from '#src/components/common/LoadingState.jsx'
import { Page } from '#src/components/common/Page.jsx'
import { PageHeader } from '#src/components/common/PageHeader.jsx'
import { useBackendQuery } from '#src/hooks/useBackendAction.js'
import { useGoBack } from '#src/hooks/useGoBack.js'
import { useServices } from '#src/hooks/useServices.js'
import { getErrorMessage } from '#src/i18n/errorMessages.js'
import { paths } from '#src/paths.js'

function getErrorTitle (t, error) {
  if (error.code === 'account.inviteExpired') return t('account.join.expiredTitle')
  if (error.code === 'account.inviteRevoked') return t('account.join.revokedTitle')
  return isRetryableError(error) ? t('account.join.unreachableTitle') : t('account.join.refusedTitle')
}

function InviteLookup ({ code, title, onBack, onCodeChange }) {
  const { t } = useTranslation()
  const { query: { data: preview, error, isFetching, refetch } } = useBackendQuery('invitePreview', previewInvite, { code }, { gcTime: 0 })
  const header = <PageHeader title={title} onBack={onBack} />

  if (isFetching) return <Page header={header}><LoadingState label={t('account.join.checking')} /></Page>
  if (!error) return <FormPage title={title} onBack={onBack}><InvitePreview code={code} preview={preview} onCancel={onBack} /></FormPage>
  if (error.code === 'account.inviteNotFound') {
    const submitCode = (nextCode) => nextCode === code ? refetch() : onCodeChange(nextCode)
    return (
      <FormPage title={title} onBack={onBack}>
        <InviteCodeForm initialText={formatInviteCode(code)} initialError={getErrorMessage(t, error)} onSubmit={submitCode} />
      </FormPage>
    )
  }
  return (
    <Page header={header}>
      <ErrorState title={getErrorTitle(t, error)} message={getErrorMessage(t, error)} onRetry={isRetryableError(error) ? refetch : undefined}>
        <Button label={t('account.join.enterAnother')} onPress={() => onCodeChange(null)} />
      </ErrorState>
    </Page>
  )
}

export function JoinPage () {
  const { t } = useTranslation()
  const navigate = useNavigate()
  const goBack = useGoBack()
  const { backend } = useServices()
  const linkText = useSearchParams()[0].get('code') ?? ''
  const { data: code } = inviteCodeSchema.safeParse(linkText)
  const title = t('account.join.title')
  const header = <PageHeader title={title} onBack={goBack} />
  const changeCode = (nextCode) => navigate(paths.join({ code: nextCode }), { replace: true })

  if (!backend.isConfigured) return <SharingUnavailablePage header={header} />
  if (!code) {
    return (
      <FormPage title={title} onBack={goBack}>
        <InviteCodeForm key={linkText} initialText={linkText} initialError={linkText ? t('account.join.codeInvalid') : null} onSubmit={changeCode} />
      </FormPage>
    )
  }
  return (
    <AccountGate header={header} title={t('account.join.signedOutTitle')} message={t('account.join.signedOutMessage', { code: formatInviteCode(code) })}>
      <InviteLookup key={code} code={code} title={title} onBack={goBack} onCodeChange={changeCode} />
    </AccountGate>
  )
}
