import type {ReactElement, ReactNode} from 'react';
import {FlatList} from 'react-native';
import {layout} from '../../styles/layout';
import type {Task} from '../../types/records';
import {AppText} from './AppText';
import {TaskRow} from './TaskRow';

interface TaskListProps {
  tasks: readonly Task[];
  header: ReactElement;
  emptyText: string;
}

/** A screen that ends in a list of tasks, which may be thousands long. */
export function TaskList({tasks, header, emptyText}: TaskListProps): ReactNode {
  return (
    <FlatList
      data={tasks}
      renderItem={({item}) => <TaskRow task={item} />}
      windowSize={5}
      ListHeaderComponent={header}
      ListEmptyComponent={<AppText colour="muted">{emptyText}</AppText>}
      contentContainerStyle={layout.list}
    />
  );
}
