import { useState, type ReactNode, type Ref } from 'react';
import { ScrollView, TextInput, View, type TextInputProps } from 'react-native';
import { palette } from '@/constants/tokens';
import { Chip } from './Chip';
import { Labelled, type Labelling } from './Labelled';
import { Type } from './Type';

export interface FieldProps extends Labelling, Omit<TextInputProps, 'className' | 'style'> {
  /** Inside the box at the right: a unit as text, or an icon button. */
  adornment?: ReactNode;
  /** Chips under the box, each of which replaces the text. */
  suggestions?: readonly string[];
  /** With `multiline`: starts one line high, and grows. */
  short?: boolean;
  ref?: Ref<TextInput>;
}

export function Field(props: FieldProps) {
  const { label, mark, error, warning, hint, onGreen, className, adornment, suggestions, short, ...input } =
    props;
  const [focused, setFocused] = useState(false);
  const ring = focused ? 'web:outline web:outline-1 web:outline-green' : '';
  const restingOutline = focused ? 'border-green' : 'border-field-outline';
  return (
    <Labelled {...{ label, mark, error, warning, hint, onGreen, className }}>
      <View
        className={`flex-row items-center rounded-card border bg-page ${error ? 'border-danger' : restingOutline} ${ring}`}
      >
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={palette.muted}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          maxFontSizeMultiplier={2}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          className={`w-0 grow rounded-card px-3 font-regular text-[16px] text-ink web:outline-none ${
            input.multiline ? 'py-3 web:[field-sizing:content]' : 'py-0'
          } ${input.multiline && !short ? 'min-h-24' : 'min-h-[46px]'}`}
        />
        {typeof adornment === 'string' ? (
          <Type tone="muted" className="pl-1 pr-3">
            {adornment}
          </Type>
        ) : (
          adornment
        )}
      </View>
      {suggestions?.length ? (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
          contentContainerClassName="gap-2"
        >
          {suggestions.map((text) => (
            <Chip key={text} label={text} onPress={() => input.onChangeText?.(text)} />
          ))}
        </ScrollView>
      ) : null}
    </Labelled>
  );
}
