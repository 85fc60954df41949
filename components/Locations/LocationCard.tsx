import { useState } from 'react';
import { Button, IconButton } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Label } from '@/components/ui/Label';
import { Card, Fill, layout, Wrap } from '@/components/ui/layout';
import { useLeaveGuard } from '@/hooks/useFormExit';
import { useSingleRun } from '@/hooks/useSingleRun';
import { useAppDispatch, useSelect } from '@/hooks/useStore';
import { selectCropsAtLocation, selectLocations } from '@/redux/selectors/records';
import { deleteLocation, renameLocation } from '@/redux/thunks/crops';
import { cropList } from '@/rules/crops/cropNames';
import { readUniqueName } from '@/rules/input/fields';
import type { Location } from '@/types/records';
import { confirm } from '@/utils/dialog';
import { withoutId } from '@/utils/lists';

function Rename({ location, onDone }: { location: Location; onDone(): void }) {
  const dispatch = useAppDispatch();
  const run = useSingleRun();
  const [typed, setTyped] = useState(location.name);
  const { value, error } = readUniqueName(
    typed,
    withoutId(useSelect(selectLocations), location.id),
  );
  useLeaveGuard(typed !== location.name);
  return (
    <Card>
      <Field label="Location name" autoFocus value={typed} onChange={setTyped} error={error} />
      <Wrap>
        <Button label="Cancel" onPress={onDone} style={layout.grow} />
        <Button
          label="Save"
          tone="primary"
          disabled={!value}
          onPress={() => value && run(() => dispatch(renameLocation(location, value)).then(onDone))}
          style={layout.grow}
        />
      </Wrap>
    </Card>
  );
}

export function LocationCard({ location }: { location: Location }) {
  const dispatch = useAppDispatch();
  const run = useSingleRun();
  const crops = useSelect(selectCropsAtLocation, location.id);
  const [isRenaming, setIsRenaming] = useState(false);

  async function remove() {
    // A location in use goes straight to the refusal, which names its crops.
    if (crops.length > 0 || (await confirm('Delete', { title: `Delete ${location.name}?` }))) {
      await run(() => dispatch(deleteLocation(location)));
    }
  }

  if (isRenaming) return <Rename location={location} onDone={() => setIsRenaming(false)} />;
  return (
    <Card style={layout.row}>
      <Fill>
        <Label kind="name">{location.name}</Label>
        <Label kind="small">{crops.length > 0 ? cropList(crops) : 'No crops'}</Label>
      </Fill>
      <IconButton
        label={`Rename ${location.name}`}
        icon="pencil-outline"
        onPress={() => setIsRenaming(true)}
      />
      <IconButton
        label={`Delete ${location.name}`}
        icon="trash-can-outline"
        tone="danger"
        onPress={remove}
      />
    </Card>
  );
}
