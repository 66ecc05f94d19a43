    // Asks the event, because the figures are listened to before the first sale creates them.
    function promotes(eventId) {
      return signedIn() && isUser(stored('events', eventId).promoterId);
    }

    match /eventSales/{eventId} {
      allow get: if promotes(eventId) || isAdmin();
      allow list: if isUser(resource.data.promoterId) || isAdmin();

      match /salesDays/{day} {
        allow get: if promotes(eventId) || isAdmin();
      }
    }

    match /salesRows/{orderId} {
      allow read: if isUser(resource.data.promoterId) || isAdmin();
    }
