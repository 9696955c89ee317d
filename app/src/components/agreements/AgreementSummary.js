import { View } from 'react-native';
import { AGREEMENT_LIFECYCLE } from '#domain/agreements/lifecycle.js';
import { USES, agreementReference, agreementTitle } from '#domain/agreements/rules.js';
import { CITY_NAMES } from '#domain/basics/cities.js';
import { lastDayOfTerm } from '#domain/basics/months.js';
import { formatRupees } from '#domain/basics/rupees.js';
import { formatDate } from '#domain/basics/time.js';
import { countOf } from '#domain/basics/words.js';
import { Card, Fact, Pill, Section, Text } from '../kit';

const NOT_CHOSEN = 'Not chosen yet';

const period = (months) => (months === 0 ? 'None' : countOf(months, 'month'));

/** `children` are more pills. */
export function AgreementHeading({ agreement, children }) {
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-2">
        <Pill {...AGREEMENT_LIFECYCLE.states[agreement.status]} />
        {children}
      </View>
      <Text variant="title">{agreementTitle(agreement)}</Text>
      <Text selectable color="muted">
        {agreement.address}
      </Text>
    </View>
  );
}

export function AgreementDetails({ agreement, action }) {
  const { startDate, termMonths } = agreement;
  return (
    <Section title="Details" action={action}>
      <Card isOutlined>
        <Fact label="Landlord" value={agreement.landlordName} />
        <Fact label="Tenant" value={agreement.tenantName} />
        <Fact label="City" value={CITY_NAMES[agreement.cityId] ?? NOT_CHOSEN} />
        <Fact label="Use" value={USES[agreement.use] ?? NOT_CHOSEN} />
        <Fact label="Monthly rent" value={formatRupees(agreement.rent)} />
        <Fact label="Yearly rise" value={agreement.yearlyRise > 0 && `${agreement.yearlyRise}%`} />
        <Fact label="Deposit" value={formatRupees(agreement.deposit)} />
        <Fact label="Term" value={period(termMonths)} />
        <Fact label="Starts" value={formatDate(startDate)} />
        <Fact label="Ends" value={formatDate(lastDayOfTerm(startDate, termMonths))} />
        <Fact label="Lock-in" value={period(agreement.lockInMonths)} />
        <Fact label="Notice period" value={period(agreement.noticeMonths)} />
        <Fact label="Reference" value={agreementReference(agreement)} />
      </Card>
    </Section>
  );
}
