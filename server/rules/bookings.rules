    // A list query is allowed only by the field it filters on, so each way to a party is named.
    match /bookings/{id} {
      allow read: if (signedIn() && request.auth.uid in resource.data.partyIds)
        || isUser(resource.data.customerId)
        || isUser(resource.data.entertainerId)
        || isAdmin();
    }
