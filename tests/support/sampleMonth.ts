import type {Language, Records} from '../../types/records';
import {BOTH_ON, doneTask, goal, records, seoul, task, TODAY} from './builders';

const WORDS = {
  en: {
    goals: ['Run a 10K', 'Finish the portfolio site', 'Read two books'],
    tasks: [
      'Buy running shoes',
      'Run 5 km by the river',
      'Write the About page',
      'Pay the gas bill',
      'Choose six projects to show',
      'Read chapters 1–3',
      'Enter the March race',
      'Book the dentist',
      'Pick a domain name',
      'Stretch for ten minutes',
    ],
  },
  ko: {
    goals: ['10km 완주하기', '포트폴리오 사이트 완성', '책 두 권 읽기'],
    tasks: [
      '러닝화 사기',
      '한강에서 5km 달리기',
      '소개 페이지 쓰기',
      '가스 요금 내기',
      '보여 줄 프로젝트 여섯 개 고르기',
      '1~3장 읽기',
      '3월 대회 신청하기',
      '치과 예약하기',
      '도메인 이름 정하기',
      '10분 스트레칭',
    ],
  },
};

/** A month in progress on TODAY, whose plan for tomorrow shows every kind of reason. */
export function sampleMonth(language: Language): Records {
  const {goals, tasks: titles} = WORDS[language];
  const [run, site, read] = goals;
  const made = records({
    goals: [
      goal(run),
      goal(site, {colour: 'purple'}),
      goal(read, {colour: 'green', lastActivityAt: seoul('2027-01-09 21:00')}),
    ],
    tasks: [
      doneTask(titles[0], {goalId: run}),
      doneTask(titles[1], {goalId: run, dueDate: TODAY}),
      task(titles[2], {goalId: site, priority: 'high'}),
      task(titles[3], {dueDate: '2027-01-11'}),
      task(titles[4], {goalId: site, priority: 'high'}),
      task(titles[5], {goalId: read}),
      task(titles[6], {goalId: run, dueDate: '2027-01-16', priority: 'medium'}),
      task(titles[7], {priority: 'low'}),
      doneTask(titles[8], {goalId: site}),
      task(titles[9], {goalId: run}),
    ],
    lists: {[TODAY]: [titles[1], titles[2], titles[8]]},
    settings: {...BOTH_ON, language},
  });
  const reasons = ['due_soon', 'important', 'filler'] as const;
  return {
    ...made,
    planItems: made.planItems.map((item, index) => ({
      ...item,
      reason: reasons[index],
      checkedAt: index === 1 ? null : seoul(`${TODAY} 08:00`),
    })),
  };
}
