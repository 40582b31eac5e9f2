import { useMutation, useQuery } from '@tanstack/react-query';
import axios from 'axios';

import { signInChannel } from '../commandChannels';

async function fetchLogins() {
  return (await axios.get('/dev/logins')).data;
}

async function signIn({ email, password }) {
  const response = await axios.post('/auth/login', { email, password });
  signInChannel.postMessage(response.data);
}

function LoginSummary({ login }) {
  return (
    <>
      <span className="login-initial" aria-hidden>
        {login.name[0]}
      </span>
      <span className="login-email">{login.email}</span>
      <span className="login-description">{login.description}</span>
    </>
  );
}

export function TestLogins() {
  const { data: logins } = useQuery({
    queryKey: ['logins'],
    queryFn: fetchLogins,
    retry: true,
    retryDelay: 1_000,
  });
  const { mutate, error } = useMutation({ mutationFn: signIn });

  if (!logins) {
    return <p role="status">Waiting for the API…</p>;
  }

  return (
    <>
      {logins.map((login) =>
        login.role === 'member' ? (
          <button key={login.email} type="button" className="login" onClick={() => mutate(login)}>
            <LoginSummary login={login} />
          </button>
        ) : (
          <div key={login.email} className="login">
            <LoginSummary login={login} />
          </div>
        ),
      )}
      <p className="login-hint">
        Select a member to sign in. Every password is <code>{logins[0].password}</code>
      </p>
      {error && <p role="alert">{error.response?.data.detail ?? error.message}</p>}
    </>
  );
}
