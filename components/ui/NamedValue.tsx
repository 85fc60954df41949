import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Label } from './Label';
import { Wrap } from './layout';

interface NamedValueProps {
  name: string;
  value: string;
  isHeading?: boolean;
}

export const NamedValue = memo(function NamedValue({ name, value, isHeading }: NamedValueProps) {
  return (
    <Wrap accessible role="group" aria-label={`${name}: ${value}`} style={styles.line}>
      <Label kind={isHeading ? 'name' : 'body'}>{name}</Label>
      <Label kind="name">{value}</Label>
    </Wrap>
  );
});

const styles = StyleSheet.create({ line: { justifyContent: 'space-between', rowGap: 0 } });
