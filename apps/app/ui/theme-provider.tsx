import { Outfit_400Regular } from '@expo-google-fonts/outfit/400Regular';
import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';
import { useFonts } from 'expo-font';
import { DefaultTheme, ThemeProvider as NavigationTheme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import { configureFonts, MD3DarkTheme, MD3LightTheme, PaperProvider } from 'react-native-paper';
import { fonts, radius, useColors, useIsDark } from './theme';

export function ThemeProvider({ children }: { children: ReactNode }) {
  const [fontsLoaded, fontError] = useFonts({
    Outfit: Outfit_400Regular,
    OutfitSemiBold: Outfit_600SemiBold,
  });
  const colors = useColors();
  const dark = useIsDark();

  const themes = useMemo(() => {
    const base = dark ? MD3DarkTheme : MD3LightTheme;
    const paper = {
      ...base,
      roundness: radius.control,
      fonts: configureFonts({
        config: { fontFamily: fonts.regular, fontWeight: '400', letterSpacing: 0 },
      }),
      colors: {
        ...base.colors,
        primary: colors.accent,
        onPrimary: colors.onFill,
        background: colors.ground,
        surface: colors.surface,
        onSurface: colors.ink,
        surfaceVariant: colors.sunken,
        onSurfaceVariant: colors.quiet,
        outline: colors.outline,
        error: colors.wrong,
      },
    };
    const navigation = {
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, background: colors.ground },
    };
    return { paper, navigation };
  }, [colors, dark]);

  return (
    <PaperProvider theme={themes.paper}>
      <NavigationTheme value={themes.navigation}>
        <StatusBar style="auto" />
        {(fontsLoaded || fontError) && children}
      </NavigationTheme>
    </PaperProvider>
  );
}
