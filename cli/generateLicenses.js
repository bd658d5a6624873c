// Writes src/assets/licenses.json for the licences screen, from the installed
// packages and the bundled fonts. It runs after every install.

import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'

const rootDirectory = join(import.meta.dirname, '..')
const fontDirectory = join(rootDirectory, 'src/assets/fonts')

// The dependencies of these are their own parts, or build tools and server code that the app does not contain.
const LEAF_PACKAGE_NAMES = ['firebase', 'react-native', 'react-native-worklets']
const OWN_PACKAGE_NAME = '@riffatlas/functions'

const FFMPEG_ENTRY = {
  name: 'FFmpeg',
  license: 'LGPL-3.0',
  text: 'This app uses libraries from the FFmpeg project, through FFmpegKit, under the GNU Lesser General Public License version 3. ' +
    'The source code is at https://ffmpeg.org and the licence at https://www.gnu.org/licenses/lgpl-3.0.html.'
}

const readManifest = (directory) => JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8'))
const listLicenseFiles = (directory) => readdirSync(directory).filter((fileName) => /^licen[cs]e/i.test(fileName))

function collectPackages (directory, entriesByName = new Map()) {
  for (const name of Object.keys(readManifest(directory).dependencies ?? {})) {
    if (name === OWN_PACKAGE_NAME || entriesByName.has(name)) continue
    const packageDirectory = [directory, rootDirectory].map((parent) => join(parent, 'node_modules', name)).find(existsSync)
    if (!packageDirectory) continue
    const [licenseFileName] = listLicenseFiles(packageDirectory)
    const text = licenseFileName ? readFileSync(join(packageDirectory, licenseFileName), 'utf8').trim() : ''
    entriesByName.set(name, { name, license: readManifest(packageDirectory).license ?? '', text })
    if (!LEAF_PACKAGE_NAMES.includes(name)) collectPackages(packageDirectory, entriesByName)
  }
  return entriesByName
}

const fontEntries = listLicenseFiles(fontDirectory).map((fileName) => ({
  name: fileName.replace(/^LICENSE-|\.txt$/g, ''),
  license: 'OFL-1.1',
  text: readFileSync(join(fontDirectory, fileName), 'utf8').trim()
}))
const packageEntries = [...collectPackages(rootDirectory).values()].sort((first, second) => first.name.localeCompare(second.name))

writeFileSync(join(rootDirectory, 'src/assets/licenses.json'), JSON.stringify([FFMPEG_ENTRY, ...fontEntries, ...packageEntries]))
