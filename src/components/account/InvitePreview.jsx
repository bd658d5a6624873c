// What an invite leads to, with the download size, before the user joins.

import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useNavigate } from 'react-router-native'

import { joinProject } from '#src/actions/invites.js'
import { Banner } from '#src/components/common/Banner.jsx'
import { Button } from '#src/components/common/Button.jsx'
import { FieldError } from '#src/components/common/FieldError.jsx'
import { FramedSection } from '#src/components/common/FramedSection.jsx'
import { ListRow } from '#src/components/common/ListRow.jsx'
import { formatByteCount } from '#src/formatting/quantities.js'
import { useBackendMutation } from '#src/hooks/useBackendAction.js'
import { getErrorMessage } from '#src/i18n/errorMessages.js'
import { paths } from '#src/paths.js'
import { spacing } from '#src/styles/metrics.js'

import { ButtonColumn } from './ButtonColumn.jsx'
import { FormIntro } from './FormIntro.jsx'

export function InvitePreview ({ code, preview, onCancel }) {
  const { name, ownerName, clipCount, memberCount, byteCount, freeByteCount, isMember } = preview
  const { t } = useTranslation()
  const navigate = useNavigate()
  const joining = useBackendMutation(joinProject)
  const openMap = ({ projectId }) => navigate(paths.map({ projectId }), { replace: true })

  return (
    <>
      <FormIntro label={isMember ? t('account.join.memberLabel') : t('account.join.invitedLabel')} title={name}>
        {isMember ? t('account.join.memberMessage') : t('account.join.invitedMessage')}
      </FormIntro>
      <FramedSection label={t('account.join.project')} contentStyle={styles.details}>
        <ListRow label={t('account.members.owner')} value={ownerName ?? t('account.members.unnamed')} />
        <ListRow label={t('account.join.members')} value={String(memberCount)} />
        <ListRow label={t('account.join.clips')} value={String(clipCount)} />
        <ListRow label={t('account.join.downloadSize')} value={formatByteCount(byteCount)} hasDivider={false} />
      </FramedSection>
      {!isMember && byteCount > freeByteCount && <Banner message={t('account.join.lowStorage', { freeSize: formatByteCount(freeByteCount) })} />}
      <ButtonColumn>
        <FieldError message={joining.error && getErrorMessage(t, joining.error)} />
        <Button
          variant='primary'
          label={isMember ? t('account.join.open') : t('account.join.confirm')}
          isLoading={joining.isPending}
          onPress={() => joining.mutate({ code }, { onSuccess: openMap })}
        />
        {!isMember && <Button label={t('common.notNow')} isDisabled={joining.isPending} onPress={onCancel} />}
      </ButtonColumn>
    </>
  )
}

const styles = StyleSheet.create({
  details: { paddingVertical: spacing.xs }
})
