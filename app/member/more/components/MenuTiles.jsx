import MenuTile from './MenuTile';
import Columns from '../../../../src/components/Columns';

export default function MenuTiles() {
  return (
    <>
      <Columns>
        <MenuTile
          icon="gift"
          tone="warning"
          title="Benefits"
          subtitle="Partner offers"
          routeName="Benefits"
        />
        <MenuTile
          icon="alarm"
          tone="accent"
          title="Reminders"
          subtitle="At your times"
          routeName="Reminders"
        />
      </Columns>
      <Columns>
        <MenuTile
          icon="watch"
          tone="primary"
          title="Connect devices"
          subtitle="Steps, exercise and readings"
          routeName="ConnectDevices"
        />
        <MenuTile
          icon="clipboard"
          tone="success"
          title="Retake assessments"
          subtitle="Food and lifestyle"
          routeName="Assessments"
        />
      </Columns>
    </>
  );
}
