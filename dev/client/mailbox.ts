import axios from 'axios';
import { waitUntil } from './waitUntil';

export type Mail = {
  subject: string;
  text: string;
  html?: string;
  to: { address: string }[];
};
export type Mailbox = ReturnType<typeof createMailbox>;

/** Reads the mail that the server has sent to a stack's MailDev process. */
export function createMailbox(baseURL: string) {
  const client = axios.create({ baseURL, proxy: false });

  /** Returns the recipient's mail, oldest first. */
  async function listMail(recipient: string): Promise<Mail[]> {
    const { data } = await client.get<Mail[]>('/api/email');
    return data.filter(mail =>
      mail.to.some(({ address }) => address === recipient),
    );
  }

  /** Returns the recipient's newest mail whose subject matches, once there is one. */
  function waitForMail(recipient: string, subjectPattern: RegExp) {
    return waitUntil(
      `mail to ${recipient} matching ${subjectPattern}`,
      async () =>
        (await listMail(recipient)).findLast(mail =>
          subjectPattern.test(mail.subject),
        ),
    );
  }

  return { listMail, waitForMail };
}
