import { useState } from 'react';
import { Body, Button, EmptyState, QueryView, Screen } from '../../components/kit';
import { Entries } from '../../components/tenancies/Entries';
import { useTenancyQuery } from '../../redux/api/tenanciesApi';

const AT_A_TIME = 20;

export function RentEntriesScreen({ route }) {
  const [shown, setShown] = useState(AT_A_TIME);
  return (
    <Screen title="Every entry">
      <QueryView query={useTenancyQuery(route.params.id)}>
        {(tenancy) =>
          tenancy.entries.length === 0 ? (
            <EmptyState
              icon="list"
              title="No entries yet"
              message="Payments and bills appear here, the newest first."
            />
          ) : (
            <Body>
              <Entries tenancy={tenancy} entries={tenancy.entries.slice(-shown).reverse()} />
              {shown < tenancy.entries.length && (
                <Button
                  kind="quiet"
                  title="Show earlier entries"
                  onPress={() => setShown(shown + AT_A_TIME)}
                />
              )}
            </Body>
          )
        }
      </QueryView>
    </Screen>
  );
}
