import { useOperatorQuery } from '../../redux/api/accountApi';
import { PendingPart, Section, Text } from '../kit';

function Details({ title, lines }) {
  const given = lines.filter(Boolean);
  if (given.length === 0) return null;
  return (
    <Section title={title}>
      <Text selectable variant="input" color="label">
        {given.join('\n')}
      </Text>
    </Section>
  );
}

/** Who "we" are in the legal pages, and whom to complain to, as far as the operator has said. */
export function OperatorDetails() {
  const query = useOperatorQuery();
  if (!query.data) return <PendingPart name="Our contact details" query={query} />;
  const { name, address, contact, grievanceOfficer, grievanceContact } = query.data;
  return (
    <>
      <Details title="Who runs Chaabi" lines={[name, address, contact]} />
      <Details title="Grievance officer" lines={[grievanceOfficer, grievanceContact]} />
    </>
  );
}
