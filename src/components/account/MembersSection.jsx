// The members of a project, in the order in which they joined. The owner can remove the others.

import { useQueryClient } from '@tanstack/react-query'
import UserMinus from 'lucide-react-native/icons/user-minus'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { removeMember } from '#src/actions/invites.js'
import { BottomSheet } from '#src/components/common/BottomSheet.jsx'
import { FramedSection } from '#src/components/common/FramedSection.jsx'
import { ListRow } from '#src/components/common/ListRow.jsx'
import { useBackendMutation } from '#src/hooks/useBackendAction.js'
import { spacing } from '#src/styles/metrics.js'

import { ConfirmedActionDialog } from './ConfirmedActionDialog.jsx'
import { MemberRow } from './MemberRow.jsx'

export function MembersSection ({ projectId, members, userId, isOwner }) {
  const { t } = useTranslation()
  const queryClient = useQueryClient()
  const [selection, setSelection] = useState({ overlay: null })
  // Removing a member also revokes the invite.
  const removal = useBackendMutation(removeMember, { onSuccess: () => { queryClient.resetQueries({ queryKey: ['invite'] }) } })
  const showOverlay = (overlay) => setSelection((current) => ({ ...current, overlay }))
  const sortedMembers = [...members].sort((first, second) => first.joinedAt - second.joinedAt)

  function renderMember (member, index) {
    const isSelf = member.userId === userId
    const name = isSelf ? t('account.members.you') : member.displayName || t('account.members.unnamed')
    const openMenu = () => setSelection({ overlay: 'menu', userId: member.userId, name })
    return (
      <MemberRow key={member.userId} member={member} name={name} index={index} hasDivider={index < members.length - 1} onMenuPress={isOwner && !isSelf ? openMenu : null} />
    )
  }

  return (
    <FramedSection label={t('account.members.title', { memberCount: members.length })} contentStyle={styles.content}>
      {sortedMembers.map(renderMember)}
      <BottomSheet isVisible={selection.overlay === 'menu'} title={selection.name} onDismiss={() => showOverlay(null)}>
        <ListRow isDanger icon={UserMinus} label={t('account.members.remove')} hasDivider={false} onPress={() => showOverlay('confirmation')} />
      </BottomSheet>
      <ConfirmedActionDialog
        isVisible={selection.overlay === 'confirmation'}
        title={t('account.members.removeTitle', { name: selection.name })}
        message={t('account.members.removeMessage')}
        confirmLabel={t('common.remove')}
        mutation={removal}
        parameters={{ projectId, userId: selection.userId }}
        onClose={() => showOverlay(null)}
      />
    </FramedSection>
  )
}

const styles = StyleSheet.create({
  content: { paddingVertical: spacing.xs }
})
