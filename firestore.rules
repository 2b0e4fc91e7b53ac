rules_version = '2';

// A path without a rule is closed to clients.
service cloud.firestore {
  match /databases/{database}/documents {
    // The browser extension signs in with its own uid and an `ownerId` claim, and owns nothing.
    function isOwner(uid) {
      return request.auth != null && request.auth.uid == uid && !('ownerId' in request.auth.token);
    }

    // An ID token stays valid for up to an hour after its account has been deleted.
    function canWrite(uid) {
      return isOwner(uid)
        && !exists(/databases/$(database)/documents/users/$(uid)/deletionMarkers/account);
    }

    // A record carries its own id, and the server time that delta listeners query by.
    function canSave(uid, id) {
      return canWrite(uid)
        && request.resource.data.id == id
        && request.resource.data.updatedAt == request.time;
    }

    function hasOnlyFields(fields) {
      return request.resource.data.keys().hasOnly(fields.concat(['id', 'updatedAt']));
    }

    function changesOnlyFields(fields) {
      return request.resource.data.diff(resource.data).affectedKeys()
        .hasOnly(fields.concat(['updatedAt']));
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isOptionalText(value, maxLength) {
      return value == null || isText(value, maxLength);
    }

    function isOptionalInt(value) {
      return value == null || value is int;
    }

    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,127}');
    }

    function isOptionalId(value) {
      return value == null || isId(value);
    }

    // Rules cannot iterate, so this limits the items' total length.
    function isTextList(value, maxItemCount, maxMeanLength) {
      return value is list
        && value.size() <= maxItemCount
        && value.join('').size() <= maxItemCount * maxMeanLength;
    }

    function isMap(value, maxKeyCount) {
      return value is map && value.size() <= maxKeyCount;
    }

    // `plan`, `role` and `lastCadenceCheck` are not listed, so only the server writes them.
    match /users/{uid} {
      function getUserFields() {
        return ['name', 'locales', 'timezone', 'isTimezoneAutomatic', 'phoneRegion', 'theme',
          'isOnboarded', 'language', 'notificationSubscriptions', 'weeklyEmail', 'dailyReminderAt',
          'weeklyEmailAt', 'background'];
      }

      function isValidUser(user) {
        return isText(user.name, 200)
          && isTextList(user.locales, 50, 8)
          && isText(user.timezone, 64)
          && user.isTimezoneAutomatic is bool
          && isText(user.phoneRegion, 3)
          && user.theme in ['dark', 'light', 'system']
          && user.isOnboarded is bool
          && isText(user.language, 35)
          && isTextList(user.notificationSubscriptions, 100, 40)
          && user.weeklyEmail is bool
          && user.dailyReminderAt is int
          && user.weeklyEmailAt is int
          && isText(user.get('background', ''), 1000)
          && user.createdAt is int;
      }

      allow get: if isOwner(uid);
      allow list: if isOwner(resource.data.id);
      allow create: if canSave(uid, uid)
        && hasOnlyFields(getUserFields().concat(['email', 'createdAt']))
        && request.resource.data.email == request.auth.token.get('email', '')
        && isValidUser(request.resource.data);
      allow update: if canSave(uid, uid)
        && changesOnlyFields(getUserFields())
        && isValidUser(request.resource.data);
    }

    match /users/{uid}/receipts/{operationId} {
      allow get: if isOwner(uid);
      allow create: if canWrite(uid)
        && request.resource.data.keys().hasOnly(['expiresAt', 'updatedAt'])
        && request.resource.data.expiresAt is timestamp;
    }

    match /users/{uid}/tombstones/{key} {
      allow read: if isOwner(uid);
      allow create, update: if canSave(uid, key.split(':')[1])
        && hasOnlyFields(['collection'])
        && request.resource.data.collection == key.split(':')[0];
    }

    match /users/{uid}/activityItems/{id} {
      allow read: if isOwner(uid);
      allow create, update: if canSave(uid, id)
        && hasOnlyFields(['ownerId', 'type', 'refId', 'at'])
        && request.resource.data.ownerId == uid
        && request.resource.data.type in ['interaction', 'ping', 'task', 'event', 'import']
        && isId(request.resource.data.refId)
        && request.resource.data.at is int;
      allow delete: if canWrite(uid);
    }

    match /users/{uid}/interactions/{id} {
      function getInteractionFields() {
        return ['contactIds', 'dismissedContactIds', 'eventId', 'title', 'notes', 'occurredAt',
          'segmentCorrections', 'correctedSummaryPoints', 'speakerAssignments'];
      }

      function getInitialPipelineState() {
        return {
          'status': 'uploading', 'failedStep': null, 'error': null, 'audioKey': null,
          'waveformPeaks': [], 'transcriptVersion': 0, 'generatedTitle': null, 'summary': null,
          'summaryPoints': [], 'keyPhrases': [], 'suggestedContactIds': [], 'suggestionReasons': {}
        };
      }

      function isValidInteraction(interaction) {
        return isTextList(interaction.contactIds, 500, 128)
          && isTextList(interaction.dismissedContactIds, 500, 128)
          && isOptionalId(interaction.eventId)
          && isOptionalText(interaction.title, 200)
          && isText(interaction.notes, 20000)
          && interaction.occurredAt is int
          && isMap(interaction.segmentCorrections, 5000)
          && isMap(interaction.speakerAssignments, 5000)
          && (interaction.correctedSummaryPoints == null
            || (interaction.correctedSummaryPoints is list
              && interaction.correctedSummaryPoints.size() <= 50));
      }

      function isNewInteraction(interaction) {
        let initialState = getInitialPipelineState();
        return hasOnlyFields(getInteractionFields().concat(initialState.keys())
            .concat(['ownerId', 'kind', 'channel', 'language', 'durationSec']))
          && interaction.diff(initialState).unchangedKeys().hasAll(initialState.keys())
          && interaction.ownerId == uid
          && interaction.kind in ['recording', 'upload', 'voice_note', 'call', 'note']
          && interaction.channel in ['app', 'call']
          && isText(interaction.language, 8)
          && interaction.durationSec is int;
      }

      allow read: if isOwner(uid);
      allow create: if canSave(uid, id)
        && isId(id)
        && isNewInteraction(request.resource.data)
        && isValidInteraction(request.resource.data);
      allow update: if canSave(uid, id)
        && changesOnlyFields(getInteractionFields())
        && isValidInteraction(request.resource.data);
      allow delete: if canWrite(uid);

      match /transcriptParts/{index} {
        allow read: if isOwner(uid);
      }
    }

    function isIntInRange(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    match /users/{uid}/contacts/{id} {
      function isValidContact(contact) {
        return hasOnlyFields(['ownerId', 'name', 'photoUrl', 'emails', 'phones', 'company', 'title',
            'profileUrl', 'tags', 'notes', 'circle', 'cadenceDays', 'lastTouchAt', 'snoozedUntil',
            'source', 'createdAt', 'deletedAt', 'purgeAt', 'mergedIntoId'])
          && contact.ownerId == uid
          && isText(contact.name, 200)
          && (contact.photoUrl == null || contact.photoUrl.matches('photos/[A-Za-z0-9_-]{1,128}'))
          && isTextList(contact.emails, 50, 254)
          && isTextList(contact.phones, 50, 20)
          && isOptionalText(contact.company, 200)
          && isOptionalText(contact.title, 200)
          && isOptionalText(contact.profileUrl, 2000)
          && isTextList(contact.tags, 100, 60)
          && isText(contact.notes, 20000)
          && contact.circle in [null, 1, 2, 3, 4, 5]
          && (contact.cadenceDays == null || isIntInRange(contact.cadenceDays, 1, 3650))
          && isOptionalInt(contact.lastTouchAt)
          && isOptionalInt(contact.snoozedUntil)
          && contact.source in ['manual', 'import', 'extension', 'bot', 'event']
          && contact.createdAt is int
          && isOptionalInt(contact.deletedAt)
          && isOptionalInt(contact.get('purgeAt', null))
          && isOptionalId(contact.mergedIntoId);
      }

      allow read: if isOwner(uid);
      allow create, update: if canSave(uid, id) && isValidContact(request.resource.data);
      allow delete: if canWrite(uid);
    }

    match /users/{uid}/pings/{id} {
      allow read: if isOwner(uid);
      allow create, update: if canSave(uid, id)
        && hasOnlyFields(['contactId', 'channel', 'note', 'at'])
        && isId(request.resource.data.contactId)
        && request.resource.data.channel in ['call', 'message', 'in_person', 'other']
        && isOptionalText(request.resource.data.note, 2000)
        && request.resource.data.at is int;
      allow delete: if canWrite(uid);
    }

    match /users/{uid}/photos/{id} {
      allow read: if isOwner(uid);
      allow create, update: if canSave(uid, id)
        && hasOnlyFields(['dataUri'])
        && isText(request.resource.data.dataUri, 700000)
        && request.resource.data.dataUri.matches('data:image/(jpeg|png|gif|webp);base64,[A-Za-z0-9+/=]+');
      allow delete: if canWrite(uid);
    }

    match /users/{uid}/importantDates/{id} {
      allow read: if isOwner(uid);
      allow create, update: if canSave(uid, id)
        && hasOnlyFields(['contactId', 'kind', 'label', 'month', 'day', 'year'])
        && isId(request.resource.data.contactId)
        && request.resource.data.kind in ['birthday', 'anniversary', 'custom']
        && isOptionalText(request.resource.data.label, 100)
        && isIntInRange(request.resource.data.month, 1, 12)
        && isIntInRange(request.resource.data.day, 1, 31)
        && isOptionalInt(request.resource.data.year);
      allow delete: if canWrite(uid);
    }

    // The server writes captured profiles. The owner writes one to merge contacts or to undo Clear.
    match /users/{uid}/enrichments/{id} {
      allow read: if isOwner(uid);
      allow create, update: if canSave(uid, id)
        && hasOnlyFields(['contactId', 'dimensions', 'roleChanges', 'capturedAt'])
        && request.resource.data.contactId == id
        && request.resource.data.dimensions.keys().hasOnly(['headline', 'location', 'currentRole',
          'pastRoles', 'education', 'skills', 'languages', 'certifications', 'volunteering',
          'publications', 'honors', 'interests', 'summary'])
        && request.resource.data.roleChanges is list
        && request.resource.data.capturedAt is int;
      allow delete: if canWrite(uid);
    }

    match /users/{uid}/tasks/{id} {
      function isValidTask(task) {
        return hasOnlyFields(['ownerId', 'title', 'notes', 'priority', 'status', 'dueAt',
            'hasDueTime', 'remindAt', 'reminderDueAt', 'contactId', 'assignee', 'sourceInteractionId',
            'sourceStartMs', 'sourceQuote', 'origin', 'proposed', 'createdAt', 'completedAt'])
          && task.ownerId == uid
          && isText(task.title, 200)
          && isOptionalText(task.notes, 20000)
          && task.priority in ['low', 'medium', 'high', 'urgent']
          && task.status in ['todo', 'doing', 'done']
          && isOptionalInt(task.dueAt)
          && task.hasDueTime is bool
          && isOptionalInt(task.remindAt)
          && isOptionalInt(task.get('reminderDueAt', null))
          && isOptionalId(task.contactId)
          && task.assignee in ['owner', 'contact']
          && isOptionalId(task.sourceInteractionId)
          && isOptionalInt(task.sourceStartMs)
          && isOptionalText(task.sourceQuote, 20000)
          && task.origin in ['manual', 'extracted']
          && task.proposed is bool
          && task.createdAt is int
          && isOptionalInt(task.completedAt);
      }

      allow read: if isOwner(uid);
      allow create, update: if canSave(uid, id) && isValidTask(request.resource.data);
      allow delete: if canWrite(uid);
    }

    // Only the server writes notifications. The owner marks them as read.
    match /users/{uid}/notifications/{id} {
      allow read: if isOwner(uid);
      allow update: if canSave(uid, id)
        && changesOnlyFields(['readAt'])
        && isOptionalInt(request.resource.data.readAt);
    }

    match /users/{uid}/vocabularyTerms/{id} {
      allow read: if isOwner(uid);
      allow create, update: if canSave(uid, id)
        && isId(id)
        && hasOnlyFields(['ownerId', 'term', 'createdAt'])
        && request.resource.data.ownerId == uid
        && isText(request.resource.data.term, 60)
        && request.resource.data.term.size() > 0
        && request.resource.data.createdAt is int;
      allow delete: if canWrite(uid);
    }

    // `secrets`, `providerConnections` and `authorizations` have no rule, so only the server reaches them.
    match /users/{uid}/imports/{id} {
      function isCount(value) {
        return value is int && value >= 0 && value <= 20000;
      }

      function isValidImport(data) {
        return hasOnlyFields(['source', 'status', 'totalCount', 'createdCount', 'mergedCount',
            'skippedCount', 'removedCount', 'nextBatchIndex', 'createdAt'])
          && data.source in ['vcard', 'csv', 'linkedin', 'telegram', 'whatsapp', 'device', 'google',
            'microsoft']
          && data.status in ['importing', 'done', 'undoing', 'undone']
          && isCount(data.totalCount)
          && isCount(data.createdCount)
          && isCount(data.mergedCount)
          && isCount(data.skippedCount)
          && isCount(data.removedCount)
          && isCount(data.nextBatchIndex)
          && data.createdAt is int;
      }

      allow read: if isOwner(uid);
      allow create, update: if canSave(uid, id) && isValidImport(request.resource.data);
    }

    match /users/{uid}/calendarAccounts/{id} {
      allow read: if isOwner(uid);
    }

    match /users/{uid}/events/{id} {
      // Marking an event professional can make its briefing due.
      function getEventOwnerFields() {
        return ['notes', 'professional', 'goals', 'customPosition', 'briefingDueAt'];
      }

      function getLocalEventFields() {
        return getEventOwnerFields().concat(['title', 'startAt', 'endAt', 'allDay', 'timeZone',
          'location', 'attendees', 'followUpDueAt']);
      }

      function getInitialEventState() {
        return {
          'ownerId': uid, 'calendarAccountId': null, 'externalId': null, 'status': 'confirmed',
          'description': '', 'lat': null, 'lng': null, 'briefing': null, 'briefingStartAt': null,
          'followUpSent': false
        };
      }

      function isPosition(position) {
        return isMap(position, 2)
          && position.lat is number && math.abs(position.lat) <= 90
          && position.lng is number && math.abs(position.lng) <= 180;
      }

      function hasValidOwnerFields(event) {
        return isText(event.notes, 20000)
          && event.professional is bool
          && isText(event.goals, 2000)
          && (event.customPosition == null || isPosition(event.customPosition))
          && isOptionalInt(event.briefingDueAt);
      }

      function isValidLocalEvent(event) {
        return hasValidOwnerFields(event)
          && event.calendarAccountId == null
          && isText(event.title, 200)
          && event.startAt is int
          && event.endAt is int
          && event.endAt >= event.startAt
          && event.allDay is bool
          && isText(event.timeZone, 64)
          && isOptionalText(event.location, 500)
          && event.attendees is list
          && event.attendees.size() <= 200
          && isOptionalInt(event.followUpDueAt);
      }

      function isNewEvent(event) {
        let initialState = getInitialEventState();
        return hasOnlyFields(getLocalEventFields().concat(initialState.keys()))
          && event.diff(initialState).unchangedKeys().hasAll(initialState.keys());
      }

      allow read: if isOwner(uid);
      allow create: if canSave(uid, id)
        && isId(id)
        && isNewEvent(request.resource.data)
        && isValidLocalEvent(request.resource.data);
      allow update: if canSave(uid, id)
        && ((changesOnlyFields(getEventOwnerFields()) && hasValidOwnerFields(request.resource.data))
          || (changesOnlyFields(getLocalEventFields()) && isValidLocalEvent(request.resource.data)));
      allow delete: if canWrite(uid)
        && (resource == null
          || resource.data.calendarAccountId == null
          || resource.data.status == 'cancelled');
    }

    // Only the server assigns `slug` and `url`. A card cannot be deleted, so they never change.
    match /users/{uid}/cards/{id} {
      function isValidCard(card) {
        let fields = card.fields;
        return card.public is bool
          && isOptionalText(card.photoUrl, 200)
          && fields.keys().hasOnly(['name', 'title', 'company', 'bio', 'emails', 'phones', 'links'])
          && isText(fields.name, 200)
          && isText(fields.title, 100)
          && isText(fields.company, 100)
          && isText(fields.bio, 300)
          && isTextList(fields.emails, 3, 254)
          && isTextList(fields.phones, 3, 20)
          && isTextList(fields.links, 6, 200);
      }

      allow read: if isOwner(uid);
      allow create: if canSave(uid, id)
        && id == 'card'
        && hasOnlyFields(['ownerId', 'slug', 'url', 'fields', 'photoUrl', 'public'])
        && request.resource.data.ownerId == uid
        && request.resource.data.slug == null
        && request.resource.data.url == null
        && isValidCard(request.resource.data);
      allow update: if canSave(uid, id)
        && changesOnlyFields(['fields', 'photoUrl', 'public'])
        && isValidCard(request.resource.data);
    }

    // The owner's other phones listen for the marker, and erase their copies.
    match /users/{uid}/deletionMarkers/{id} {
      allow read: if isOwner(uid);
    }

    // Only the server links and unlinks a channel. Pairing codes and bot chats match no rule.
    match /users/{uid}/channelLinks/{id} {
      allow read: if isOwner(uid);
    }

    // `serverState` holds the initial values of the fields that only the server changes.
    function canCreateEventRecord(uid, id, ownerFields, serverState) {
      return canSave(uid, id)
        && isId(id)
        && isId(request.resource.data.eventId)
        && hasOnlyFields(ownerFields.concat(serverState.keys()).concat(['eventId']))
        && request.resource.data.diff(serverState).unchangedKeys().hasAll(serverState.keys());
    }

    match /users/{uid}/exhibitors/{id} {
      function getExhibitorFields() {
        return ['name', 'description', 'booth', 'starred'];
      }

      function isValidExhibitor(exhibitor) {
        return isText(exhibitor.name, 200)
          && isText(exhibitor.description, 2000)
          && isText(exhibitor.booth, 200)
          && exhibitor.starred is bool;
      }

      allow read: if isOwner(uid);
      allow create: if canCreateEventRecord(uid, id, getExhibitorFields(),
          {'score': null, 'reason': '', 'contactId': null, 'contactCount': 0})
        && isValidExhibitor(request.resource.data);
      allow update: if canSave(uid, id)
        && changesOnlyFields(getExhibitorFields())
        && isValidExhibitor(request.resource.data);
      allow delete: if canWrite(uid);
    }

    match /users/{uid}/agendaItems/{id} {
      function getAgendaItemFields() {
        return ['title', 'description', 'location', 'startAt', 'endAt', 'selected'];
      }

      function isValidAgendaItem(item) {
        return isText(item.title, 200)
          && isText(item.description, 2000)
          && isText(item.location, 200)
          && item.startAt is int
          && item.endAt is int
          && item.endAt > item.startAt
          && item.selected is bool;
      }

      allow read: if isOwner(uid);
      allow create: if canCreateEventRecord(uid, id, getAgendaItemFields(), {'score': null, 'reason': ''})
        && isValidAgendaItem(request.resource.data);
      allow update: if canSave(uid, id)
        && changesOnlyFields(getAgendaItemFields())
        && isValidAgendaItem(request.resource.data);
      allow delete: if canWrite(uid);
    }

    match /users/{uid}/participants/{id} {
      function getParticipantFields() {
        return ['name', 'email', 'jobTitle', 'company', 'school', 'interests', 'contactId'];
      }

      function isValidParticipant(participant) {
        return isText(participant.name, 200)
          && isText(participant.email, 254)
          && isText(participant.jobTitle, 200)
          && isText(participant.company, 200)
          && isText(participant.school, 200)
          && isText(participant.interests, 2000)
          && isOptionalId(participant.contactId);
      }

      allow read: if isOwner(uid);
      allow create: if canCreateEventRecord(uid, id, getParticipantFields(), {})
        && isValidParticipant(request.resource.data);
      allow update: if canSave(uid, id)
        && changesOnlyFields(getParticipantFields())
        && isValidParticipant(request.resource.data);
      allow delete: if canWrite(uid);
    }

    match /users/{uid}/encounters/{id} {
      allow read: if isOwner(uid);
      allow create, update: if canSave(uid, id)
        && hasOnlyFields(['eventId', 'contactId', 'pingId', 'metAt', 'outcome'])
        && isId(request.resource.data.eventId)
        && isOptionalId(request.resource.data.contactId)
        && isOptionalId(request.resource.data.pingId)
        && request.resource.data.metAt is int
        && request.resource.data.outcome in [null, 'ping', 'task', 'skipped'];
      allow delete: if canWrite(uid);
    }

    match /users/{uid}/matches/{id} {
      allow read: if isOwner(uid);
    }
  }
}
