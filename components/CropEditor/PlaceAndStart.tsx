import { memo } from 'react';
import { DateField } from '@/components/shared/fields/DateField';
import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { Card, Wrap } from '@/components/ui/layout';
import type { FieldRef } from '@/components/ui/useListFocus';
import type { EditDraft } from '@/hooks/useDraft';
import { useSelect } from '@/hooks/useStore';
import { selectLocations } from '@/redux/selectors/records';
import type { CropDraft } from '@/rules/crops/cropForm';
import { sameName } from '@/rules/input/fields';

interface PlaceAndStartProps extends Pick<CropDraft, 'locationName' | 'startDate'> {
  locationError?: string;
  startError?: string;
  edit: EditDraft<CropDraft>;
  fieldRef: FieldRef;
}

export const PlaceAndStart = memo(function PlaceAndStart(props: PlaceAndStartProps) {
  const { edit, fieldRef, ...fields } = props;
  const locations = useSelect(selectLocations);
  return (
    <Card>
      <Field
        ref={fieldRef('place', 'locationName')}
        label="Location"
        caption="Location: pick one or type a new one"
        value={fields.locationName}
        onChange={(locationName) => edit({ locationName })}
        error={fields.locationError}
      />
      {locations.length > 0 && (
        <Wrap role="radiogroup" aria-label="Known places">
          {locations.map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              isSelected={sameName(name, fields.locationName)}
              onPress={() => edit({ locationName: name })}
            />
          ))}
        </Wrap>
      )}
      <DateField
        label="Start date"
        mode="date"
        value={fields.startDate}
        onChange={(startDate) => edit({ startDate })}
        error={fields.startError}
      />
    </Card>
  );
});
