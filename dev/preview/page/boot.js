// Entry of the preview page. A wide window shows the phone frame, whose iframe loads this page again;
// a phone-sized window, or the `screen` parameter, shows only the app.
const MAX_PHONE_WIDTH = 820

const query = new URLSearchParams(location.search)
const deviceName = query.get('device') ?? 'phone'

const showTemplate = (id) => document.body.append(document.getElementById(id).content)

async function loadFonts () {
  const { result } = await (await fetch('/preview/settings')).json()
  await Promise.all(result.fontFileNames.map(async (name) => {
    document.fonts.add(await new FontFace(name.replace('.otf', ''), `url("/preview/font?name=${name}")`).load())
  }))
}

async function showScreen () {
  document.body.classList.add('screen')
  document.body.classList.toggle('has-bars', query.has('screen'))
  showTemplate('screen-template')
  await loadFonts()

  const script = document.createElement('script')
  script.src = `/dev/preview.bundle?platform=web&dev=${!query.has('production')}&minify=false`
  script.onerror = async () => {
    const { message } = await (await fetch(script.src)).json()
    document.querySelector('.loading').textContent = message
    throw new Error(`The bundle failed to build: ${message}`)
  }
  document.head.append(script)
}

async function showFrame () {
  showTemplate('frame-template')
  const { startPanel } = await import('./panel.js')
  startPanel({ deviceName, query })
  await loadFonts()
}

await (query.has('screen') || innerWidth <= MAX_PHONE_WIDTH ? showScreen() : showFrame())
