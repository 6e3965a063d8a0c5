import type { ReactNode } from 'react';
import { Logo } from '@/components/ui/logo';

export default function SignedInApp(): ReactNode {
  return <Logo />;
}
