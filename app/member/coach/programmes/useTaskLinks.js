import { useNavigation } from '@react-navigation/native';

import { useViewedMember } from '../../../../src/context/ViewedMemberContext';
import { openTab } from '../../openTab';

function buildActionLink({ action, biometricType }, navigation) {
  const linksByAction = {
    log_food: {
      icon: 'restaurant',
      label: 'Log food',
      onPress: () => navigation.navigate('FoodLog'),
    },
    add_biometric: {
      icon: 'pulse',
      label: 'Add a reading',
      onPress: () => navigation.navigate('BiometricForm', { type: biometricType }),
    },
    log_activity: {
      icon: 'walk',
      label: 'Log activity',
      onPress: () => navigation.navigate('ActivityForm'),
    },
    message_coach: {
      icon: 'chatbubble',
      label: 'Message your coach',
      onPress: () => openTab(navigation, 'Coach', { segment: 'messages' }),
    },
  };
  return linksByAction[action];
}

/** Returns an { icon, label, onPress } for each screen that helps with task. A coach gets none. */
export function useTaskLinks(task) {
  const navigation = useNavigation();
  const { isOwner } = useViewedMember();
  const { articleId, articleTitle } = task;

  if (!isOwner) {
    return [];
  }
  const articleLink = articleId && {
    icon: 'book',
    label: `Read: ${articleTitle}`,
    onPress: () => navigation.navigate('Article', { articleId }),
  };
  return [buildActionLink(task, navigation), articleLink].filter(Boolean);
}
