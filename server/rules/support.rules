    match /reports/{id} {
      allow read: if isAdmin();
    }
