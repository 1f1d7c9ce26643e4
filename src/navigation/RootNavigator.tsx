import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useIsRestoring} from '@tanstack/react-query';
import {type ReactNode, useMemo, useState} from 'react';
import {useCurrentUserSync, useOptionalUser} from 'data/queries/currentUser';
import {ChooseNameScene} from 'scenes/choose-name';
import {SignInScene} from 'scenes/sign-in';
import {VerifyCodeScene} from 'scenes/verify-code';
import {useServices} from 'services';
import {useTheme} from 'theme';
import {features, listScreens} from './features';
import {TabNavigator} from './TabNavigator';
import type {StackParamList} from './types';
import {type PendingLink, useOpenPendingLink} from './useDeepLinks';

const Stack = createNativeStackNavigator<StackParamList>();

function renderScreens(kind: 'screens' | 'publicScreens') {
  return listScreens(kind).map(([name, Scene]) => (
    <Stack.Screen key={name} name={name as keyof StackParamList} component={Scene} />
  ));
}

function renderStack(screens: ReactNode) {
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      {screens}
      {renderScreens('publicScreens')}
    </Stack.Navigator>
  );
}

function SignedOutStack() {
  return renderStack(
    <>
      <Stack.Screen name="SignIn" component={SignInScene} />
      <Stack.Screen name="VerifyCode" component={VerifyCodeScene} />
    </>,
  );
}

function SignedInStack({hasName}: {hasName: boolean}) {
  const stack = renderStack(
    hasName ? (
      <>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {renderScreens('screens')}
      </>
    ) : (
      <Stack.Screen name="ChooseName" component={ChooseNameScene} />
    ),
  );
  return features.reduceRight(
    (children, {Provider}) => (Provider ? <Provider>{children}</Provider> : children),
    stack,
  );
}

function useNavigationTheme() {
  const {colorScheme, colors} = useTheme();
  return useMemo(() => {
    const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: {...baseTheme.colors, background: colors.background, card: colors.surface},
    };
  }, [colorScheme, colors]);
}

export function RootNavigator({pendingLink}: {pendingLink: PendingLink}) {
  const {splashScreen} = useServices();
  const navigation = useNavigationContainerRef<StackParamList>();
  const theme = useNavigationTheme();
  const isRestoringCache = useIsRestoring();
  const user = useOptionalUser();
  const hasName = Boolean(user?.displayName);
  const [hasTabs, setHasTabs] = useState(false);
  useCurrentUserSync();
  useOpenPendingLink(navigation, pendingLink, hasTabs);

  if (isRestoringCache) {
    return null;
  }
  const updateHasTabs = () =>
    setHasTabs(navigation.getRootState()?.routeNames.includes('Tabs') ?? false);
  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      onStateChange={updateHasTabs}
      onReady={() => {
        splashScreen.hide();
        updateHasTabs();
      }}>
      {user ? <SignedInStack hasName={hasName} /> : <SignedOutStack />}
    </NavigationContainer>
  );
}
