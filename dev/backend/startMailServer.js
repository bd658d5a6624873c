// An SMTP server that delivers nothing, and an HTTP inbox that lists what it received:
// GET /messages?to=<address> returns the messages, newest first.

import { createServer } from 'node:http'
import { simpleParser } from 'mailparser'
import { SMTPServer } from 'smtp-server'
import { closeServer, listenOnLoopback, LOOPBACK_HOST } from './loopback.js'

// Mail to this domain is refused, as a real server refuses an unknown mailbox.
const REJECTED_DOMAIN = 'rejected.test'

export async function startMailServer ({ httpPort } = {}) {
  const messages = []

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo ({ address }, session, callback) {
      callback(address.endsWith(`@${REJECTED_DOMAIN}`) ? Object.assign(new Error('Unknown mailbox'), { responseCode: 550 }) : null)
    },
    onData (stream, session, callback) {
      simpleParser(stream).then(({ subject, text }) => {
        const code = /\b\d{6}\b/.exec(text)?.[0] ?? null
        messages.unshift(...session.envelope.rcptTo.map(({ address }) => ({ to: address, subject, text, code, receivedAt: Date.now() })))
        callback()
      }, callback)
    }
  })
  smtpServer.on('error', error => console.warn(`SMTP test server: ${error.message}`))

  const httpServer = createServer((request, response) => {
    const recipient = new URL(request.url, `http://${LOOPBACK_HOST}`).searchParams.get('to')
    response.writeHead(200, { 'Content-Type': 'application/json', 'Access-Control-Allow-Origin': '*' })
    response.end(JSON.stringify(messages.filter(({ to }) => recipient === null || to === recipient)))
  })

  const mailUrl = `http://${LOOPBACK_HOST}:${await listenOnLoopback(httpServer, httpPort)}`
  return {
    mailUrl,
    smtpPort: await listenOnLoopback(smtpServer.server),
    stop: () => Promise.all([closeServer(httpServer), new Promise(resolve => smtpServer.close(resolve))])
  }
}
