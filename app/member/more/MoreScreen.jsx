import AccountSummary from './components/AccountSummary';
import MenuRow from './components/MenuRow';
import MenuTiles from './components/MenuTiles';
import MessageEmailsRow from './components/MessageEmailsRow';
import AppearanceSelect from '../../../src/components/AppearanceSelect';
import RowGroup from '../../../src/components/RowGroup';
import Screen from '../../../src/components/Screen';
import Section from '../../../src/components/Section';
import SignOutRows from '../../../src/components/SignOutRows';

export default function MoreScreen() {
  return (
    <Screen title="More">
      <AccountSummary />
      <MenuTiles />
      <Section title="Your care">
        <RowGroup>
          <MenuRow icon="document-text" title="Summary for my doctor" routeName="DoctorSummary" />
          <MenuRow icon="medkit" tone="danger" title="Get urgent help" routeName="UrgentHelp" />
        </RowGroup>
      </Section>
      <Section title="Settings">
        <RowGroup>
          <MenuRow icon="speedometer" tone="success" title="Units" routeName="Units" />
          <MessageEmailsRow />
        </RowGroup>
      </Section>
      <Section title="Appearance">
        <AppearanceSelect />
      </Section>
      <Section title="Your data">
        <RowGroup>
          <MenuRow icon="eye" tone="accent" title="Who viewed my data" routeName="AccessLog" />
          <MenuRow icon="download" title="Export my data" routeName="DataExport" />
          <MenuRow
            icon="lock-closed"
            tone="success"
            title="Privacy notice"
            routeName="PrivacyNotice"
          />
        </RowGroup>
      </Section>
      <Section title="App and account">
        <RowGroup>
          <MenuRow icon="information-circle" title="About" routeName="About" />
        </RowGroup>
        <SignOutRows />
        <RowGroup>
          <MenuRow icon="trash" tone="danger" title="Delete account" routeName="DeleteAccount" />
        </RowGroup>
      </Section>
    </Screen>
  );
}
