import Settings from 'lucide-react-native/icons/settings'
import ShoppingBag from 'lucide-react-native/icons/shopping-bag'
import { useCallback, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { loadProjectSummaries } from '#src/actions/projects.js'
import { removeExpiredAudio } from '#src/actions/recentlyDeleted.js'
import { IconButton } from '#src/components/common/IconButton.jsx'
import { LoadedContent } from '#src/components/common/LoadedContent.jsx'
import { Page } from '#src/components/common/Page.jsx'
import { PageHeader } from '#src/components/common/PageHeader.jsx'
import { NewProjectDialog } from '#src/components/projects/NewProjectDialog.jsx'
import { NoProjects } from '#src/components/projects/NoProjects.jsx'
import { ProjectList } from '#src/components/projects/ProjectList.jsx'
import { ProjectMenu } from '#src/components/projects/ProjectMenu.jsx'
import { QuickRecordPanel } from '#src/components/projects/QuickRecordPanel.jsx'
import { TakeRecoveryDialog } from '#src/components/recorder/TakeRecoveryDialog.jsx'
import { SearchField } from '#src/components/search/SearchField.jsx'
import { SearchResults } from '#src/components/search/SearchResults.jsx'
import { useBackHandler } from '#src/hooks/useBackHandler.js'
import { useLoad } from '#src/hooks/useLoad.js'
import { useRunAction } from '#src/hooks/useRunAction.js'
import { paths } from '#src/paths.js'
import { selectProjectSummaries } from '#src/store/projects.js'
import { searchChanged, searchCleared } from '#src/store/search.js'

function SearchableProjects ({ summaries, onOpenMenu, ...listActions }) {
  const dispatch = useDispatch()
  const search = useSelector((state) => state.search)
  const isSearching = search.query.trim() !== '' || search.isFavoritesOnly
  useBackHandler(() => dispatch(searchCleared()), isSearching)

  return (
    <>
      <SearchField {...search} onChange={(nextSearch) => dispatch(searchChanged(nextSearch))} />
      {isSearching ? <SearchResults {...search} onOpenMenu={onOpenMenu} /> : <ProjectList summaries={summaries} onOpenMenu={onOpenMenu} {...listActions} />}
    </>
  )
}

export function HomePage () {
  const { t } = useTranslation()
  const navigate = useNavigate()
  const runAction = useRunAction()
  const summariesQuery = useLoad('projectSummaries', loadProjectSummaries)
  const summaries = useSelector(selectProjectSummaries)
  const [isNamingProject, setIsNamingProject] = useState(false)
  // `openCount` is the menu's key, so that each opening starts at the menu and not at its last dialog.
  const [menu, setMenu] = useState({ projectId: null, openCount: 0 })
  const openMenu = useCallback((projectId) => setMenu(({ openCount }) => ({ projectId, openCount: openCount + 1 })), [])
  const menuSummary = summaries.find((summary) => summary.id === menu.projectId)
  const listActions = { onCreateProject: () => setIsNamingProject(true), onJoinProject: () => navigate(paths.join()) }

  useEffect(() => { runAction(removeExpiredAudio, {}, { isErrorShown: false }) }, [runAction])

  const header = (
    <PageHeader title='Riff Atlas' isBrand>
      <IconButton icon={ShoppingBag} label={t('home.store')} onPress={() => navigate(paths.store())} />
      <IconButton icon={Settings} label={t('settings.title')} onPress={() => navigate(paths.settings())} />
    </PageHeader>
  )

  return (
    <Page header={header} footer={<QuickRecordPanel />} hasFooterInset={false}>
      {summaries.length > 0
        ? <SearchableProjects summaries={summaries} onOpenMenu={openMenu} {...listActions} />
        : <LoadedContent query={summariesQuery}><NoProjects {...listActions} /></LoadedContent>}
      {menuSummary && <ProjectMenu key={menu.openCount} summary={menuSummary} />}
      <NewProjectDialog isVisible={isNamingProject} onCreated={(projectId) => navigate(paths.map({ projectId }))} onCancel={() => setIsNamingProject(false)} />
      <TakeRecoveryDialog />
    </Page>
  )
}
