import {useEffect, useState} from 'react';

const POLLING_INTERVAL_MS = 1000;

export function MailList() {
  const [mails, setMails] = useState<{index: number; to: string; subject: string}[]>([]);
  useEffect(() => {
    const timer = setInterval(async () => {
      const response = await fetch('/mail');
      if (response.ok) {
        setMails(await response.json());
      }
    }, POLLING_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return (
    <fieldset>
      <legend>Caught e-mail</legend>
      {mails.length === 0 && 'Sign-in codes appear here. Try sanne@carreau.example.'}
      <ul>
        {mails.map(({index, to, subject}) => (
          <li key={index}>
            <a href={`/mail/${index}`} target="_blank">
              {subject}
            </a>{' '}
            to {to}
          </li>
        ))}
      </ul>
    </fieldset>
  );
}
