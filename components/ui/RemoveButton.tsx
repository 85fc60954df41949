import { StyleSheet } from 'react-native';
import { IconButton } from './Button';
import { FieldFrame } from './FieldFrame';

/** Stands beside a captioned field. Its blank caption keeps the two level at any text size. */
export const RemoveButton = (props: { label: string; disabled?: boolean; onPress(): unknown }) => (
  <FieldFrame label={'\u00a0'}>
    <IconButton {...props} icon="trash-can-outline" style={styles.level} />
  </FieldFrame>
);

const styles = StyleSheet.create({ level: { marginTop: 1 } });
