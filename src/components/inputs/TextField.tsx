import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '../../themes/ThemeProvider';
import { FONT_FAMILIES } from '../../themes/typography';
import { IconButton } from '../buttons/IconButton';
import { FieldFrame, type FieldProps } from './FieldFrame';

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'style' | 'secureTextEntry'> {
  isPassword?: boolean;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  icon,
  hint,
  errorMessage,
  isPassword = false,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <FieldFrame
      label={label}
      isLabelHidden={isLabelHidden}
      icon={icon}
      hint={hint}
      errorMessage={errorMessage}
      isFocused={isFocused}
    >
      <TextInput
        aria-label={label}
        secureTextEntry={isPassword && !isRevealed}
        autoCapitalize={isPassword ? 'none' : undefined}
        autoCorrect={false}
        keyboardAppearance={theme.name}
        placeholderTextColor={theme.colors.textSecondary}
        cursorColor={theme.tones.success.foreground}
        {...inputProps}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, { color: theme.colors.text }]}
      />
      {isPassword && (
        <IconButton
          variant="muted"
          icon={isRevealed ? EyeOff : Eye}
          aria-label={t(
            isRevealed ? 'common.hidePassword' : 'common.showPassword',
          )}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      )}
      {trailing}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    paddingRight: 10,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
    // FieldFrame draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
