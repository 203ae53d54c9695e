import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import {lazy, Suspense, useState, type ReactNode} from 'react';
import {Keyboard} from 'react-native';
import {useWording} from '../../lib/Hooks/useWording';
import {Row, Stack} from '../../styles/layout';
import type {Day} from '../../types/time';
import {AppText} from './AppText';
import {Button} from './Button';
import {IconButton} from './IconButton';

// The calendar library is large, and most launches never need it.
const DayCalendar = lazy(async () => ({
  default: (await import('./DayCalendar')).DayCalendar,
}));

interface DueDateFieldProps {
  value: Day | null;
  onChange(day: Day | null): void;
}

export function DueDateField({value, onChange}: DueDateFieldProps): ReactNode {
  const {t, dates} = useWording();
  const [isChoosing, setChoosing] = useState(false);

  function choose(day: Day | null): void {
    setChoosing(false);
    onChange(day);
  }

  function toggleCalendar(): void {
    Keyboard.dismiss();
    setChoosing(!isChoosing);
  }

  return (
    <Stack $gap={4}>
      <AppText variant="strong">{t('task.dueDate')}</AppText>
      <Row>
        <Button
          tone="quiet"
          grow={1}
          label={
            value === null
              ? t('task.noDueDate')
              : t('task.due', {day: dates.day(value, 'dayWithYear')})
          }
          onPress={toggleCalendar}
        />
        {value !== null && (
          <IconButton
            icon={faXmark}
            label={t('task.clearDueDate')}
            onPress={() => choose(null)}
          />
        )}
      </Row>
      {isChoosing && (
        <Suspense>
          <DayCalendar value={value} onChoose={choose} />
        </Suspense>
      )}
    </Stack>
  );
}
