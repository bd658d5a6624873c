// What the portable fakes take from the browser: Web Audio, the microphone, the file chooser and downloads.
import { systemClock } from '#src/platform/systemClock.js'

import { requestServer } from './serverClient.js'

function chooseFiles () {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', multiple: true })
    input.onchange = () => resolve([...input.files])
    input.oncancel = () => resolve([])
    input.click()
  })
}

export function createBrowserHost ({ deviceName }) {
  const getFilePath = (parameters) => `file?${new URLSearchParams({ device: deviceName, ...parameters })}`

  async function uploadFile (file) {
    return { name: file.name, path: await requestServer(getFilePath({ name: file.name }), { method: 'POST', body: file }) }
  }

  return {
    AudioContext,
    OfflineAudioContext,
    clock: systemClock,
    getUserMedia: (constraints) => navigator.mediaDevices.getUserMedia(constraints),
    pickFiles: async () => Promise.all((await chooseFiles()).map(uploadFile)),
    // The content is fetched first, because the app may delete the file once the share sheet has closed.
    async shareFile ({ path, name }) {
      const blob = await (await fetch(`/preview/${getFilePath({ path })}`)).blob()
      Object.assign(document.createElement('a'), { href: URL.createObjectURL(blob), download: name }).click()
    }
  }
}
