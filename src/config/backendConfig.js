// The release's Firebase project: copy the web app's options from the Firebase console, as
// { apiKey, projectId, appId }. They are identifiers, not secrets. With null, the app works
// on the device only and says that sharing is unavailable.

export const backendConfig = {
  firebaseOptions: null
}
