import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useColours, useScheme } from '../context/ThemeContext';
import { useAppSelector } from '../hooks/useStore';
import { AcceptInviteScreen } from '../screens/auth/AcceptInviteScreen';
import { ResetPasswordScreen } from '../screens/auth/ResetPasswordScreen';
import { SetUpScreen } from '../screens/auth/SetUpScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { dotted } from '../utils/dotted';
import { linking } from './linking';
import { MemberTabs } from './MemberTabs';
import type { RootParams } from './routes';

const Stack = createNativeStackNavigator<RootParams>();

function useNavigationTheme(): Theme {
  const { page, card, ink, line, accent, danger } = useColours();
  const dark = useScheme() === 'dark';
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: {
        background: page,
        card,
        text: ink,
        border: line,
        primary: accent,
        notification: danger,
      },
    }),
    [dark, page, card, ink, line, accent, danger],
  );
}

export function RootNavigator(): ReactElement {
  const { t } = useTranslation();
  const sessionId = useAppSelector(state => state.session.id);
  // A sign-in closes the screen of a link. A sign-out must not, or an old session would eat the link.
  const [latestSignIn, setLatestSignIn] = useState(sessionId);
  if (sessionId && sessionId !== latestSignIn) setLatestSignIn(sessionId);

  return (
    <NavigationContainer
      linking={linking}
      theme={useNavigationTheme()}
      documentTitle={{
        formatter: options => dotted(options?.title, t('common.appName')),
      }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        // An address opened while signed out is taken up again after sign-in.
        UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
      >
        {sessionId ? (
          <Stack.Screen name="Tabs" navigationKey={sessionId} component={MemberTabs} />
        ) : (
          <Stack.Screen name="SignIn" component={SignInScreen} />
        )}
        <Stack.Group navigationKey={latestSignIn ?? 'none'}>
          <Stack.Screen name="SetUp" component={SetUpScreen} />
          <Stack.Screen name="AcceptInvite" component={AcceptInviteScreen} />
          <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
