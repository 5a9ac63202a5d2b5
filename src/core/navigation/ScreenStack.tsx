import { NamePersonScreen, ScanScreen } from '@features/pairing';
import { DoorSignScreen, DoorSignSetupScreen, PeopleScreen } from '@features/people';
import { AboutScreen, SettingsScreen, WidgetGuideScreen } from '@features/settings';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ScreenFrame } from '@shared/components/ScreenFrame';
import type { RouteParams } from '@shared/navigation/routes';
import { palettes, type Palette } from '@shared/theme/tokens';
import { usePalette } from '@shared/theme/usePalette';
import type { ReactElement } from 'react';
import type { AppRuntime } from '../appRuntime';
import type { LaunchUrlReader } from './launchUrl';
import { useUrlRouting } from './useUrlRouting';

const Stack = createNativeStackNavigator<RouteParams>();

function createNavigationTheme(palette: Palette): Theme {
  const { brand, canvas, card, text, raised, video } = palette;
  return {
    dark: palette === palettes.dark,
    fonts: DefaultTheme.fonts,
    colors: { primary: brand, background: canvas, card, text, border: raised, notification: video },
  };
}

interface ScreenStackProps {
  runtime: AppRuntime;
  consumeLaunchUrl: LaunchUrlReader;
}

export function ScreenStack({ runtime, consumeLaunchUrl }: ScreenStackProps): ReactElement {
  const palette = usePalette();
  const navigator = useNavigationContainerRef<RouteParams>();
  const initialRoutes = useUrlRouting(runtime, navigator, consumeLaunchUrl);
  if (!initialRoutes) return <ScreenFrame />;

  return (
    <NavigationContainer
      ref={navigator}
      theme={createNavigationTheme(palette)}
      initialState={{ routes: initialRoutes }}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={PeopleScreen} />
        <Stack.Screen name="PersonDetail" component={PeopleScreen} />
        <Stack.Screen name="Scan" component={ScanScreen} />
        <Stack.Screen name="NamePerson" component={NamePersonScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="WidgetGuide" component={WidgetGuideScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="DoorSignSetup" component={DoorSignSetupScreen} />
        <Stack.Screen
          name="DoorSign"
          component={DoorSignScreen}
          options={{
            animation: 'fade',
            gestureEnabled: false,
            autoHideHomeIndicator: true,
            navigationBarHidden: true,
          }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
