    function mayRead(conversation) {
      return signedIn()
        && (request.auth.uid in conversation.participantIds || (conversation.kind == 'support' && isAdmin()));
    }

    // A person's support conversation is listened to before its first message creates it.
    function isOwnSupport(id) {
      return signedIn() && id == 'support_' + request.auth.uid;
    }

    match /conversations/{id} {
      allow get: if isOwnSupport(id) || mayRead(resource.data);
      allow list: if signedIn() && request.auth.uid in resource.data.listedFor;
      allow list: if signedIn() && request.auth.uid in resource.data.unreadBy;
      allow list: if resource.data.kind == 'support' && isAdmin();

      match /messages/{messageId} {
        allow read: if isOwnSupport(id) || mayRead(stored('conversations', id));
      }
    }
