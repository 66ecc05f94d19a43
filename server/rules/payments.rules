    match /payments/{id} {
      allow read: if isUser(resource.data.payerId) || isAdmin();
    }

    match /refunds/{id} {
      allow read: if isUser(resource.data.payerId) || isAdmin();
    }

    match /payouts/{id} {
      allow read: if isUser(resource.data.payeeId) || isAdmin();
    }

    match /payoutAccounts/{id} {
      allow get: if isUser(id) || isAdmin();
    }
