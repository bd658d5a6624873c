export default {
  store: 'Store',
  quickRecord: 'Quick Record',
  quickRecordHint: 'Starts now. Saves to Inbox.',
  emptyTitle: 'No projects yet',
  emptyMessage: 'Hum it, play it, save it. Then link your ideas on a map to hear the song.',
  newProject: 'New Project',
  create: 'Create',
  join: 'Join',
  joinWithCode: 'Join with code',
  projectCount_one: 'Projects {{count}}',
  projectCount_other: 'Projects {{count}}',
  clipCount_one: 'Clips {{count}}',
  clipCount_other: 'Clips {{count}}',
  shared: 'Shared',
  memberCount_one: '{{count}} member',
  memberCount_other: '{{count}} members',
  loadFailed: 'Couldn’t load this',
  renameProject: 'Rename project',
  duplicating: 'Duplicating',
  exportZip: 'Export zip',
  shareProject: 'Share project',
  moveToProject: 'Move to project',
  deletion: {
    local: {
      title: 'Delete “{{name}}”?',
      message: 'All its recordings are removed from this phone. This can’t be undone.',
      action: 'Delete'
    },
    owner: {
      title: 'Delete “{{name}}” for everyone?',
      message: 'The project and its recordings are removed for you and every member. This can’t be undone.',
      action: 'Delete'
    },
    editor: {
      title: 'Leave “{{name}}”?',
      message: 'It is removed from this phone and stays with the other members. Clips you haven’t uploaded yet move to your Inbox.',
      action: 'Leave'
    }
  },
  search: 'Search projects and clips',
  searchShort: 'Search',
  clearSearch: 'Clear search',
  favoritesOnly: 'Favourites only',
  playClip: 'Play {{name}}',
  pauseClip: 'Pause {{name}}',
  quotedLyrics: '“{{text}}”',
  noResultsTitle: 'Nothing found',
  noResultsMessage: 'Search looks in project names, clip names and lyrics. Try fewer words.',
  noFavoritesTitle: 'No favourites yet',
  noFavoritesMessage: 'Open a clip’s menu on the map and tap the star.'
}
