import type {ReactNode} from 'react';
import {Fill, Row} from '../../styles/layout';
import {AppText} from './AppText';

interface HeadingProps {
  title: string;
  subtitle?: string;
  variant?: 'title' | 'heading';
  /** A button at the end of the line. */
  children?: ReactNode;
}

export function Heading({
  title,
  subtitle,
  variant = 'title',
  children,
}: HeadingProps): ReactNode {
  return (
    <Row>
      <Fill>
        <AppText role="heading" variant={variant}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText colour="secondary">{subtitle}</AppText>
        )}
      </Fill>
      {children}
    </Row>
  );
}
