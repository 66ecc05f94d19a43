    match /reviews/{id} {
      allow read: if isUser(resource.data.authorId) || canSeeAct(resource.data.entertainerId);
    }
