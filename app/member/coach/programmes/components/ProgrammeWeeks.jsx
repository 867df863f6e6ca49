import TaskRow from './TaskRow';
import WeekRow from './WeekRow';
import { calculateProgress } from '../../../../../domain/programmeProgress';
import RowGroup from '../../../../../src/components/RowGroup';
import Section from '../../../../../src/components/Section';

function listWeeks({ weekTitles, tasks }) {
  return weekTitles.map((title, index) => ({
    number: index + 1,
    title,
    tasks: tasks.filter((task) => task.week === index + 1),
  }));
}

/** The current week's tasks, then the other weeks collapsed. Without enrolment it is a preview. */
export default function ProgrammeWeeks({ programme, enrolment }) {
  const progress = calculateProgress(programme.tasks, enrolment?.doneTaskIds ?? []);
  const weeks = listWeeks(programme);
  const currentWeek = weeks.find((week) => week.number === progress.currentWeek);
  const otherWeeks = weeks.filter((week) => week !== currentWeek);

  return (
    <>
      {currentWeek && (
        <Section title={`${enrolment ? 'This week' : 'First week'} · ${currentWeek.title}`}>
          <RowGroup>
            {currentWeek.tasks.map((task) => (
              <TaskRow key={task.id} task={task} enrolment={enrolment} />
            ))}
          </RowGroup>
        </Section>
      )}
      {otherWeeks.length > 0 && (
        <Section title={currentWeek ? 'Other weeks' : 'All weeks'}>
          <RowGroup>
            {otherWeeks.map((week) => (
              <WeekRow key={week.number} week={week} enrolment={enrolment} />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
