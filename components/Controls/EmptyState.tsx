import type {ReactNode} from 'react';
import styled from 'styled-components/native';
import {AppText} from './AppText';

interface EmptyStateProps {
  title: string;
  hint?: string;
  children?: ReactNode;
}

export function EmptyState({
  title,
  hint,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <Space>
      <AppText variant="strong" colour="secondary" centred>
        {title}
      </AppText>
      {hint !== undefined && (
        <AppText colour="muted" centred>
          {hint}
        </AppText>
      )}
      {children}
    </Space>
  );
}

const Space = styled.View`
  gap: 16px;
  padding: 48px 0 16px;
`;
