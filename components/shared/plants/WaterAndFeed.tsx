import { Button } from '@/components/ui/Button';
import { layout, Wrap } from '@/components/ui/layout';

export const WaterAndFeed = ({ onWater, onFeed }: { onWater(): void; onFeed(): void }) => (
  <Wrap>
    <Button label="Feed" icon="flask-outline" onPress={onFeed} style={layout.grow} />
    <Button
      label="Water/Weigh"
      icon="watering-can"
      tone="primary"
      onPress={onWater}
      style={layout.grow}
    />
  </Wrap>
);
