import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { type ComponentProps, type ReactNode, useMemo } from 'react';

import { ToastHost } from '@/components/ToastHost';
import { OverlayHost, useTheme } from '@/design-system';

import type { RootStackParamList } from './types';

type NavigationRootProps = ComponentProps<typeof NavigationContainer<RootStackParamList>>;

/** A themed navigation container, with sheets and toasts above its navigator. */
export function NavigationRoot({ children, ...props }: NavigationRootProps): ReactNode {
  const { scheme, colors } = useTheme();
  const theme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.canvas } };
  }, [scheme, colors]);

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }} {...props}>
      <OverlayHost>{children}</OverlayHost>
      <ToastHost />
    </NavigationContainer>
  );
}
