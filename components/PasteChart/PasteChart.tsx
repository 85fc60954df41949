import { useRef, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import type { PastedPlan } from '@/rules/plans/pastedChart/chartPlan';
import { ChartForm } from './ChartForm';

interface PasteChartProps {
  onUse(plan: PastedPlan): void;
  style?: StyleProp<ViewStyle>;
}

/** A button and its sheet. It hands over what it read, and saves nothing. */
export function PasteChart({ onUse, style }: PasteChartProps) {
  const [openedWith, setOpenedWith] = useState<string>();
  // A sheet is easily swiped away, so the text waits for the next opening.
  const keptText = useRef('');
  const close = () => setOpenedWith(undefined);

  function handOver(plan: PastedPlan) {
    keptText.current = '';
    close();
    onUse(plan);
  }

  return (
    <>
      <Button
        label="Paste a chart"
        icon="content-paste"
        onPress={() => setOpenedWith(keptText.current)}
        style={style}
      />
      {openedWith !== undefined && (
        <Sheet title="Paste a chart" onClose={close}>
          <ChartForm
            firstText={openedWith}
            onType={(text) => (keptText.current = text)}
            onUse={handOver}
          />
        </Sheet>
      )}
    </>
  );
}
