import { useEffect, useState, type ReactNode } from 'react';

export interface SentCode {
  email: string;
  code: string;
}

export type ReadLatestCode = () => Promise<SentCode | null>;

const POLL_MS = 1000;

export function mailSinkCodes(mailSinkUrl: string): ReadLatestCode {
  return async () => {
    const response = await fetch(`${mailSinkUrl}/latest-code`);
    return (await response.json()) as SentCode | null;
  };
}

export function LatestCode({ read }: { read: ReadLatestCode }): ReactNode {
  const [text, setText] = useState('');

  useEffect(() => {
    function refresh(): void {
      read().then(
        (sent) => setText(sent ? `${sent.code} for ${sent.email}` : 'None sent yet'),
        () => setText('The mail sink does not answer'),
      );
    }
    refresh();
    const timer = setInterval(refresh, POLL_MS);
    return () => clearInterval(timer);
  }, [read]);

  return (
    <section>
      <h2>Latest sign-in code</h2>
      <p>{text}</p>
    </section>
  );
}
