import { createTransport } from 'nodemailer';
import { isLocalHost } from './addresses';

interface Mail {
  to: { name: string; address: string };
  subject: string;
  text: string;
}

/** Answers whether the mail server took the mail. */
export type Mailer = (mail: Mail) => Promise<boolean>;

export function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    requireTLS: !isLocalHost(new URL(url).hostname),
    // The admin is waiting to hear whether it was sent, and the app gives up after 15 seconds.
    dnsTimeout: 3000,
    connectionTimeout: 3000,
    greetingTimeout: 3000,
    socketTimeout: 5000,
  });
  return (mail) =>
    transport.sendMail({ ...mail, from }).then(
      () => true,
      ({ message }: Error) => {
        console.error(
          JSON.stringify({ level: 50, time: Date.now(), msg: 'mail failed', cause: message }),
        );
        return false;
      },
    );
}
