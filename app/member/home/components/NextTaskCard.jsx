import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import Card from '../../../../src/components/Card';
import ListRow from '../../../../src/components/ListRow';
import Text from '../../../../src/components/Text';
import { SPACE } from '../../../../src/constants/layout';
import { PILLAR_STYLES } from '../../../../src/constants/pillars';
import { useHasLargeText } from '../../../../src/hooks/useHasLargeText';
import TaskLinks from '../../coach/programmes/components/TaskLinks';
import TaskTick from '../../coach/programmes/components/TaskTick';
import { formatWeek } from '../../coach/programmes/programmeText';
import { useTaskLinks } from '../../coach/programmes/useTaskLinks';
import { openTab } from '../../openTab';

const ICON_TILE_WIDTH = 44;

function NextTask({ task }) {
  const navigation = useNavigation();
  // A second link would push the coach's card off the first screen.
  const links = useTaskLinks(task).slice(0, 1);
  const hasLargeText = useHasLargeText();

  return (
    <>
      <Text variant="overline" role="heading" style={styles.heading}>
        Next task · {formatWeek(task.week, task.weeks)}
      </Text>
      <View style={styles.row}>
        <View style={styles.task}>
          <ListRow
            {...PILLAR_STYLES[task.pillar]}
            title={task.text}
            subtitle={task.programmeTitle}
            trailing={null}
            onPress={() =>
              navigation.navigate('ProgrammeDetail', { programmeId: task.programmeId })
            }
          />
        </View>
        <TaskTick
          key={task.id}
          enrolmentId={task.enrolmentId}
          task={task}
          isDone={false}
          style={styles.tick}
        />
      </View>
      <TaskLinks links={links} indent={hasLargeText ? 0 : ICON_TILE_WIDTH + SPACE.md} />
    </>
  );
}

function ProgrammeInvitation() {
  const navigation = useNavigation();

  return (
    <ListRow
      icon="flag"
      title="Choose a programme"
      subtitle="A few small tasks a week, at your own pace"
      onPress={() => openTab(navigation, 'Coach', { segment: 'programmes' })}
    />
  );
}

export default function NextTaskCard({ home }) {
  return (
    <Card hasPadding={false}>
      {home.nextTask ? <NextTask task={home.nextTask} /> : <ProgrammeInvitation />}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.lg },
  row: { flexDirection: 'row' },
  task: { flex: 1 },
  tick: { paddingLeft: SPACE.xs },
});
