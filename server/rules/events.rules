    function canSeeEvent(event) {
      return (signedIn() && event.status in ['published', 'cancelled', 'ended'])
        || isUser(event.promoterId) || isAdmin();
    }

    match /events/{id} {
      // A link to an event that is gone should say so, rather than be refused.
      allow get: if signedIn() && resource == null;
      allow read: if canSeeEvent(resource.data);
    }

    match /ticketTiers/{id} {
      allow read: if signedIn() && canSeeEvent(stored('events', resource.data.eventId));
    }

    match /lineupInvitations/{id} {
      allow read: if isUser(resource.data.entertainerId) || isUser(resource.data.promoterId);
    }
