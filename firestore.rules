rules_version = '2';

// Anything that no rule allows is denied.
service cloud.firestore {
  match /databases/{database}/documents {
    // Only the sign-in function can issue the `role` claim.
    function isOwner(uid) {
      return request.auth != null && request.auth.uid == uid && request.auth.token.get('role', '') == 'student';
    }

    function isSyncedCollection(name) {
      return name in ['cards', 'exams', 'favourites', 'notes', 'savedItems', 'tasks', 'trialCourses'];
    }

    function hasServerOnlyField() {
      return request.resource.data.keys().hasAny(['role', 'roles', 'paid', 'plan', 'entitlements']);
    }

    match /users/{uid} {
      // Roles and paid features belong in this document, which only the server writes.
      allow get: if isOwner(uid);

      match /{collection}/{documentId} {
        allow read, delete: if isOwner(uid) && isSyncedCollection(collection);
        allow create, update: if isOwner(uid) && isSyncedCollection(collection) && !hasServerOnlyField();
      }
    }
  }
}
