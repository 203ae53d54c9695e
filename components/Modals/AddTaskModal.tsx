import {faCirclePlus} from '@fortawesome/free-solid-svg-icons/faCirclePlus';
import type {ReactNode} from 'react';
import {FlatList} from 'react-native';
import styled from 'styled-components/native';
import {isBlank, TASK_TITLE_LIMIT} from '../../lib/Helpers/titleHelper';
import {useDismiss} from '../../lib/Hooks/useDismiss';
import {usePlanner, usePlannerState} from '../../lib/Hooks/usePlanner';
import {usePlanView} from '../../lib/Hooks/usePlanView';
import {useTitleDraft} from '../../lib/Hooks/useTitleDraft';
import {useWording} from '../../lib/Hooks/useWording';
import {findGoal} from '../../lib/Rules/progressRules';
import {GUTTER} from '../../styles/theme';
import type {Day} from '../../types/time';
import {AppText} from '../Controls/AppText';
import {Button} from '../Controls/Button';
import {Icon} from '../Controls/Icon';
import {PickSummary} from '../Controls/PickSummary';
import {TitleField} from '../Controls/TitleField';
import {TouchableRow} from '../Controls/TouchableRow';
import {LayerFrame} from './LayerFrame';
import {LayerHeading} from './LayerHeading';

interface AddTaskModalProps {
  day: Day;
}

export function AddTaskModal({day}: AddTaskModalProps): ReactNode {
  const {navigation, plan} = usePlanner();
  const {t} = useWording();
  const goals = usePlannerState(state => state.records.goals);
  const {others} = usePlanView(day);
  const {field, validate} = useTitleDraft('', TASK_TITLE_LIMIT);
  const hasInput = !isBlank(field.value);
  const dismiss = useDismiss('addTask', hasInput);

  function quickAdd(): void {
    if (validate()) {
      plan.quickAdd(field.value);
      // The field goes with the sheet. Merely cleared, it could get a half-composed syllable back.
      navigation.close('addTask');
    }
  }

  function add(taskId: string): void {
    plan.add(taskId);
    if (!hasInput) {
      navigation.close('addTask');
    }
  }

  return (
    <LayerFrame shape="sheet" label={t('action.addTask')} onDismiss={dismiss}>
      <Top>
        <LayerHeading
          title={t('action.addTask')}
          variant="heading"
          onDismiss={dismiss}
        />
        <TitleField
          {...field}
          hideLabel
          label={t('plan.newTask')}
          placeholder={t('plan.newTask')}
          autoFocus={others.length === 0}
          onSubmit={quickAdd}>
          <Button label={t('plan.quickAdd')} onPress={quickAdd} />
        </TitleField>
      </Top>
      <FlatList
        data={others}
        keyExtractor={({task}) => task.id}
        renderItem={({item: {task, reason}}) => (
          <TouchableRow testID="candidate" onPress={() => add(task.id)}>
            <PickSummary
              picked={{reason, day, task, goal: findGoal({goals}, task.goalId)}}
            />
            <Icon icon={faCirclePlus} colour="navy" />
          </TouchableRow>
        )}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <AppText colour="muted">{t('plan.noOthers')}</AppText>
        }
        contentContainerStyle={LIST}
      />
    </LayerFrame>
  );
}

const LIST = {padding: GUTTER, paddingTop: 0};

// Outside the list, so that only the list gives way to the keyboard.
const Top = styled.View`
  gap: 4px;
  padding: 8px ${GUTTER}px 12px;
`;
