    match /auditLog/{id} {
      allow read: if isAdmin();
    }
