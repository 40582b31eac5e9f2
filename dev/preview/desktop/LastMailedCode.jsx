import { useQuery } from '@tanstack/react-query';
import axios from 'axios';

async function fetchMail() {
  return (await axios.get('/dev/mail')).data;
}

export function LastMailedCode() {
  const { data: messages } = useQuery({
    queryKey: ['mail'],
    queryFn: fetchMail,
    refetchInterval: 1_500,
  });
  const message = messages?.find(({ code }) => code);

  if (!message) {
    return (
      <div className="mailed-code">
        <p>No mail yet. Each code that the server sends appears here.</p>
      </div>
    );
  }

  return (
    <div className="mailed-code">
      <output>{message.code}</output>
      <button
        type="button"
        className="panel-button"
        onClick={() => navigator.clipboard.writeText(message.code)}
      >
        Copy
      </button>
      <p>{message.to}</p>
    </div>
  );
}
