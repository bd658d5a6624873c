// Reads the inbox of the SMTP test server. It runs in Node and in the preview.

export async function listMessages (backend, email) {
  const response = await fetch(`${backend.mailUrl}/messages?to=${encodeURIComponent(email)}`)
  return response.json()
}

// requestCode resolves only after the server has accepted the mail, so no polling is needed.
export async function readSignInCode (backend, email) {
  const [latestMessage] = await listMessages(backend, email)
  if (!latestMessage) throw new Error(`The inbox has no message for ${email}`)
  return latestMessage.code
}
