import type { ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import type { Fault } from '@/rules/input/checked';
import { Button } from './Button';
import { Label } from './Label';
import { layout, Row, Stack } from './layout';
import { Tap } from './Tap';
import { colors } from './theme';

const FIX_MARKED = 'Fix the marked field to save.';

interface SaveBarProps {
  /** Absent while the form cannot be saved. */
  onSave: (() => unknown) | undefined;
  /** Why it cannot. */
  blocker?: string;
  /** Names the row that it is waiting for. A press on the bar then goes there. */
  fault?: Fault;
  onFault?(rowId: string, field: string): void;
  /** What saving will do. */
  note?: string;
  besideNote?: ReactNode;
}

export function SaveBar(props: SaveBarProps) {
  const { onSave, blocker = FIX_MARKED, fault, onFault, note, besideNote } = props;
  const text = onSave ? note : (fault?.text ?? blocker);

  function goTo({ rowId, field }: Fault) {
    // A phone scrolls only to a field that gains the focus.
    Keyboard.dismiss();
    onFault?.(rowId, field);
  }

  return (
    <Stack>
      {text ? (
        <Row aria-hidden={Boolean(fault)}>
          <Label
            kind="caption"
            color={fault && colors.coralInk}
            numberOfLines={3}
            style={layout.fill}
          >
            {text}
          </Label>
          {fault ? (
            <Label kind="strong" color={colors.leafInk}>
              Show
            </Label>
          ) : (
            besideNote
          )}
        </Row>
      ) : null}
      <Button label="Save" tone="primary" disabled={!onSave} onPress={() => onSave?.()} />
      {fault && (
        <Tap
          aria-label={`${fault.text} Show it`}
          onPress={() => goTo(fault)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Stack>
  );
}
