import { Image } from 'expo-image';

import logo from '@/assets/brand/logo.png';

export function Logo({ size }: { size: number }) {
  return <Image source={logo} alt="" style={{ width: size, height: size }} />;
}
