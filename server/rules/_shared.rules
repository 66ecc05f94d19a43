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
