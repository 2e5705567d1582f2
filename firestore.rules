rules_version = '2';

// A client writes only documents that it owns, and only the listed fields. A path that has no rule here
// (codes, password hashes, edit grants, provider links, rate limits, reports) is closed to every client.
service cloud.firestore {
  match /databases/{database}/documents {

    // Callers

    function isSignedIn() {
      return request.auth != null;
    }

    function isUser(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    // Deletion removes this document, so a rule that reads it also refuses a deleted user's unexpired token.
    function getAccount() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)/private/account).data;
    }

    function isActiveUser(userId) {
      return isUser(userId) && getAccount().suspendedAt == null;
    }

    function isWithinRateLimit() {
      let blockedUntil = getAccount().writeBlockedUntil;
      return blockedUntil == null || blockedUntil < request.time;
    }

    function hasRole(role) {
      return isSignedIn() && role in getAccount().roles;
    }

    function canReadContent(content) {
      return isSignedIn() && (content.hidden == false || isUser(content.authorId) || hasRole('moderator'));
    }

    // Fields

    function hasExactFields(fieldNames) {
      return request.resource.data.keys().toSet() == fieldNames.toSet();
    }

    function changesOnly(fieldNames) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fieldNames);
    }

    // size() counts UTF-16 units, while "." in a pattern matches one code point, as the domain counts.
    function isText(value, lengthPattern) {
      return value is string && value == value.trim() && value.matches('(?s)' + lengthPattern);
    }

    // A repeat count is at most 1,000, so 2,000 code points take two repeats.
    function isLongText(value) {
      return isText(value, '.{0,1000}.{0,1000}');
    }

    function isCity(value) {
      return value is string && value.matches(
        'TW-(TPE|NWT|TAO|TXG|TNN|KHH|KEE|HSZ|CYI|HSQ|MIA|CHA|NAN|YUN|CYQ|PIF|ILA|HUA|TTT|PEN|KIN|LIE)');
    }

    // A write can read ten documents, which the account and a post's nine image records use up.
    function isOwnStoredImage(url) {
      let imageId = url.replace('^.*/|[.]jpg$', '');
      let image = get(/databases/$(database)/documents/images/$(imageId)).data;
      return isUser(image.ownerId) && image.url == url && image.status == 'stored';
    }

    // Players

    match /users/{userId} {
      allow read: if isSignedIn();
      allow update: if isActiveUser(userId)
        && changesOnly(['nickname', 'homeCity'])
        && isText(request.resource.data.nickname, '.{2,16}')
        && isCity(request.resource.data.homeCity);

      match /private/account {
        allow get: if isUser(userId);
      }

      match /notifications/{notificationId} {
        allow read: if isUser(userId);
        allow update: if isUser(userId) && getAccount() != null
          && changesOnly(['read']) && request.resource.data.read == true;
      }

      match /blockedUsers/{blockedUserId} {
        allow read: if isUser(userId);
        allow create: if isActiveUser(userId)
          && blockedUserId != userId
          && hasExactFields(['createdAt'])
          && request.resource.data.createdAt == request.time;
        allow delete: if isActiveUser(userId);
      }
    }

    match /titles/{level} {
      allow read: if isSignedIn();
    }

    match /diamondLedger/{entryId} {
      allow read: if isUser(resource.data.userId);
    }

    // Challenges

    // The 15-minute lead time has 60 s of slack for the request's delay.
    function hasValidSchedule(challenge) {
      return (challenge.mode == 'instant' && challenge.scheduledAt == null)
        || (challenge.mode == 'scheduled'
          && challenge.scheduledAt >= request.time + duration.value(14, 'm')
          && challenge.scheduledAt <= request.time + duration.value(366, 'd'));
    }

    function isNewChallenge(challenge) {
      return hasExactFields(['authorId', 'mode', 'city', 'venue', 'note', 'scheduledAt', 'status',
          'acceptedById', 'matchId', 'commentCount', 'hidden', 'createdAt'])
        && hasValidSchedule(challenge)
        && isCity(challenge.city)
        && isText(challenge.venue, '.{1,60}')
        && isText(challenge.note, '.{0,200}')
        && challenge.status == 'open'
        && challenge.acceptedById == null
        && challenge.matchId == null
        && challenge.commentCount == 0
        && challenge.hidden == false
        && challenge.createdAt == request.time;
    }

    // "resource == null" lets a transaction learn that a document does not exist yet, or no longer exists.
    match /challenges/{challengeId} {
      allow get: if isSignedIn() && resource == null;
      allow read: if canReadContent(resource.data);
      allow create: if isActiveUser(request.resource.data.authorId)
        && isWithinRateLimit()
        && isNewChallenge(request.resource.data);
      allow update: if isActiveUser(resource.data.authorId)
        && changesOnly(['status'])
        && resource.data.status in ['open', 'accepted', 'closed']
        && request.resource.data.status == 'closed';
      allow delete: if isActiveUser(resource.data.authorId);
    }

    // Posts

    function isAllowedImageAt(imageUrls, index) {
      return imageUrls.size() <= index
        || imageUrls[index] in resource.data.imageUrls
        || isOwnStoredImage(imageUrls[index]);
    }

    function hasAllowedImages(imageUrls) {
      return imageUrls is list && imageUrls.size() <= 9
        && isAllowedImageAt(imageUrls, 0) && isAllowedImageAt(imageUrls, 1) && isAllowedImageAt(imageUrls, 2)
        && isAllowedImageAt(imageUrls, 3) && isAllowedImageAt(imageUrls, 4) && isAllowedImageAt(imageUrls, 5)
        && isAllowedImageAt(imageUrls, 6) && isAllowedImageAt(imageUrls, 7) && isAllowedImageAt(imageUrls, 8);
    }

    function isAllowedCategory(category) {
      return category in ['experience', 'trade', 'mods', 'showcase']
        || (category == 'official' && hasRole('official'));
    }

    function isValidPostEdit(post) {
      return changesOnly(['category', 'city', 'title', 'body', 'imageUrls', 'sold', 'editedAt'])
        && isAllowedCategory(post.category)
        && isCity(post.city)
        && isText(post.title, '.{1,50}')
        && isLongText(post.body)
        && hasAllowedImages(post.imageUrls)
        && (post.sold == false || (post.sold == true && post.category == 'trade'))
        && (post.editedAt == resource.data.editedAt || post.editedAt == request.time);
    }

    // Publishing is paid, so only the server creates a post.
    match /posts/{postId} {
      allow get: if isSignedIn() && resource == null;
      allow read: if canReadContent(resource.data);
      allow update: if isActiveUser(resource.data.authorId) && isValidPostEdit(request.resource.data);
      allow delete: if isActiveUser(resource.data.authorId);
    }

    // Comments

    match /{parentCollection}/{parentId}/comments/{commentId} {
      function getParent() {
        return get(/databases/$(database)/documents/$(parentCollection)/$(parentId)).data;
      }

      function isBlockedBy(userId) {
        return exists(/databases/$(database)/documents/users/$(userId)/blockedUsers/$(request.auth.uid));
      }

      function isNewComment(comment) {
        return hasExactFields(['authorId', 'parentType', 'parentId', 'text', 'hidden', 'createdAt'])
          && comment.parentType == {'challenges': 'challenge', 'posts': 'post'}[parentCollection]
          && comment.parentId == parentId
          && isText(comment.text, '.{1,300}')
          && comment.hidden == false
          && comment.createdAt == request.time;
      }

      allow get: if isSignedIn() && (resource == null || isUser(resource.data.authorId));
      allow read: if canReadContent(resource.data) && canReadContent(getParent());
      allow create: if isActiveUser(request.resource.data.authorId)
        && isWithinRateLimit()
        && isNewComment(request.resource.data)
        && getParent().hidden == false
        && !isBlockedBy(getParent().authorId);
      allow delete: if isActiveUser(resource.data.authorId);
    }

    // Matches

    match /matches/{matchId} {
      function getMatch() {
        return get(/databases/$(database)/documents/matches/$(matchId)).data;
      }

      allow read: if isSignedIn()
        && (request.auth.uid in resource.data.playerIds || isUser(resource.data.invitedUserId));

      match /finishEvents/{eventId} {
        allow read: if isSignedIn() && request.auth.uid in getMatch().playerIds;
      }

      match /presence/{hostId} {
        allow read: if isSignedIn() && request.auth.uid in getMatch().playerIds;
        // A host who is suspended during a match can still finish it.
        allow create, update: if isUser(hostId) && getAccount() != null
          && getMatch().hostId == hostId
          && getMatch().status == 'live'
          && hasExactFields(['heartbeatAt'])
          && request.resource.data.heartbeatAt == request.time;
      }
    }

    // Tournaments

    function isTournamentMember(tournamentId) {
      return isSignedIn()
        && request.auth.uid in get(/databases/$(database)/documents/tournaments/$(tournamentId)).data.memberIds;
    }

    function isValidTournamentEdit(tournament) {
      return changesOnly(['name', 'description', 'prizes', 'posterUrl'])
        && isText(tournament.name, '.{1,50}')
        && isLongText(tournament.description)
        && isText(tournament.prizes, '.{0,500}')
        && (tournament.posterUrl in [null, resource.data.posterUrl] || isOwnStoredImage(tournament.posterUrl));
    }

    match /tournaments/{tournamentId} {
      allow read: if isSignedIn() && request.auth.uid in resource.data.memberIds;
      allow update: if isActiveUser(resource.data.organiserId) && isValidTournamentEdit(request.resource.data);

      match /entries/{userId} {
        allow read: if isTournamentMember(tournamentId);
      }
    }

    // Brackets. The share slug is the secret that gives read access.

    match /brackets/{shareSlug} {
      function getBracket() {
        return get(/databases/$(database)/documents/brackets/$(shareSlug)).data;
      }

      function hasEditGrant() {
        let grant = get(/databases/$(database)/documents/bracketEditGrants/$(shareSlug + '_' + request.auth.uid));
        return grant.data.expiresAt > request.time && grant.data.passwordVersion == getBracket().passwordVersion;
      }

      function isNextSequence(sequence) {
        return sequence is int && (sequence == 1
          || exists(/databases/$(database)/documents/brackets/$(shareSlug)/results/$(string(sequence - 1))));
      }

      function isSeed(seed) {
        return seed is int && seed >= 1 && seed <= getBracket().playerNames.size();
      }

      function isScore(score) {
        return score is int && score >= 0 && score <= 999;
      }

      // A walkover has a winner and no score, and a cleared match has neither.
      function hasValidOutcome(result) {
        return (result.aScore == null && result.bScore == null && result.winner in ['a', 'b', null])
          || (isScore(result.aScore) && isScore(result.bScore) && result.aScore != result.bScore
            && result.winner == (result.aScore > result.bScore ? 'a' : 'b'));
      }

      function isNewResult(result) {
        return hasExactFields(['sequence', 'slot', 'aSeed', 'bSeed', 'aScore', 'bScore', 'winner',
            'seedingVersion', 'authorId', 'createdAt'])
          && isNextSequence(result.sequence)
          && result.slot.matches('[WL][0-9]{1,2}-[0-9]{1,3}|GF[12]')
          && isSeed(result.aSeed) && isSeed(result.bSeed)
          && hasValidOutcome(result)
          && result.seedingVersion == getBracket().seedingVersion
          && result.createdAt == request.time;
      }

      allow get: if true;
      allow list: if isUser(resource.data.ownerId) || isTournamentMember(resource.data.tournamentId);
      allow update: if isActiveUser(resource.data.ownerId)
        && changesOnly(['title'])
        && isText(request.resource.data.title, '.{1,50}');
      allow delete: if isActiveUser(resource.data.ownerId);

      match /results/{resultId} {
        allow read: if true;
        allow create: if isActiveUser(request.resource.data.authorId)
          && (isUser(getBracket().ownerId) || hasEditGrant())
          && resultId == string(request.resource.data.sequence)
          && isNewResult(request.resource.data);
      }
    }
  }
}
