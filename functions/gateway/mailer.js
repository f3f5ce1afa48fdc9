import nodemailer from 'nodemailer';

export function createMailer(getSettings) {
    return {
        async sendSignInMail({ email, code, lifetimeMinutes }) {
            const { smtpUrl, mailFrom, functionsUrl } = getSettings();
            const link = `${functionsUrl}/openApp#code=${code}`;
            await nodemailer.createTransport(smtpUrl).sendMail({
                from: mailFrom,
                to: email,
                subject: 'Sign in to Linnet',
                text: `Open this link on your phone to sign in:\n${link}\n\nOr enter this code: ${code}\n\nIt works for ${lifetimeMinutes} minutes.`,
            });
        },
    };
}
