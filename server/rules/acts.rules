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
