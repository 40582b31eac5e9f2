import { ROUTES } from '../../../routes/names';
import { CodeForm } from '../components/CodeForm';
import { useSignUp } from '../queries';
import { useAuthFlowStore } from '../store';

export function SignUpCodeScreen({ navigation }) {
  const signUp = useSignUp();

  function handleError(error) {
    if (error.code === 'email_taken') {
      const existingEmail = useAuthFlowStore.getState().credentials.email;
      navigation.reset({
        index: 1,
        routes: [{ name: ROUTES.LANDING }, { name: ROUTES.SIGN_IN, params: { existingEmail } }],
      });
    }
  }

  return <CodeForm mutation={signUp} onError={handleError} />;
}
