rules_version = '2';

// Anything that no rule allows is denied. Fields and limits match src/shared/sync/collections.ts.
service cloud.firestore {
  match /databases/{database}/documents {
    // Only the sign-in function can issue the `role` claim.
    function isOwner(uid) {
      return request.auth != null && request.auth.uid == uid && request.auth.token.get('role', '') == 'student';
    }

    function isSyncedCollection(name) {
      return name in ['cards', 'exams', 'favourites', 'notes', 'savedItems', 'tasks', 'trialCourses'];
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isId(value) {
      return isText(value, 400) && value != '';
    }

    // Milliseconds since the Unix epoch, up to the year 2200.
    function isInstant(value) {
      return value is int && value >= 0 && value <= 7258118400000;
    }

    function isList(value, maxLength) {
      return value is list && value.size() <= maxLength;
    }

    // Rules have no loops, so the limit applies to the joined text: 200 ids of 400 characters.
    function isIdList(value) {
      return isList(value, 200) && value.join('').size() <= 80000;
    }

    function isReminderList(value) {
      let padded = value.concat([0, 0, 0, 0, 0]);
      return isList(value, 5) && isInstant(padded[0]) && isInstant(padded[1])
        && isInstant(padded[2]) && isInstant(padded[3]) && isInstant(padded[4]);
    }

    // No collection lists a role or paid field, so no client can write one.
    function hasOnlyFields(data, fields) {
      return data.keys().hasOnly(fields.concat(['id', 'updatedAt', 'deviceId']));
    }

    function hasOptionalCourseId(data) {
      return !('courseId' in data) || isId(data.courseId);
    }

    function isTask(data) {
      return hasOnlyFields(data, ['courseId', 'title', 'due', 'reminders', 'state', 'source'])
        && hasOptionalCourseId(data)
        && isText(data.title, 200) && data.title != ''
        && isInstant(data.due)
        && isReminderList(data.reminders)
        && data.state in ['open', 'done']
        && data.source in ['user', 'syllabus'];
    }

    function isExamDetails(details) {
      return details.keys().hasOnly(['title', 'start', 'end', 'room'])
        && isText(details.title, 200) && isText(details.room, 100)
        && isInstant(details.start) && isInstant(details.end);
    }

    function isExam(data) {
      return hasOnlyFields(data, ['courseId', 'source', 'editedByUser', 'isRemoved', 'details'])
        && hasOptionalCourseId(data)
        && data.source in ['auto', 'user']
        && data.editedByUser is bool
        && data.isRemoved is bool
        && (data.details == null || isExamDetails(data.details));
    }

    // Rules cannot iterate over `checklist`; the app validates its entries when it reads them.
    function isNote(data) {
      return hasOnlyFields(data, ['courseId', 'body', 'checklist', 'pinned', 'editedAt', 'isConflictCopy'])
        && isId(data.courseId)
        && isText(data.body, 50000)
        && isList(data.checklist, 200)
        && data.pinned is bool
        && isInstant(data.editedAt)
        && data.get('isConflictCopy', false) is bool;
    }

    function isCardList(data) {
      return hasOnlyFields(data, ['order', 'hiddenIds']) && isIdList(data.order) && isIdList(data.hiddenIds);
    }

    function hasItemReference(data) {
      return isText(data.kind, 40) && isId(data.itemId) && isInstant(data.savedAt);
    }

    function isFavourite(data) {
      return hasOnlyFields(data, ['kind', 'itemId', 'savedAt']) && hasItemReference(data);
    }

    function isSavedItem(data) {
      return hasOnlyFields(data, ['kind', 'itemId', 'savedAt', 'snapshot'])
        && hasItemReference(data)
        && isText(data.snapshot, 50000);
    }

    function isCourse(course) {
      return course.keys().hasOnly(['id', 'termId', 'code', 'name', 'className', 'sectionCode', 'credits', 'category', 'teachers', 'slots'])
        && isId(course.id) && isId(course.termId)
        && isText(course.code, 1000) && isText(course.name, 1000)
        && isText(course.className, 1000) && isText(course.sectionCode, 1000)
        && course.credits is number
        && course.category in ['required', 'elective', 'genEd']
        && isList(course.teachers, 200) && isList(course.slots, 200);
    }

    function isTrialCourse(data) {
      return hasOnlyFields(data, ['course', 'addedAt', 'snapshot'])
        && isCourse(data.course)
        && isInstant(data.addedAt)
        && isText(data.get('snapshot', ''), 50000);
    }

    function isValidDocument(collection, data) {
      return isId(data.id) && isInstant(data.updatedAt) && isId(data.deviceId) && (
        (collection == 'tasks' && isTask(data))
        || (collection == 'exams' && isExam(data))
        || (collection == 'notes' && isNote(data))
        || (collection == 'cards' && isCardList(data))
        || (collection == 'favourites' && isFavourite(data))
        || (collection == 'savedItems' && isSavedItem(data))
        || (collection == 'trialCourses' && isTrialCourse(data))
      );
    }

    // The same revision is allowed, because a write whose acknowledgement was lost is sent again.
    function isSameOrLaterRevision(next, previous) {
      return next.updatedAt > previous.updatedAt
        || (next.updatedAt == previous.updatedAt && next.deviceId >= previous.deviceId);
    }

    function keepsStudentEdit(next, previous) {
      return next.get('editedByUser', false) || !previous.get('editedByUser', false);
    }

    match /users/{uid} {
      // Roles and paid features belong in this document, which only the server writes.
      allow get: if isOwner(uid);

      match /{collection}/{documentId} {
        allow read, delete: if isOwner(uid) && isSyncedCollection(collection);
        allow create: if isOwner(uid) && isValidDocument(collection, request.resource.data);
        allow update: if isOwner(uid) && isValidDocument(collection, request.resource.data)
          && isSameOrLaterRevision(request.resource.data, resource.data)
          && keepsStudentEdit(request.resource.data, resource.data);
      }
    }
  }
}
