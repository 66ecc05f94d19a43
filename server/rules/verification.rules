    match /verificationSubmissions/{id} {
      // Admins first: they may also learn that a withdrawn case is gone.
      allow read: if isAdmin() || isUser(resource.data.userId);
    }
