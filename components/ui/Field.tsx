import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { LIMITS } from '@/rules/input/limits';
import type { NumberDraft } from '@/rules/input/units';
import { FieldFrame, fieldStyles, type FrameProps } from './FieldFrame';
import { Icon } from './Icon';
import { Label } from './Label';
import { Tap } from './Tap';
import { colors, fontSize, size, space } from './theme';

// Well past each limit: too long a paste is refused with a message, and a huge one cannot hang.
const MOST_TYPED = { line: LIMITS.nameLength * 5, note: LIMITS.noteLength * 5 };

export interface Focusable {
  focus(): void;
}

interface FieldProps extends FrameProps, Omit<TextInputProps, 'style' | 'onChange'> {
  value: string;
  onChange(text: string): void;
  unit?: string;
  /** Marks a field whose error is shown elsewhere. */
  isWrong?: boolean;
  /** A compact field has no clear button. A large one is read at arm's length. */
  look?: 'compact' | 'large';
  /** Moves on when the keyboard's "next" is pressed. */
  onNext?(): void;
  ref?: Ref<Focusable>;
}

export function Field(props: FieldProps) {
  const { label, caption, error, isWrong, style, onChange, unit, look, onNext, ref, ...input } =
    props;
  const inputRef = useRef<TextInput>(null);
  const focus = () => inputRef.current?.focus();
  useImperativeHandle(ref, () => ({ focus }));
  const [isFocused, setIsFocused] = useState(false);
  const [wasEdited, setWasEdited] = useState(false);
  // An empty field that was never reached is not yet a mistake.
  const shownError = wasEdited || input.value !== '' ? error : undefined;
  const isMarked = isWrong || Boolean(shownError);

  function change(text: string) {
    setWasEdited(true);
    onChange(text);
  }

  function clear() {
    change('');
    focus();
  }

  return (
    <FieldFrame label={label} caption={caption} error={shownError} style={style}>
      <View style={[fieldStyles.box, isFocused && styles.focused, isMarked && styles.wrong]}>
        <TextInput
          ref={inputRef}
          aria-label={label}
          aria-invalid={isMarked}
          maxLength={input.multiline ? MOST_TYPED.note : MOST_TYPED.line}
          placeholderTextColor={colors.muted}
          // Off once focused or while empty, or a late selection would swallow the first digit.
          selectTextOnFocus={look === 'compact' && input.value !== '' && !isFocused}
          enterKeyHint={onNext ? 'next' : input.multiline ? undefined : 'done'}
          submitBehavior={onNext && 'submit'}
          onSubmitEditing={onNext}
          {...input}
          onChangeText={change}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[fieldStyles.text, styles.input, look === 'large' && styles.large]}
        />
        {unit && (
          <Label aria-hidden kind="small" style={styles.unit}>
            {unit}
          </Label>
        )}
        {!look && input.value !== '' && (
          <Tap aria-label="Clear" tabIndex={-1} onPress={clear} style={styles.clear}>
            <Icon name="close" size={18} color={colors.muted} />
          </Tap>
        )}
      </View>
    </FieldFrame>
  );
}

export interface NumberFieldProps extends Omit<FieldProps, 'value' | 'onChange'> {
  value: NumberDraft;
  onChange(draft: NumberDraft): void;
}

export const NumberField = ({ value, onChange, ...props }: NumberFieldProps) => (
  <Field
    inputMode="decimal"
    look="compact"
    {...props}
    value={value.text}
    onChange={(text) => onChange({ text })}
  />
);

export const SearchField = (props: FieldProps) => (
  <Field
    caption={null}
    placeholder={props.label}
    autoCorrect={false}
    autoCapitalize="none"
    {...props}
  />
);

const styles = StyleSheet.create({
  input: {
    minHeight: size.target,
    paddingVertical: space.s,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  large: { fontSize: fontSize.figure, fontWeight: '600', minHeight: size.target + space.s },
  focused: { borderColor: colors.leafDark, boxShadow: `0 0 0 1px ${colors.leafDark}` },
  wrong: { borderColor: colors.coralDark, boxShadow: `0 0 0 1px ${colors.coralDark}` },
  unit: { paddingRight: space.s, flexShrink: 0 },
  clear: { alignItems: 'center' },
});
