    match /users/{id} {
      allow get: if isUser(id);
    }
