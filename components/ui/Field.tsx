import { createContext, use, useImperativeHandle, useRef, useState, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { LIMITS } from '@/rules/input/limits';
import type { NumberDraft } from '@/rules/input/units';
import { forgetLastTap } from './doubleTap';
import { FieldFrame, fieldStyles, type FrameProps } from './FieldFrame';
import { Icon } from './Icon';
import { focusInput, SheetInput } from './keyboard';
import { Label } from './Label';
import { Tap } from './Tap';
import { colors, fontSize, size, space } from './theme';

export const IsInSheet = createContext(false);

export interface Focusable {
  focus(): void;
}

interface FieldProps extends FrameProps, Omit<TextInputProps, 'style' | 'onChange'> {
  value: string;
  onChange(text: string): void;
  unit?: string;
  /** The most characters that its rule takes, if that is more than a note's. */
  limit?: number;
  /** Shows its error even if it was never touched: set it once nothing else keeps Save off. */
  blocksSave?: boolean;
  /** Marks a field whose error is shown elsewhere. */
  isWrong?: boolean;
  /** A compact field has no clear button. A large one is read at arm's length. */
  look?: 'compact' | 'large';
  /** Moves on when the keyboard's "next" is pressed. */
  onNext?(): void;
  ref?: Ref<Focusable>;
}

export function Field(props: FieldProps) {
  const { label, caption, error, isWrong, blocksSave, style, unit, look, ...typing } = props;
  const { limit, onChange, onNext, onFocus, onBlur, ref, ...input } = typing;
  const Input = use(IsInSheet) ? SheetInput : TextInput;
  const inputRef = useRef<TextInput>(null);
  const focus = () => focusInput(inputRef.current);
  useImperativeHandle(ref, () => ({ focus }));
  const [isFocused, setIsFocused] = useState(false);
  const [wasEdited, setWasEdited] = useState(false);
  // An empty field that was never reached is not yet a mistake.
  const shownError = blocksSave || wasEdited || input.value !== '' ? error : undefined;
  const isMarked = isWrong || Boolean(shownError);

  function change(text: string) {
    forgetLastTap();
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
        <Input
          ref={inputRef}
          aria-label={label}
          aria-invalid={isMarked}
          // Well past the limit: too long a paste gets its message, and a huge one cannot hang.
          maxLength={2 * (limit ?? LIMITS.noteLength)}
          placeholderTextColor={colors.muted}
          // Off once focused or while empty, or a late selection would swallow the first digit.
          selectTextOnFocus={look === 'compact' && input.value !== '' && !isFocused}
          enterKeyHint={onNext ? 'next' : input.multiline ? undefined : 'done'}
          submitBehavior={onNext && 'submit'}
          onSubmitEditing={onNext}
          {...input}
          onChangeText={change}
          // A phone has no "invalid" state, so the error is read out with the field.
          accessibilityHint={shownError ?? (isWrong ? 'Needs a fix' : input.accessibilityHint)}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            fieldStyles.text,
            styles.input,
            look === 'large' && styles.large,
            input.multiline && styles.lines,
          ]}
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
    onChange={(text) => onChange({ text, was: value.stored ?? value.was })}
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
  // A first line stands where a single one would.
  lines: { paddingVertical: space.m },
  large: { fontSize: fontSize.figure, fontWeight: '600', minHeight: size.target + space.s },
  focused: { borderColor: colors.leafDark, boxShadow: `0 0 0 1px ${colors.leafDark}` },
  wrong: { borderColor: colors.coralDark, boxShadow: `0 0 0 1px ${colors.coralDark}` },
  unit: { paddingRight: space.s, flexShrink: 0 },
  clear: { alignItems: 'center' },
});
