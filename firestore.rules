rules_version = '2';

// Anything that no rule allows is denied. An ID token outlives a ban or a toggle by up to an hour, so
// every decision reads the caller's live account. Production allows a request to read 10 distinct
// documents, and no rule here reads more than 5. docs/data-and-rules.md lists each collection.
service cloud.firestore {
  match /databases/{database}/documents {
    function getPath(collection, id) {
      return /databases/$(database)/documents/$(collection)/$(id);
    }

    function getAccount() {
      return get(getPath('accounts', request.auth.uid)).data;
    }

    function isCaller(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function hasRole(roles) {
      return request.auth != null
        && getAccount().sessionVersion == request.auth.token.sessionVersion
        && getAccount().role in roles
        && getAccount().status in ['active', 'muted'];
    }

    function isMember() {
      return hasRole(['child', 'creator']);
    }

    function isModerator() {
      return hasRole(['moderator']);
    }

    // The server keeps `quietWindow` at the current or next occurrence of the child's quiet hours.
    function isQuietTime() {
      let window = getAccount().get('quietWindow', null);
      return window != null && window.startsAt <= request.time && request.time < window.endsAt;
    }

    function canPost() {
      return isMember() && getAccount().status == 'active' && getAccount().toggles.posting && !isQuietTime();
    }

    function isInGroup(groupId) {
      return exists(getPath('groupMembers', groupId + '_' + request.auth.uid));
    }

    // `content` has a `state` and a `groupId`, which is null for Community.
    function isPublishedToCaller(content) {
      return content.state == 'published' && (content.groupId == null || isInGroup(content.groupId));
    }

    // A block hides both users from each other. A query cannot exclude a list of authors, so `list`
    // rules leave this to the app.
    function isHidden(userId) {
      return userId in getAccount().hiddenUserIds;
    }

    function canInteractWithPost(post) {
      return isPublishedToCaller(post) && !isHidden(post.authorId);
    }

    function hasExactKeys(data, keys) {
      return data.keys().hasAll(keys) && data.keys().hasOnly(keys);
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isUuid(id) {
      return id.matches('[0-9a-f-]{36}');
    }

    function isAwaitingScreening(content) {
      return content.authorId == request.auth.uid && content.state == 'pending' && content.isScreened == false;
    }

    // A create must move the caller's throttle for that collection to the new document, in the same
    // batch. The throttle's own rule sets the pace, and naming the document allows one create a batch.
    function isThrottled(collection, id) {
      let throttle = getAfter(/databases/$(database)/documents/accounts/$(request.auth.uid)/throttles/$(collection)).data;
      return throttle.documentId == id && throttle.writtenAt == request.time;
    }

    match /accounts/{userId} {
      // Readable in every status, and once deleted, so that the app learns why a session ended.
      allow get: if isCaller(userId)
        && (resource == null || resource.data.sessionVersion == request.auth.token.sessionVersion);

      match /throttles/{collection} {
        // The same values as WRITE_INTERVALS_MS in domain/writeIntervals.ts.
        function getIntervalMs() {
          return { 'posts': 2000, 'comments': 1000, 'messages': 1000, 'reports': 1000, 'likes': 250, 'follows': 250 }[collection];
        }

        allow create, update: if isCaller(userId) && isMember()
          && hasExactKeys(request.resource.data, ['documentId', 'writtenAt'])
          && isText(request.resource.data.documentId, 200)
          && request.resource.data.writtenAt == request.time
          && getIntervalMs() > 0
          && (resource == null || request.time >= resource.data.writtenAt + duration.value(getIntervalMs(), 'ms'));
      }
    }

    match /users/{userId} {
      allow get: if (isMember() && !isHidden(userId)) || isModerator();
      // Children cannot be searched or listed.
      allow list: if isMember() && resource.data.isCreator == true;
    }

    match /posts/{postId} {
      function hasValidTags(tags) {
        return tags is list && tags.size() <= 5
          && (tags.size() == 0 || (tags.join(' ').matches('[a-z0-9]{1,20}( [a-z0-9]{1,20})*') && tags.join(' ').split(' ') == tags));
      }

      function isTextPost(post) {
        return post.kind == 'text' && post.caption.trim().size() > 0
          && hasExactKeys(post.textStyle, ['gradient', 'pictureId'])
          && post.textStyle.gradient in ['peach', 'blue', 'violet', 'green']
          && post.textStyle.pictureId.matches('[a-zA-Z]{1,30}')
          && !exists(getPath('media', postId));
      }

      function isImagePost(post) {
        let upload = get(getPath('media', postId)).data;
        return post.textStyle == null && upload.ownerId == request.auth.uid && upload.kind == post.kind
          && (post.kind == 'art' || (post.kind == 'selfie' && getAccount().toggles.filters && getAccount().hasSelfieConsent));
      }

      function isValidPost(post) {
        return hasExactKeys(post, ['authorId', 'kind', 'caption', 'tags', 'groupId', 'textStyle', 'state', 'isScreened', 'createdAt'])
          && isAwaitingScreening(post)
          && post.createdAt == request.time
          && isText(post.caption, 280)
          && hasValidTags(post.tags)
          && (post.groupId == null || isInGroup(post.groupId))
          && (isTextPost(post) || isImagePost(post));
      }

      allow get: if isMember() && (isCaller(resource.data.authorId) || canInteractWithPost(resource.data));
      allow list: if isMember() && (isCaller(resource.data.authorId) || isPublishedToCaller(resource.data));
      allow read: if isModerator();
      allow create: if canPost() && isUuid(postId) && isValidPost(request.resource.data) && isThrottled('posts', postId);
    }

    // A comment has its post's audience, and is hidden with it.
    function canReadComment(comment) {
      return (comment.state == 'published' || isCaller(comment.authorId))
        && canInteractWithPost(get(getPath('posts', comment.postId)).data);
    }

    match /comments/{commentId} {
      function isValidComment(comment) {
        let post = get(getPath('posts', comment.postId)).data;
        return hasExactKeys(comment, ['authorId', 'postId', 'groupId', 'text', 'state', 'isScreened', 'createdAt'])
          && isAwaitingScreening(comment)
          && comment.createdAt == request.time
          && isText(comment.text, 150) && comment.text.trim().size() > 0
          && comment.postId.matches('(quiz-)?[0-9a-f-]{36}')
          && comment.groupId == post.groupId
          && canInteractWithPost(post)
          && (getAccount().role == 'child' || post.author.isCreator);
      }

      allow get: if isMember() && canReadComment(resource.data) && !isHidden(resource.data.authorId);
      allow list: if isMember() && canReadComment(resource.data);
      allow create: if canPost() && isUuid(commentId) && isValidComment(request.resource.data) && isThrottled('comments', commentId);
    }

    match /reports/{reportId} {
      // A hidden user's content stays reportable, since a child may block first and report second.
      function canSeeTarget(type, id) {
        return (type == 'post' && isPublishedToCaller(get(getPath('posts', id)).data))
          || (type == 'comment' && canReadComment(get(getPath('comments', id)).data))
          || (type == 'message' && getAccount().toggles.chat && isPublishedToCaller(get(getPath('messages', id)).data))
          || (type == 'group' && get(getPath('groups', id)).data.state == 'active')
          || (type == 'user' && exists(getPath('users', id)));
      }

      function isUrgent(report) {
        return report.reason in ['unsafeContact', 'mayBeHurt'];
      }

      function isValidReport(report) {
        return hasExactKeys(report, ['reporterId', 'targetType', 'targetId', 'reason', 'state', 'isScreened', 'createdAt'])
          && isCaller(report.reporterId)
          && reportId == report.targetType + '_' + report.targetId + '_' + report.reporterId
          && report.reason in ['unkind', 'personalInformation', 'scaryOrRude', 'unsafeContact', 'mayBeHurt', 'spam', 'other']
          && report.state == 'open' && report.isScreened == false
          && report.createdAt == request.time
          && canSeeTarget(report.targetType, report.targetId);
      }

      allow get: if isMember() && isCaller(resource.data.reporterId);
      // A muted child, or one whose posting is off, can still report.
      allow create: if isMember() && isValidReport(request.resource.data) && isThrottled('reports', reportId);
      // The same target can be reported again after a decision, or to raise an open report to urgent.
      allow update: if isMember() && isValidReport(request.resource.data) && isThrottled('reports', reportId)
        && (resource.data.state != 'open' || (isUrgent(request.resource.data) && !isUrgent(resource.data)));
    }

    match /likes/{likeId} {
      function isValidLike(like) {
        return hasExactKeys(like, ['postId', 'userId', 'createdAt'])
          && isCaller(like.userId)
          && likeId == like.postId + '_' + like.userId
          && like.createdAt == request.time
          && canInteractWithPost(get(getPath('posts', like.postId)).data);
      }

      allow read: if isMember() && isCaller(resource.data.userId);
      allow create: if isMember() && isValidLike(request.resource.data) && isThrottled('likes', likeId);
      // By id, so that deleting a like that is already gone succeeds.
      allow delete: if isMember() && likeId.split('_')[1] == request.auth.uid;
    }

    match /notifications/{notificationId} {
      allow read: if isMember() && isCaller(resource.data.userId);
      allow update: if isMember() && isCaller(resource.data.userId)
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['read'])
        && request.resource.data.read == true;
    }

    match /friendships/{friendshipId} {
      allow read: if isMember() && (isCaller(resource.data.fromUserId) || isCaller(resource.data.toUserId));
    }

    match /groups/{groupId} {
      allow read: if (hasRole(['child']) && (resource.data.state == 'active' || isCaller(resource.data.ownerId)))
        || isModerator();
    }

    match /groupMembers/{membershipId} {
      // By id, so that a non-member learns that their membership does not exist.
      allow get: if isMember() && membershipId.split('_')[1] == request.auth.uid;
      allow read: if isMember() && (isCaller(resource.data.userId) || isInGroup(resource.data.groupId));
    }

    match /messages/{messageId} {
      function canChatIn(groupId) {
        return hasRole(['child']) && getAccount().toggles.chat && isInGroup(groupId);
      }

      // Exactly one of a text, a sticker and a GIF. Screening checks an id against the catalogue.
      function hasValidContent(message) {
        return (message.stickerId == null && message.gifId == null && isText(message.text, 300) && message.text.trim().size() > 0)
          || (message.text == '' && message.gifId == null && message.stickerId.matches('[a-zA-Z]{1,30}'))
          || (message.text == '' && message.stickerId == null && message.gifId.matches('[a-zA-Z]{1,30}'));
      }

      function isValidMessage(message) {
        return hasExactKeys(message, ['groupId', 'authorId', 'text', 'stickerId', 'gifId', 'state', 'isScreened', 'sentAt'])
          && isAwaitingScreening(message)
          && message.sentAt == request.time
          && hasValidContent(message)
          && get(getPath('groups', message.groupId)).data.state == 'active';
      }

      function canReadMessage(message) {
        return canChatIn(message.groupId) && (message.state == 'published' || isCaller(message.authorId));
      }

      allow get: if canReadMessage(resource.data) && !isHidden(resource.data.authorId);
      allow list: if canReadMessage(resource.data);
      allow create: if canChatIn(request.resource.data.groupId) && getAccount().status == 'active' && !isQuietTime()
        && isUuid(messageId) && isValidMessage(request.resource.data) && isThrottled('messages', messageId);
    }

    match /blocks/{blockId} {
      allow read: if isMember() && isCaller(resource.data.userId);
    }

    match /follows/{followId} {
      function isValidFollow(follow) {
        return hasExactKeys(follow, ['userId', 'creatorId', 'createdAt'])
          && isCaller(follow.userId)
          && followId == follow.userId + '_' + follow.creatorId
          && follow.createdAt == request.time
          && follow.creatorId != follow.userId
          && !isHidden(follow.creatorId)
          && get(getPath('users', follow.creatorId)).data.isCreator;
      }

      // Only the follower reads it, so no one can count or list a creator's followers.
      allow read: if isMember() && isCaller(resource.data.userId);
      allow create: if isMember() && isValidFollow(request.resource.data) && isThrottled('follows', followId);
      allow delete: if isMember() && followId.split('_')[0] == request.auth.uid;
    }

    match /games/{gameId} {
      allow read: if (isMember() && resource.data.state == 'published') || isModerator();
    }

    match /challenges/{challengeId} {
      // A missing challenge is readable, so that an open screen learns of its withdrawal.
      allow get: if isMember() && resource == null;
      allow read: if isModerator()
        || (isMember() && (resource.data.state in ['open', 'judging', 'closed'] || isCaller(resource.data.authorId)));
    }

    match /quizzes/{quizId} {
      allow read: if (isMember() && (resource.data.state == 'published' || isCaller(resource.data.authorId)))
        || isModerator();
    }

    match /quizAttempts/{attemptId} {
      allow read: if isMember() && isCaller(resource.data.userId);
    }

    match /videos/{videoId} {
      allow read: if (isMember() && resource.data.approved == true) || isModerator();
    }

    match /moderationCases/{caseId} {
      allow read: if isModerator();
    }

    match /auditLog/{entryId} {
      allow read: if isModerator();
    }
  }
}
