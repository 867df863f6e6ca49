import ExportCard from './components/ExportCard';
import Notice from '../../../../src/components/Notice';
import Screen from '../../../../src/components/Screen';
import Text from '../../../../src/components/Text';

export default function DataExportScreen() {
  return (
    <Screen title="Export my data">
      <Text tone="secondaryText">
        Your data is yours to keep. Anyone with the file can read it, so save it somewhere private.
      </Text>
      <ExportCard
        format="json"
        documentName="Fourfold data"
        icon="archive"
        title="Everything"
        subtitle="JSON file"
        description="Your profile, readings, labs, meals, activity, check-ins, programmes, messages and who viewed your data."
        buttonLabel="Export everything"
      />
      <ExportCard
        format="fhir"
        documentName="Fourfold health record"
        icon="medkit"
        tone="success"
        title="Health record"
        subtitle="FHIR R4 file"
        description="Your readings, labs, daily steps and medications, in a standard format for clinics and other health apps."
        buttonLabel="Export health record"
        buttonVariant="secondary"
      />
      <Notice message="Lab report PDFs are listed by name and size only. To save one, open it from Labs on the Track tab." />
    </Screen>
  );
}
