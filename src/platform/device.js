// Facts about the device and the installed app.

export function createDevice ({ os, loadDeviceInfo, loadLocalize }) {
  return {
    os,
    // On iOS, 'important' includes the space that the system frees on demand. Android ignores it.
    getFreeByteCount: () => loadDeviceInfo().getFreeDiskStorage('important'),
    getAppVersion: () => loadDeviceInfo().getVersion(),
    getBuildNumber: () => loadDeviceInfo().getBuildNumber(),
    getLocales: () => loadLocalize().getLocales()
  }
}
