import { useState } from 'react';
import { FeedExceptions } from '@/components/shared/feeding/FeedExceptions';
import { StillGrowing } from '@/components/shared/feeding/StillGrowing';
import { MomentFields } from '@/components/shared/fields/MomentFields';
import { ProductPicker } from '@/components/shared/products/ProductPicker';
import { Button } from '@/components/ui/Button';
import { Heading } from '@/components/ui/Label';
import { Card } from '@/components/ui/layout';
import { ListPage } from '@/components/ui/Page';
import { SaveBar } from '@/components/ui/SaveBar';
import { Screen } from '@/components/ui/Screen';
import { getsLine } from '@/rules/plans/feedForm';
import {
  withLine,
  withLineReset,
  withoutLine,
  withProduct,
  withProductAdded,
  withProductEdit,
  type FeedLine,
  type PickedProduct,
} from '@/rules/plans/feedLines';
import type { Crop } from '@/types/records';
import { newId } from '@/utils/newId';
import { DoseSource } from './DoseSource';
import { FeedLineFields } from './FeedLineFields';
import { FeedTarget } from './FeedTarget';
import { useFeedingForm } from './useFeedingForm';
import { OwnWater, WaterFields } from './WaterFields';

const HEADING = { id: 'heading', heading: 'For each plant' };

export function NutrientLog({ crop, firstPlantId }: { crop: Crop; firstPlantId: string | null }) {
  const { draft, edit, cropDay, plants, water, fedWater, lines, ...form } = useFeedingForm(
    crop,
    firstPlantId,
  );
  const [picking, setPicking] = useState<{ line?: FeedLine }>();
  const [wantsEach, setWantsEach] = useState(false);
  const showsEach = plants.length > 1 && (wantsEach || water.some((row) => row.own));
  const leftOut = water.flatMap((row) => (fedWater.includes(row) ? [] : row.plant));

  function pick(product: PickedProduct) {
    const line = picking?.line;
    const id = newId();
    // The picker may have renamed the line's product since it opened.
    if (lines.some((shown) => shown.id === line?.id && shown.product === product.name)) return;
    edit((edits) =>
      line
        ? withLine(edits, withProduct(line, product))
        : withProductAdded(edits, cropDay?.doses ?? [], product, id),
    );
  }

  return (
    <Screen title="Nutrient log" context={crop.name} footer={<SaveBar {...form.saveBar} />}>
      <ListPage
        data={[...(showsEach ? water : []), ...(lines.length > 0 ? [HEADING] : []), ...lines]}
        rowHeight={showsEach ? 54 : 168}
        renderItem={({ item }) =>
          'heading' in item ? (
            <Heading>{item.heading}</Heading>
          ) : 'plant' in item ? (
            <OwnWater
              plant={item.plant}
              recent={item.recent}
              text={item.wateringId ? undefined : (item.own ?? draft.water).text}
              error={item.own && item.error}
              edit={edit}
            />
          ) : (
            <Card>
              <FeedLineFields
                line={item}
                waters={fedWater.flatMap(({ plant, waterMl }) =>
                  waterMl && getsLine(plant, item, form.leftOut) ? waterMl : [],
                )}
                notFor={form.leftOut?.get(item.id)?.filter((plant) => !leftOut.includes(plant))}
                dosesPer={cropDay?.plan.dosesPer}
                onChange={(line) => edit((edits) => withLine(edits, line))}
                onPickProduct={(line) => setPicking({ line })}
                onReset={({ id }) => edit((edits) => withLineReset(edits, id))}
                onRemove={({ id }) => edit((edits) => withoutLine(edits, id))}
              />
            </Card>
          )
        }
        ListHeaderComponent={
          <Card>
            <FeedTarget
              plants={form.cropPlants.map(({ plant }) => plant)}
              plantId={draft.plantId}
              onChange={(plantId) => edit({ plantId })}
            />
            <DoseSource
              crop={crop}
              plant={draft.plantId ? plants[0]?.plant : undefined}
              day={form.day}
            />
            <StillGrowing crop={crop} loggedDay={form.day} />
            <FeedExceptions leftOut={leftOut} secondFeedFor={form.isSecondFeed ? [] : undefined} />
            <WaterFields
              plants={plants}
              rows={water}
              draft={draft}
              autoFocus={lines.length > 0}
              edit={edit}
              onShowEach={plants.length > 1 && !showsEach ? () => setWantsEach(true) : undefined}
            />
          </Card>
        }
        ListFooterComponent={
          <>
            <Button label="Add product" icon="plus" onPress={() => setPicking({})} />
            <Card>
              <MomentFields
                value={draft.moment}
                error={form.at.error}
                onChange={(moment) => edit({ moment })}
              />
            </Card>
          </>
        }
      />
      {picking && (
        <ProductPicker
          selected={picking.line?.product}
          lines={lines}
          edits={draft.productEdits}
          onPick={pick}
          onEdit={(change) => edit((edits) => withProductEdit(edits, change))}
          onClose={() => setPicking(undefined)}
        />
      )}
    </Screen>
  );
}
