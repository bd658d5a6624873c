import { execFileSync } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import { handlerTable } from '@riffatlas/functions/src/handlerTable.js'
import { getBackend } from '../support/backend.js'

const fetchInvitePage = (path, language = 'en') => fetch(`${getBackend().functionsUrl}/invite/${path}`, { headers: { 'Accept-Language': language } })

const callFunction = (name, data, headers) => fetch(`${getBackend().functionsUrl}/${name}`, {
  method: 'POST',
  headers: { 'Content-Type': 'application/json', ...headers },
  body: JSON.stringify({ data })
})

test('the deployed entry point exports every function', () => {
  const script = `
    const functions = await import('@riffatlas/functions')
    console.log(JSON.stringify(Object.keys(functions).filter((name) => functions[name]?.__endpoint)))`
  const exportedNames = JSON.parse(execFileSync(process.execPath, ['--input-type=module', '--eval', script], { encoding: 'utf8' }))
  expect(exportedNames).toEqual([...Object.keys(handlerTable), 'invite'].sort())
})

test('only the sign-in and purchase functions work without sign-in', () => {
  const publicNames = Object.values(handlerTable).filter(({ requiresSignIn }) => requiresSignIn === false).map(({ name }) => name)
  expect(['requestCode', 'verifyCode', 'verifyPurchase']).toEqual(expect.arrayContaining(publicNames))
})

test.each([
  ['no ID token', {}],
  ['a malformed ID token', { Authorization: 'Bearer not-a-token' }]
])('a call with %s is refused', async (description, headers) => {
  const response = await callFunction('createInvite', { projectId: randomUUID() }, headers)
  expect([response.status, (await response.json()).error.status]).toEqual([401, 'UNAUTHENTICATED'])
})

test('verifyPurchase reaches its verifier without an ID token', async () => {
  const response = await callFunction('verifyPurchase', { os: 'android', productId: 'effects', receipt: 'token' })
  expect((await response.json()).error.details.code).toBe('store.unavailable')
})

describe('the invite page', () => {
  test('shows the code and links to the app', async () => {
    expect(await (await fetchInvitePage('k7qm4xtd')).text()).toContain('<code>K7QM 4XTD</code><a href="riffatlas://join/K7QM4XTD">')
  })

  test.each([
    ['ja-JP,ja;q=0.9,en;q=0.8', 'プロジェクトに招待されています'],
    ['en-GB,ja;q=0.5', 'You’re invited to a project'],
    ['fr', 'You’re invited to a project']
  ])('answers Accept-Language %s with "%s"', async (language, expectedTitle) => {
    expect(await (await fetchInvitePage('K7QM4XTD', language)).text()).toContain(`<h1>${expectedTitle}</h1>`)
  })

  test('does not repeat a path that is not a code', async () => {
    const response = await fetchInvitePage('<b>bold')
    expect([response.status, (await response.text()).includes('bold')]).toEqual([404, false])
  })
})
