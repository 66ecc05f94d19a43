    match /users/{id} {
      function hasValidDetails(user) {
        return isText(user.displayName, 1, 60)
          && (user.phone == null || (user.phone is string && user.phone.matches('[+][0-9]{6,15}')))
          && user.language in ['en', 'de']
          && user.mutedTopics is list
          && user.mutedTopics.size() <= 6
          && user.mutedTopics.hasOnly(['bookings', 'messages', 'tickets', 'events', 'money', 'account'])
          && user.savedActIds is list
          && user.savedActIds.size() <= 200
          && user.savedActIds.join(',').matches('([A-Za-z0-9_-]{1,128}(,|$))*');
      }

      allow get: if isUser(id);
      allow update: if isUser(id)
        && changesOnly(['displayName', 'phone', 'language', 'mutedTopics', 'savedActIds'])
        && hasValidDetails(request.resource.data);
    }
