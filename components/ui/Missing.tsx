import { goHome } from '@/utils/routes';
import { Button } from './Button';
import { MessageCard } from './Notice';
import { Page } from './Page';
import { Screen } from './Screen';

/** Where a link to a deleted or unknown record ends. */
export const Missing = ({ what }: { what: string }) => (
  <Screen title="Not found">
    <Page>
      <MessageCard
        icon="leaf-off"
        title={`This ${what} is not here`}
        text="It may have been deleted."
      >
        <Button label="Go to my crops" tone="primary" onPress={goHome} />
      </MessageCard>
    </Page>
  </Screen>
);
