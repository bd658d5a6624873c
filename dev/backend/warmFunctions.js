// The emulator starts a process at each function's first call, which on a slow machine can take
// longer than the app waits. This makes that call, with an input that every schema refuses.

import { handlerTable } from '@riffatlas/functions/src/handlerTable.js'
import PQueue from 'p-queue'

async function warmFunction (url) {
  const response = await fetch(url, { method: 'POST', headers: { 'Content-Type': 'application/json' }, body: JSON.stringify({ data: null }) })
  await response.arrayBuffer()
}

export async function warmFunctions ({ functionsUrl }) {
  await new PQueue({ concurrency: 2 }).addAll(Object.keys(handlerTable).map((name) => () => warmFunction(`${functionsUrl}/${name}`)))
}
