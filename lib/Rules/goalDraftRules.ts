import {
  GOAL_TITLE_LIMIT,
  isBlank,
  TASK_TITLE_LIMIT,
  titleProblem,
} from '../Helpers/titleHelper';

/** A goal slot of the month setup or the review, as typed. */
export interface GoalDraft {
  title: string;
  taskTitles: readonly string[];
}

export const EMPTY_GOAL_DRAFT: GoalDraft = {title: '', taskTitles: []};

export function isDraftUsed(draft: GoalDraft): boolean {
  return ![draft.title, ...draft.taskTitles].every(isBlank);
}

/** The goals typed, without the fields left blank; `undefined` if a title must be corrected. */
export function goalsFromDrafts(
  drafts: readonly GoalDraft[],
): GoalDraft[] | undefined {
  const goals = drafts.filter(isDraftUsed).map(({title, taskTitles}) => ({
    title,
    taskTitles: taskTitles.filter(task => !isBlank(task)),
  }));
  const hasProblem = goals.some(
    ({title, taskTitles}) =>
      titleProblem(title, GOAL_TITLE_LIMIT) ||
      taskTitles.some(task => titleProblem(task, TASK_TITLE_LIMIT)),
  );
  return hasProblem ? undefined : goals;
}

/** The slots to show when there is room for `room` new goals. One that has been typed in is never hidden. */
export function visibleSlots(
  drafts: readonly GoalDraft[],
  room: number,
): number[] {
  let blanks = room - drafts.filter(isDraftUsed).length;
  return drafts.flatMap((draft, index) =>
    isDraftUsed(draft) || blanks-- > 0 ? [index] : [],
  );
}
