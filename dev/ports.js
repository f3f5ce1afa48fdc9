// Addresses of the local backend. CommonJS, because Node scripts, Jest and the dev app all load this file.

// Added to every port, so that several backends can run on one machine.
const portOffset = Number(process.env.EXPO_PUBLIC_PORT_OFFSET ?? 0);

// The emulators never contact Google for a project id that starts with "demo-".
const projectId = 'demo-linnet';

const loopbackHost = '127.0.0.1';

const ports = {
    smtp: 2525 + portOffset,
    mailbox: 2580 + portOffset,
    hub: 4400 + portOffset,
    logging: 4500 + portOffset,
    functions: 5001 + portOffset,
    firestore: 8080 + portOffset,
    app: 8081 + portOffset,
    auth: 9099 + portOffset,
    firestoreWebsocket: 9150 + portOffset,
    eventarc: 9299 + portOffset,
    tasks: 9499 + portOffset,
};

function getBackendUrls(host = loopbackHost) {
    return {
        authUrl: `http://${host}:${ports.auth}`,
        functionsUrl: `http://${host}:${ports.functions}/${projectId}/us-central1`,
        mailboxUrl: `http://${loopbackHost}:${ports.mailbox}`,
    };
}

module.exports = { portOffset, projectId, loopbackHost, ports, getBackendUrls };
