/** Leaves the sign-in forms once a session has started. */
import { useAccount } from '../../hooks/useAccount';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { hasProfile } from '../../store/profile';

const FORM_ROUTE_NAMES = ['SignIn', 'Register', 'ForgotPassword', 'ResetPassword'];

export function useFinishSignIn(): () => void {
  const navigation = useStackNavigation();
  const { save } = useAccount();
  return () => {
    // The player can go back while the request is in flight.
    if (!navigation.isFocused()) {
      return;
    }
    const { routes } = navigation.getState();
    const keptRoutes = routes.filter(route => !FORM_ROUTE_NAMES.includes(route.name));
    navigation.pop(routes.length - keptRoutes.length);
    // Account shows the restore, which ends by switching the navigator to the game.
    if (!hasProfile(save)) {
      navigation.navigate('Account');
    }
  };
}
