    match /orders/{id} {
      allow get: if signedIn() && resource == null;
      allow read: if isUser(resource.data.buyerId) || isAdmin();
    }

    // A ticket holds its code, so not even its buyer, the promoter or an admin may read it.
    match /tickets/{id} {
      allow read: if isUser(resource.data.holderId);
    }
