import { CodeForm } from '../components/CodeForm';
import { useSignIn } from '../queries';

export function SignInCodeScreen() {
  const signIn = useSignIn();

  return <CodeForm mutation={signIn} />;
}
