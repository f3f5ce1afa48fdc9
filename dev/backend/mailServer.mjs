import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { SMTPServer } from 'smtp-server';
import { getBackendUrls, loopbackHost, ports } from '../ports.js';

/**
 * Starts an SMTP server that keeps mail in memory and passes each mail to `onMail`.
 * `GET /?to=ADDRESS` on the mailbox port returns that recipient's mail as JSON, oldest first.
 * A recipient whose address starts with "refused" simulates a delivery failure.
 */
export async function startMailServer(onMail) {
    const mails = [];

    async function receiveMail(stream) {
        const { to, subject, text = '', html } = await simpleParser(stream);
        const link = text.match(/https?:\/\/\S+/)?.[0];
        const code = text.match(/\b[A-Z\d]{4}-[A-Z\d]{4}\b/)?.[0];
        const mail = { to: to.text, subject, text, html, link, code };
        mails.push(mail);
        onMail(mail);
    }

    const smtpServer = new SMTPServer({
        disabledCommands: ['AUTH', 'STARTTLS'],
        disableReverseLookup: true,
        onRcptTo: ({ address }, session, callback) =>
            callback(address.startsWith('refused') ? new Error(`Mailbox ${address} is unavailable`) : null),
        onData: (stream, session, callback) => receiveMail(stream).then(() => callback(), callback),
    });
    smtpServer.on('error', (error) => console.error(`SMTP server: ${error.message}`));

    const mailboxServer = createServer((request, response) => {
        const recipient = new URL(request.url, getBackendUrls().mailboxUrl).searchParams.get('to');
        response.setHeader('Content-Type', 'application/json');
        response.end(JSON.stringify(mails.filter((mail) => mail.to === recipient)));
    });

    await once(smtpServer.listen(ports.smtp, loopbackHost), 'listening');
    await once(mailboxServer.listen(ports.mailbox, loopbackHost), 'listening');

    return {
        stop() {
            smtpServer.close();
            mailboxServer.close();
        },
    };
}
