rules_version = '2';

// Whatever is not allowed here is denied. Functions bypass these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    function signedIn() {
      return request.auth != null;
    }

    function isUser(id) {
      return signedIn() && request.auth.uid == id;
    }

    function stored(collection, id) {
      return get(/databases/$(database)/documents/$(collection)/$(id)).data;
    }

    function hasRole(role) {
      return signedIn() && role in stored('users', request.auth.uid).roles;
    }

    function isAdmin() {
      return hasRole('admin');
    }

    function canSeeAct(id) {
      return isUser(id) || (signedIn() && stored('entertainerProfiles', id).listed) || isAdmin();
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function hasExactly(data, fields) {
      return data.keys().hasAll(fields) && data.keys().hasOnly(fields);
    }

    function isText(value, min, max) {
      return value is string && value.trim().size() >= min && value.size() <= max;
    }

    function isInt(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    // Rules have no loops. Splitting again refuses items that aren't strings or that hold a comma.
    function isIdList(value, max) {
      return value is list && value.size() <= max
        && value.join(',').matches('([A-Za-z0-9_-]{1,128}(,[A-Za-z0-9_-]{1,128})*)?')
        && (value.size() == 0 || value.join(',').split(',') == value);
    }

    match /users/{id} {
      function hasValidDetails(user) {
        return isText(user.displayName, 1, 60)
          && (user.phone == null || (user.phone is string && user.phone.matches('[+][0-9]{6,15}')))
          && user.language in ['en', 'de']
          && user.mutedTopics is list
          && user.mutedTopics.size() <= 6
          && user.mutedTopics.hasOnly(['bookings', 'messages', 'tickets', 'events', 'money', 'account'])
          && isIdList(user.savedActIds, 200);
      }

      allow get: if isUser(id);
      allow update: if isUser(id)
        && changesOnly(['displayName', 'phone', 'language', 'mutedTopics', 'savedActIds'])
        && hasValidDetails(request.resource.data);
    }

    // Every edit also stamps the profile, whose trigger then rebuilds what is derived from it.
    function editsOwnAct(actId) {
      return isUser(actId) && hasRole('entertainer')
        && getAfter(/databases/$(database)/documents/entertainerProfiles/$(actId)).data.editedAt == request.time;
    }

    // An id is the owner's plus a suffix, which bounds how many records one act can have.
    function writesOwnActRecord(id, suffix) {
      return editsOwnAct(request.resource.data.entertainerId)
        && id.matches(request.auth.uid + '_' + suffix)
        && (resource == null || isUser(resource.data.entertainerId));
    }

    match /entertainerProfiles/{id} {
      function isValid(act) {
        return isText(act.stageName, 1, 60) && isText(act.bio, 0, 1000)
          && act.categories is list && isInt(act.categories.size(), 1, 3)
          && act.categories.toSet().size() == act.categories.size()
          && act.categories.hasOnly(['dj', 'mc', 'band', 'singer', 'dancer', 'comedian', 'other'])
          && isInt(act.travelRadiusKm, 1, 500) && isInt(act.gapMinutes, 0, 240);
      }

      allow get: if canSeeAct(id);
      allow list: if (signedIn() && resource.data.listed == true) || isAdmin();
      allow update: if editsOwnAct(id) && isValid(request.resource.data)
        && changesOnly(['stageName', 'categories', 'bio', 'travelRadiusKm', 'gapMinutes', 'editedAt']);
    }

    match /media/{id} {
      allow read: if canSeeAct(resource.data.ownerId);
      allow update: if editsOwnAct(resource.data.ownerId) && changesOnly(['order'])
        && isInt(request.resource.data.order, 0, 29);
    }

    match /services/{id} {
      function isValid(offer) {
        let unit = stored('entertainerProfiles', offer.entertainerId).centsPerUnit;
        return hasExactly(offer, ['entertainerId', 'title', 'description', 'rateType', 'rateCents', 'minHours', 'active'])
          && isText(offer.title, 1, 60) && isText(offer.description, 0, 300)
          && offer.rateType in ['hourly', 'flat'] && isInt(offer.rateCents, unit, unit * 1000000)
          && (offer.minHours == null || (offer.minHours is number && offer.minHours > 0 && offer.minHours <= 24))
          && offer.active is bool;
      }

      allow read: if canSeeAct(resource.data.entertainerId);
      allow create, update: if writesOwnActRecord(id, '1?[0-9]') && isValid(request.resource.data);
      allow delete: if editsOwnAct(resource.data.entertainerId);
    }

    match /availabilityRules/{id} {
      function isValid(rule) {
        return hasExactly(rule, ['entertainerId', 'weekday', 'startMin', 'endMin'])
          && isInt(rule.weekday, 0, 6) && isInt(rule.startMin, 0, 1439)
          && isInt(rule.endMin, rule.startMin + 1, rule.startMin + 1440);
      }

      allow read: if canSeeAct(resource.data.entertainerId);
      allow create, update: if writesOwnActRecord(id, '[12]?[0-9]') && isValid(request.resource.data);
      allow delete: if editsOwnAct(resource.data.entertainerId);
    }

    match /blockedDates/{id} {
      function isValid(block) {
        return hasExactly(block, ['entertainerId', 'date', 'reason'])
          && block.date.matches('20[0-9]{2}-[0-9]{2}-[0-9]{2}')
          && isNear(timestamp.date(int(block.date[0:4]), int(block.date[5:7]), int(block.date[8:10])))
          && (block.reason == null || isText(block.reason, 1, 100));
      }

      // Today to 730 days ahead, in any zone.
      function isNear(day) {
        return day > request.time - duration.value(2, 'd') && day < request.time + duration.value(731, 'd');
      }

      allow read: if isUser(resource.data.entertainerId);
      allow create, update: if isValid(request.resource.data) && writesOwnActRecord(id, request.resource.data.date);
      allow delete: if editsOwnAct(resource.data.entertainerId);
    }

    match /schedules/{id} {
      allow get: if canSeeAct(id);
    }

    match /auditLog/{id} {
      allow read: if isAdmin();
    }

    // A list query is allowed only by the field it filters on, so each way to a party is named.
    match /bookings/{id} {
      allow read: if (signedIn() && request.auth.uid in resource.data.partyIds)
        || isUser(resource.data.customerId)
        || isUser(resource.data.entertainerId)
        || isAdmin();
    }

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

    function worksDoor(eventId) {
      return signedIn()
        && exists(/databases/$(database)/documents/doorShifts/$(eventId + ':' + request.auth.uid));
    }

    match /attendance/{eventId} {
      allow get: if worksDoor(eventId) || promotes(eventId) || isAdmin();
    }

    match /doorShifts/{id} {
      allow read: if isUser(resource.data.promoterId) || isUser(resource.data.userId) || isAdmin();
    }

    match /doorInvites/{token} {
      allow read: if isUser(resource.data.promoterId);
    }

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

    match /notifications/{id} {
      allow read: if isUser(resource.data.userId);
      allow update: if isUser(resource.data.userId)
        && changesOnly(['readAt'])
        && request.resource.data.readAt == request.time;
    }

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

    match /reviews/{id} {
      allow read: if isUser(resource.data.authorId) || canSeeAct(resource.data.entertainerId);
    }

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

    match /reports/{id} {
      allow read: if isAdmin();
    }

    match /orders/{id} {
      allow get: if signedIn() && resource == null;
      allow read: if isUser(resource.data.buyerId) || isAdmin();
    }

    // A ticket holds its code, so not even its buyer, the promoter or an admin may read it.
    match /tickets/{id} {
      allow read: if isUser(resource.data.holderId);
    }

    match /verificationSubmissions/{id} {
      // Admins first: they may also learn that a withdrawn case is gone.
      allow read: if isAdmin() || isUser(resource.data.userId);
    }
  }
}
