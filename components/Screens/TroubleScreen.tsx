import type {ReactNode} from 'react';
import {ScrollView} from 'react-native';
import {layout} from '../../styles/layout';
import {Button} from '../Controls/Button';
import {EmptyState} from '../Controls/EmptyState';

interface TroubleScreenProps {
  message: string;
  wayOut: string;
  onPress(): void;
}

export function TroubleScreen({
  message,
  wayOut,
  onPress,
}: TroubleScreenProps): ReactNode {
  return (
    <ScrollView contentContainerStyle={layout.page}>
      <EmptyState title={message}>
        <Button label={wayOut} onPress={onPress} />
      </EmptyState>
    </ScrollView>
  );
}
