// A project's sync state, invite and members. Opening it uploads nothing; the first invite shares the project.

import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import { useParams } from 'react-router-native'

import { getWavByteCount } from '#src/audio/wav.js'
import { AccountGate } from '#src/components/account/AccountGate.jsx'
import { InboxSharingPage } from '#src/components/account/InboxSharingPage.jsx'
import { InviteSection } from '#src/components/account/InviteSection.jsx'
import { LeaveProjectButton } from '#src/components/account/LeaveProjectButton.jsx'
import { MembersSection } from '#src/components/account/MembersSection.jsx'
import { PausedSharingPage } from '#src/components/account/PausedSharingPage.jsx'
import { Page } from '#src/components/common/Page.jsx'
import { PageHeader } from '#src/components/common/PageHeader.jsx'
import { Text } from '#src/components/common/Text.jsx'
import { SyncStatusCard } from '#src/components/sync/SyncStatusCard.jsx'
import { formatByteCount } from '#src/formatting/quantities.js'
import { useGoBack } from '#src/hooks/useGoBack.js'
import { paths } from '#src/paths.js'
import { getProjectName } from '#src/project/names.js'
import { selectUserId } from '#src/store/account.js'
import { selectProjectState } from '#src/store/projects.js'
import { selectSyncStatus } from '#src/store/sync.js'
import { MAX_CONTENT_WIDTH, PAGE_MARGIN, spacing } from '#src/styles/metrics.js'

const getAudioByteCount = (clips) => Object.values(clips).reduce((sum, clip) => sum + getWavByteCount(clip), 0)

function SharingDetails ({ header, projectId, projectName, clips, status, userId }) {
  const { t } = useTranslation()
  const isOwner = status === null || status.role === 'owner'
  const members = status?.members.length ? status.members : [{ userId, role: 'owner' }]
  const explanation = status ? t('account.invite.explanation') : t('account.invite.firstExplanation', { size: formatByteCount(getAudioByteCount(clips)) })

  return (
    <Page isScrollable header={header} contentStyle={styles.content}>
      <SyncStatusCard projectId={projectId} />
      <View style={styles.sections}>
        {isOwner && (
          <InviteSection
            projectId={projectId}
            projectName={projectName}
            isShared={status !== null}
            isOffline={status?.waitingReason === 'offline'}
            explanation={explanation}
          />
        )}
        <MembersSection projectId={projectId} members={members} userId={userId} isOwner={isOwner} />
        {!isOwner && <Text variant='meta'>{t('account.share.ownerInvites')}</Text>}
        {!isOwner && <LeaveProjectButton projectId={projectId} projectName={projectName} />}
        <Text variant='meta' style={styles.note}>{t('account.share.offlineNote')}</Text>
      </View>
    </Page>
  )
}

export function SharePage () {
  const { t } = useTranslation()
  const { projectId } = useParams()
  const goBack = useGoBack(paths.map({ projectId }))
  const { project, clips } = useSelector((state) => selectProjectState(state, projectId))
  const status = useSelector((state) => selectSyncStatus(state, projectId))
  const userId = useSelector(selectUserId)
  const projectName = getProjectName(project, t)
  const header = <PageHeader title={t('account.share.title')} subtitle={projectName} onBack={goBack} />

  if (project.isInbox) return <InboxSharingPage header={header} projectId={projectId} onBack={goBack} />
  if (status && status.userId !== userId) return <PausedSharingPage header={header} projectId={projectId} isSignedIn={userId !== null} />
  return (
    <AccountGate header={header} title={t('account.share.signedOutTitle')} message={t('account.share.signedOutMessage')}>
      <SharingDetails header={header} projectId={projectId} projectName={projectName} clips={clips} status={status} userId={userId} />
    </AccountGate>
  )
}

const styles = StyleSheet.create({
  content: { maxWidth: '100%', padding: 0, gap: 0 },
  sections: { flexGrow: 1, alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH, paddingHorizontal: PAGE_MARGIN, paddingTop: PAGE_MARGIN, gap: spacing.lg },
  note: { marginTop: 'auto' }
})
