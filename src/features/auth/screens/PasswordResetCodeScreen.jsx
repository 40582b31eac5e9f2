import { CodeForm } from '../components/CodeForm';
import { useResetPassword } from '../queries';

export function PasswordResetCodeScreen() {
  const resetPassword = useResetPassword();

  return <CodeForm mutation={resetPassword} />;
}
