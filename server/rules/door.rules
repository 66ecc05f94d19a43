    function worksDoor(eventId) {
      return signedIn()
        && exists(/databases/$(database)/documents/doorShifts/$(eventId + ':' + request.auth.uid));
    }

    match /attendance/{eventId} {
      allow get: if worksDoor(eventId) || promotes(eventId) || isAdmin();
    }

    match /doorShifts/{id} {
      allow read: if isUser(resource.data.promoterId) || isUser(resource.data.userId) || isAdmin();
    }

    match /doorInvites/{token} {
      allow read: if isUser(resource.data.promoterId);
    }
