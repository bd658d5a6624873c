// Every screen's route pattern. A page is reached through `getPage`, so that
// Metro's inline requires load it when it is first shown.

import { AboutPage } from '#src/pages/AboutPage.jsx'
import { EditorPage } from '#src/pages/EditorPage.jsx'
import { EffectsPage } from '#src/pages/EffectsPage.jsx'
import { HomePage } from '#src/pages/HomePage.jsx'
import { JoinPage } from '#src/pages/JoinPage.jsx'
import { LatencyPage } from '#src/pages/LatencyPage.jsx'
import { LayersPage } from '#src/pages/LayersPage.jsx'
import { LicensesPage } from '#src/pages/LicensesPage.jsx'
import { LyricsPage } from '#src/pages/LyricsPage.jsx'
import { MapPage } from '#src/pages/MapPage.jsx'
import { RecentlyDeletedPage } from '#src/pages/RecentlyDeletedPage.jsx'
import { RecorderPage } from '#src/pages/RecorderPage.jsx'
import { SettingsPage } from '#src/pages/SettingsPage.jsx'
import { SharePage } from '#src/pages/SharePage.jsx'
import { SignInPage } from '#src/pages/SignInPage.jsx'
import { StoragePage } from '#src/pages/StoragePage.jsx'
import { StorePage } from '#src/pages/StorePage.jsx'
import { TakeEditorPage } from '#src/pages/TakeEditorPage.jsx'

export const routes = [
  { path: '/', getPage: () => HomePage },
  { path: '/projects/:projectId', getPage: () => MapPage },
  { path: '/record', getPage: () => RecorderPage },
  { path: '/record/trim', getPage: () => TakeEditorPage },
  { path: '/projects/:projectId/clips/:clipId/edit', getPage: () => EditorPage },
  { path: '/projects/:projectId/clips/:clipId/effects', getPage: () => EffectsPage },
  { path: '/projects/:projectId/clips/:clipId/lyrics', getPage: () => LyricsPage },
  { path: '/projects/:projectId/layers/:layerGroupId', getPage: () => LayersPage },
  { path: '/projects/:projectId/share', getPage: () => SharePage },
  { path: '/join', getPage: () => JoinPage },
  { path: '/sign-in', getPage: () => SignInPage },
  { path: '/store', getPage: () => StorePage },
  { path: '/settings', getPage: () => SettingsPage },
  { path: '/settings/latency', getPage: () => LatencyPage },
  { path: '/settings/storage', getPage: () => StoragePage },
  { path: '/settings/recently-deleted', getPage: () => RecentlyDeletedPage },
  { path: '/settings/about', getPage: () => AboutPage },
  { path: '/settings/about/licenses', getPage: () => LicensesPage }
]
