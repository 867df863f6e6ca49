import ActiveProgrammeCard from './components/ActiveProgrammeCard';
import ProgrammeRow from './components/ProgrammeRow';
import { useEnrolmentsQuery } from './useEnrolmentsQuery';
import { findActiveEnrolment, findCurrentEnrolment } from '../../../../domain/programmeProgress';
import EmptyState from '../../../../src/components/EmptyState';
import PagedList from '../../../../src/components/PagedList';
import Section from '../../../../src/components/Section';
import { useServices } from '../../../../src/context/ServicesContext';
import { useApiQuery } from '../../../../src/hooks/useApiQuery';

export default function ProgrammesSegment({ Layout }) {
  const { api } = useServices();
  const query = useApiQuery(['programmes'], api.programmes.listProgrammes);
  const { data: enrolments = [] } = useEnrolmentsQuery();
  const activeEnrolment = findActiveEnrolment(enrolments);

  return (
    <Layout query={query}>
      <PagedList
        query={query}
        items={query.data?.items.filter(({ id }) => id !== activeEnrolment?.programmeId)}
        header={
          <>
            {activeEnrolment && (
              <Section title="Current programme">
                <ActiveProgrammeCard enrolment={activeEnrolment} />
              </Section>
            )}
            <Section title={activeEnrolment ? 'Other programmes' : 'Choose a programme'} />
          </>
        }
        emptyState={
          <EmptyState
            icon="flag"
            title="No programmes to join"
            message="New programmes will appear here."
          />
        }
        renderItem={(programme) => (
          <ProgrammeRow
            programme={programme}
            isCompleted={findCurrentEnrolment(enrolments, programme.id)?.status === 'completed'}
          />
        )}
      />
    </Layout>
  );
}
