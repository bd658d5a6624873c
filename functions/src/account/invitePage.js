// The web page behind an invite link. It reads no data, so it reveals nothing about a project,
// and it prints only a code that has passed the schema.

import { formatInviteCode, inviteCodeSchema } from '../../shared/account.js'

const STRINGS = {
  en: {
    title: 'You’re invited to a project',
    lead: 'Listen, add your own clips and build the song together in Riff Atlas.',
    codeLabel: 'Invite code',
    open: 'Open in Riff Atlas',
    help: 'Don’t have the app on this device? Install Riff Atlas, choose “Join with code” and enter this code. An invite works for 7 days.',
    invalidTitle: 'This link is incomplete',
    invalidLead: 'Check that you copied the whole link, or ask for a new invite.'
  },
  ja: {
    title: 'プロジェクトに招待されています',
    lead: 'Riff Atlas でクリップを聴いたり追加したりして、一緒に曲を作りましょう。',
    codeLabel: '招待コード',
    open: 'Riff Atlas で開く',
    help: 'アプリをお持ちでない場合は、Riff Atlas をインストールし、「コードで参加」でこのコードを入力してください。招待の有効期間は7日間です。',
    invalidTitle: 'リンクが正しくありません',
    invalidLead: 'リンク全体をコピーしたか確認するか、新しい招待を送ってもらってください。'
  }
}

const STYLE = `
:root { color-scheme: light dark; --background: #f7f7f4; --text: #23211d; --muted: #6b6661; --frame: #d6cfc3 }
@media (prefers-color-scheme: dark) { :root { --background: #171411; --text: #f1ece3; --muted: #a8a095; --frame: #3d372f } }
body { margin: 0; background: var(--background); color: var(--text); font: 15px/1.6 ui-monospace, Menlo, monospace }
main { max-width: 400px; margin: 0 auto; padding: 48px 16px }
h1 { margin: 8px 0; font-size: 22px; line-height: 1.3 }
p, legend { color: var(--muted) }
legend, small, a { text-transform: uppercase; letter-spacing: .06em }
legend, small { font-size: 11px }
fieldset { margin: 24px 0; padding: 16px; border: 1px solid var(--frame) }
code { display: block; margin-bottom: 16px; font: inherit; font-size: 36px; text-align: center; user-select: all; -webkit-user-select: all }
a { display: block; padding: 14px; background: #ff492f; color: #120a06; font-weight: 700; text-align: center; text-decoration: none }`

function renderPage ({ language, code }) {
  const strings = STRINGS[language]
  const title = code ? strings.title : strings.invalidTitle
  const content = code
    ? `<p>${strings.lead}</p>
<fieldset><legend>${strings.codeLabel}</legend><code>${formatInviteCode(code)}</code><a href="riffatlas://join/${code}">${strings.open}</a></fieldset>
<p>${strings.help}</p>`
    : `<p>${strings.invalidLead}</p>`
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>${title} · Riff Atlas</title>
<style>${STYLE}</style>
</head>
<body><main><small>Riff Atlas</small><h1>${title}</h1>${content}</main></body>
</html>`
}

export function serveInvitePage (request, response) {
  const language = request.acceptsLanguages(...Object.keys(STRINGS)) || 'en'
  const { data: code } = inviteCodeSchema.safeParse(request.path.split('/').filter(Boolean).at(-1))
  response
    .status(code ? 200 : 404)
    .set({
      'Content-Security-Policy': "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'",
      'Referrer-Policy': 'no-referrer',
      Vary: 'Accept-Language'
    })
    .send(renderPage({ language, code }))
}
