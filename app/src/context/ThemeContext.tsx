import { vars } from 'nativewind';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { palettes, type Palette, type Scheme } from '../theme/colours';

export type ThemePreference = Scheme | 'system';

const SchemeContext = createContext<Scheme>('light');

/** Colours become "r g b" channels, so that classes such as `bg-accent/20` can add an alpha. */
function toVariables(palette: Palette): ReturnType<typeof vars> {
  const channels = (hex: string): string =>
    [1, 3, 5].map(at => parseInt(hex.slice(at, at + 2), 16)).join(' ');
  return vars(
    Object.fromEntries(Object.entries(palette).map(([name, hex]) => [`--${name}`, channels(hex)])),
  );
}

const variables = { light: toVariables(palettes.light), dark: toVariables(palettes.dark) };

export function useScheme(): Scheme {
  return useContext(SchemeContext);
}

/** The current colours as values, for whatever takes no class name: icons, SVG, navigation. */
export function useColours(): Palette {
  return palettes[useScheme()];
}

/** Gives class names their colours. A modal needs its own: browsers draw it outside the app. */
export function ThemeScope({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="flex-1" style={variables[useScheme()]}>
      {children}
    </View>
  );
}

interface ThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps): ReactElement {
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <SchemeContext value={preference === 'system' ? deviceScheme : preference}>
      <ThemeScope>
        <View className="flex-1 bg-page">{children}</View>
      </ThemeScope>
    </SchemeContext>
  );
}
