import { Image } from 'react-native';
import { useThemeName } from '@/hooks/ui/useTheme';

const LOGO_SOURCES = {
  dark: require('@/assets/logo-dark.png'),
  light: require('@/assets/logo-light.png'),
};

type Props = { size: number };

export function Logo({ size }: Props) {
  const source = LOGO_SOURCES[useThemeName()];
  return (
    <Image aria-hidden source={source} fadeDuration={0} style={{ width: size, height: size }} />
  );
}
