rules_version = '2';

// A client may use only its own profile. Every other document is denied by default:
// projects, members, roles, ops, invites, sign-in codes and purchases belong to the functions.
service cloud.firestore {
  match /databases/{database}/documents {
    match /users/{uid} {
      function isOwner() {
        return request.auth != null && request.auth.uid == uid;
      }

      function isValidProfile(profile) {
        return profile.keys().hasOnly(['displayName'])
          && profile.displayName is string
          && profile.displayName.size() <= 40
          && profile.displayName.trim().size() >= 1;
      }

      // An ID token outlives its account, and must not bring the profile back.
      function isAccountDeleted() {
        let marker = /databases/$(database)/documents/deletedAccounts/$(uid);
        return exists(marker) && get(marker).data.deleteAt > request.time;
      }

      allow get: if isOwner();
      allow create, update: if isOwner() && isValidProfile(request.resource.data) && !isAccountDeleted();
    }
  }
}
