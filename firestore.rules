rules_version = '2';

// Everything not allowed here is denied. Entitlements, quiz data, support messages and sign-in codes are read and
// written only by Cloud Functions, and roles are custom claims, which only the Admin SDK can set.
service cloud.firestore {
    match /databases/{database}/documents {
        match /users/{uid} {
            function isOwner() {
                return request.auth != null && request.auth.uid == uid;
            }

            function isIsoDateTime(value) {
                return value is string && value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}:[0-9]{2}([.][0-9]{3})?Z');
            }

            function isValidProfile(profile) {
                return profile.keys().hasOnly(['supportReadAt']) && isIsoDateTime(profile.get('supportReadAt', null));
            }

            allow get: if isOwner();
            allow create, update: if isOwner() && isValidProfile(request.resource.data);
        }
    }
}
