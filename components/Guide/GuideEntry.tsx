import { StandardPlanOffer } from '@/components/shared/plans/StandardPlanOffer';
import { Button } from '@/components/ui/Button';
import { Heading, Label } from '@/components/ui/Label';
import { Card, Fields, Fill, layout, Stack } from '@/components/ui/layout';
import { Page } from '@/components/ui/Page';
import { Screen } from '@/components/ui/Screen';
import { useSingleRun } from '@/hooks/useSingleRun';
import type { GuideSpecies } from '@/types/guide';
import { openWikipedia } from '@/utils/wikipedia';
import { CareLines } from './CareLines';

const Cell = ({ caption, text }: { caption: string; text: string }) => (
  <Fill>
    <Label kind="caption">{caption}</Label>
    <Label kind="small">{text}</Label>
  </Fill>
);

export function GuideEntry({ species }: { species: GuideSpecies }) {
  const run = useSingleRun();
  return (
    <Screen
      title={species.commonName}
      context={`${species.scientificName} · ${species.group}`}
      footer={
        <Button
          label="Wikipedia"
          icon="wikipedia"
          onPress={() => run(() => openWikipedia(species))}
        />
      }
    >
      <Page>
        <CareLines species={species} />
        <Card>
          <Heading>Standard plan</Heading>
          <StandardPlanOffer species={species} />
        </Card>
        <Card>
          <Heading>Soil</Heading>
          <Label>{species.soilText}</Label>
        </Card>
        <Card>
          <Heading>Deficiencies</Heading>
          {species.deficiencies.map(({ nutrient, symptom, remedy }) => (
            <Stack key={nutrient + symptom} style={layout.divided}>
              <Label kind="strong">{nutrient}</Label>
              <Fields>
                <Cell caption="Symptom" text={symptom} />
                <Cell caption="Remedy" text={remedy} />
              </Fields>
            </Stack>
          ))}
        </Card>
        <Card>
          <Heading>Other names and close kinds</Heading>
          <Label kind="small">{species.otherNames.join(' · ')}</Label>
        </Card>
      </Page>
    </Screen>
  );
}
