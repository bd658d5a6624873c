// The owner's invite: creating it, passing it on and revoking it.

import { formatInviteCode } from '@riffatlas/functions/shared/account.js'
import Copy from 'lucide-react-native/icons/copy'
import Share from 'lucide-react-native/icons/share'
import UserPlus from 'lucide-react-native/icons/user-plus'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { copyInviteCode, copyInviteLink, sendInvite } from '#src/actions/invites.js'
import { Button } from '#src/components/common/Button.jsx'
import { FieldError } from '#src/components/common/FieldError.jsx'
import { FramedSection } from '#src/components/common/FramedSection.jsx'
import { Text } from '#src/components/common/Text.jsx'
import { Touchable } from '#src/components/common/Touchable.jsx'
import { useFormatters } from '#src/hooks/useFormatters.js'
import { useInvite } from '#src/hooks/useInvite.js'
import { useRunAction } from '#src/hooks/useRunAction.js'
import { getErrorMessage } from '#src/i18n/errorMessages.js'
import { spacing, TOUCH_TARGET_SIZE } from '#src/styles/metrics.js'

import { ConfirmedActionDialog } from './ConfirmedActionDialog.jsx'

// Below this width a label would wrap, so the two buttons stack instead.
const MIN_BUTTON_WIDTH = 150

function ActiveInvite ({ invite, projectName, onRevoke }) {
  const { t } = useTranslation()
  const runAction = useRunAction()
  const buttonStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_BUTTON_WIDTH * useWindowDimensions().fontScale }
  const expiryDate = useFormatters().formatDate(invite.expiresAt)

  return (
    <>
      <Touchable label={t('account.invite.copyCode', { code: [...invite.code].join(' ') })} onPress={() => runAction(copyInviteCode, { invite })} style={styles.code}>
        <Text variant='displayLarge' align='center' maxFontSizeMultiplier={1}>{formatInviteCode(invite.code)}</Text>
      </Touchable>
      <Text variant='meta' align='center'>{t('account.invite.validity', { expiryDate })}</Text>
      <View style={styles.buttons}>
        <Button icon={Copy} label={t('account.invite.copyLink')} onPress={() => runAction(copyInviteLink, { invite })} style={buttonStyle} />
        <Button variant='primary' icon={Share} label={t('account.invite.send')} onPress={() => runAction(sendInvite, { invite, projectName, expiryDate })} style={buttonStyle} />
      </View>
      <Button variant='text' label={t('account.invite.revoke')} onPress={onRevoke} style={styles.revokeButton} />
    </>
  )
}

export function InviteSection ({ projectId, projectName, isShared, isOffline, explanation }) {
  const { t } = useTranslation()
  const [isConfirmingRevocation, setIsConfirmingRevocation] = useState(false)
  const { query, creation, revocation } = useInvite({ projectId, canFetch: isShared && !isOffline })

  function renderContent () {
    if (query.data) return <ActiveInvite invite={query.data} projectName={projectName} onRevoke={() => setIsConfirmingRevocation(true)} />
    if (isOffline) return <Text color='onSurfaceVariant'>{t('account.invite.offline')}</Text>
    // A new invite would revoke the current one, so none is offered until the current one is known.
    if (query.error && !creation.isPending) {
      return (
        <>
          <FieldError message={getErrorMessage(t, query.error)} />
          <Button label={t('common.retry')} isLoading={query.isFetching} onPress={() => query.refetch()} style={styles.soleButton} />
        </>
      )
    }
    return (
      <>
        <Text color='onSurfaceVariant'>{explanation}</Text>
        <FieldError message={creation.error && getErrorMessage(t, creation.error)} />
        <Button
          variant='primary'
          icon={UserPlus}
          label={t('account.invite.create')}
          isLoading={creation.isPending || query.isLoading}
          onPress={() => creation.mutate({ projectId })}
          style={styles.soleButton}
        />
      </>
    )
  }

  return (
    <FramedSection label={t('account.invite.title')} contentStyle={styles.content}>
      {renderContent()}
      <ConfirmedActionDialog
        isVisible={isConfirmingRevocation}
        title={t('account.invite.revokeTitle')}
        message={t('account.invite.revokeMessage')}
        confirmLabel={t('account.invite.revokeConfirm')}
        mutation={revocation}
        parameters={{ projectId }}
        onClose={() => setIsConfirmingRevocation(false)}
      />
    </FramedSection>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  code: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, marginTop: spacing.sm },
  soleButton: { marginTop: spacing.sm },
  revokeButton: { marginBottom: -spacing.sm }
})
