import type { DevState } from '../devState';
import { serverUrl } from './launch';

async function signInAs(email: string) {
  const answer = await fetch(`${serverUrl}/dev/logins/${encodeURIComponent(email)}`, { method: 'POST' });
  sessionStorage.setItem('credentials', await answer.text());
  location.replace('/');
}

export function Panel({ logins, mails, pushes, userId }: DevState & { userId?: string }) {
  return (
    <aside className="panel">
      {logins.length > 0 && (
        <section className={userId ? '' : 'wanted'}>
          <h2>Test logins</h2>
          <div className="logins">
            {logins.map(({ id, email, displayName }) => (
              <button key={id} aria-pressed={id === userId} onClick={() => void signInAs(email)}>
                {displayName}
              </button>
            ))}
          </div>
          <p>Maya owns the demo crew. Each tab is a phone of its own.</p>
        </section>
      )}
      <section>
        <h2>Mailbox</h2>
        {mails.length === 0 && <p>Sign-in codes and notices arrive here.</p>}
        {mails.map(({ to, subject, text }, at) => (
          <details key={mails.length - at}>
            <summary>
              <b>{subject}</b> {to}
            </summary>
            <p>{text}</p>
          </details>
        ))}
      </section>
      <section>
        <h2>Push log</h2>
        {pushes.length === 0 && <p>Every push that the server sends is listed here.</p>}
        {pushes.map(({ id, displayName, title, body }) => (
          <p key={id}>
            <b>
              To {displayName}: {title}
            </b>
            {body}
          </p>
        ))}
      </section>
    </aside>
  );
}
