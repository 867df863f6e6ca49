import Button from '../../src/components/Button';
import InfoCard from '../../src/components/InfoCard';
import Screen from '../../src/components/Screen';

const TOPICS = [
  {
    icon: 'folder-open',
    tone: 'primary',
    title: 'What Fourfold keeps',
    paragraphs: [
      'Your e-mail address and what you add: your profile, medications, questionnaire answers, readings, meals, activity, lab results, check-ins, programme progress and messages.',
      'They are kept on your provider’s server and used to work out your scores and to coach you. The app has no adverts or tracking.',
    ],
  },
  {
    icon: 'watch',
    tone: 'success',
    title: 'Health Connect and Apple Health',
    paragraphs: [
      'Nothing is read until you turn it on in Connect devices. Fourfold then reads your steps and exercise minutes for the last 7 days, also in the background, and saves them to your account.',
      'If you also choose to import readings, it reads your weight, blood pressure, glucose and resting heart rate.',
      'Fourfold never writes to either app. You can turn this off at any time. What was already saved stays in your account.',
    ],
  },
  {
    icon: 'eye',
    tone: 'accent',
    title: 'Who sees it',
    paragraphs: [
      'You and the coach assigned to you. If your coach changes, the new one sees your history and messages, and the old one loses access. “Who viewed my data”, under More, shows what a coach opened and on which day. Your scores and urgent readings also appear in your coach’s member list, which is not recorded there.',
      'The people who run the service for your provider can reach its database, and see results for groups of members.',
      'Other members and benefit partners see nothing. Our e-mails hold no health details.',
    ],
  },
  {
    icon: 'phone-portrait',
    tone: 'warning',
    title: 'What stays on this phone',
    paragraphs: [
      'An encrypted copy of what you last viewed, so that you can read it offline, along with your reminders and any file that you opened or exported.',
      'Signing out erases them. It cannot take back a file that you shared with someone or saved elsewhere.',
    ],
  },
  {
    icon: 'download',
    tone: 'primary',
    title: 'Taking or deleting your data',
    paragraphs: [
      'Under More, you can export a copy of your data whenever you like.',
      '“Delete account” removes all of your records and files from Fourfold straight away. Your provider can tell you how long its backups are kept.',
    ],
  },
];

export default function PrivacyNoticeScreen({ navigation }) {
  return (
    <Screen title="Privacy notice">
      {TOPICS.map((topic) => (
        <InfoCard key={topic.title} {...topic} />
      ))}
      <Button label="Close" variant="secondary" onPress={navigation.goBack} />
    </Screen>
  );
}
