import type { ReactNode } from 'react';
import { Image } from 'react-native';
import logo from '../../../../assets/logo.png';

export function Logo({ size }: { size: number }): ReactNode {
  return <Image source={logo} aria-hidden style={{ width: size, height: size }} />;
}
