import { useNavigation } from '@react-navigation/native';
import { formatPhone } from '#domain/accounts/accounts.js';
import { CustomerCard, NextStepBy } from '../common/staff/CustomerCard';
import { Button, Card, Fact, Notice } from '../kit';

const Member = ({ request }) => (
  <>
    <CustomerCard request={request} />
    {request.isSuspended && (
      <Notice tone="waiting" title="Their account is suspended">
        They cannot sign in to read your answer, so ring them too.
      </Notice>
    )}
  </>
);

function Guest({ request }) {
  const navigation = useNavigation();
  const { givenPhone } = request;
  return (
    <Card isOutlined>
      <Notice tone="waiting" title="Unproven: this could be anybody">
        They were not signed in. Tell them nothing about any account, not even that there is one,
        and change nothing on their word alone.
      </Notice>
      <Fact label="Number that they typed" value={givenPhone && formatPhone(givenPhone)} />
      <NextStepBy request={request} />
      <Button
        kind="secondary"
        isSmall
        icon="search"
        title="Look up a number"
        onPress={() => navigation.navigate('StaffNumber')}
      />
    </Card>
  );
}

/** Tells staff who wrote, and how far to believe it. */
export const Writer = ({ request }) =>
  request.isUnproven ? <Guest request={request} /> : <Member request={request} />;
