import type {ReactNode} from 'react';
import {useAnnouncement} from '../../lib/Hooks/useAnnouncement';
import {AppText} from './AppText';

interface ErrorTextProps {
  children: string;
}

export function ErrorText({children}: ErrorTextProps): ReactNode {
  useAnnouncement(children);
  return (
    <AppText
      role="alert"
      aria-live="polite"
      variant="small"
      colour="destructive">
      {children}
    </AppText>
  );
}
