import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Heading, Label } from './Label';
import { Card, Stack } from './layout';
import { colors, radius, space } from './theme';

interface HintProps {
  title?: string;
  text: string;
  children?: ReactNode;
}

/** Points something out without standing in the way. */
export const Hint = ({ title, text, children }: HintProps) => (
  <Stack style={styles.hint}>
    {title && <Heading color={colors.amberInk}>{title}</Heading>}
    <Label aria-live="polite" kind="small" color={colors.amberInk}>
      {text}
    </Label>
    {children}
  </Stack>
);

interface MessageCardProps {
  icon: IconName;
  title: string;
  text: string;
  children?: ReactNode;
}

/** An empty state, a notice or a failure, with what to do next. */
export const MessageCard = ({ icon, title, text, children }: MessageCardProps) => (
  <Card style={styles.message}>
    <Icon name={icon} size={40} color={colors.leaf} />
    <Heading kind="title" style={styles.centred}>
      {title}
    </Heading>
    <Label kind="small" style={styles.centred}>
      {text}
    </Label>
    {children}
  </Card>
);

const styles = StyleSheet.create({
  hint: { padding: space.s, borderRadius: radius.small, backgroundColor: colors.amberPale },
  message: { alignItems: 'center', padding: space.l },
  centred: { textAlign: 'center' },
});
