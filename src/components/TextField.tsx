import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useAnnouncement } from './useAnnouncement';
import { useTranslator } from './useTranslator';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  onChangeText: (text: string) => void;
  errorMessage?: string;
  /** A pill with a magnifier and a clear button, whose label is the placeholder. */
  isSearch?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps): ReactNode {
  const { label, errorMessage, isSearch, ...inputProps } = props;
  const styles = useStyles();
  const { colors, iconSize } = useTheme();
  const { translate } = useTranslator();
  const [isFocused, setFocused] = useState(false);
  useAnnouncement(errorMessage);

  return (
    <View style={styles.field}>
      {!isSearch && (
        <AppText variant="subtitle" color="textSecondary" aria-hidden>
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.box,
          isSearch && styles.searchBox,
          isFocused && styles.focusedBox,
          errorMessage !== undefined && styles.invalidBox,
        ]}
      >
        {isSearch && <Icon name="search-outline" size={iconSize.trailing} color="textSecondary" />}
        <TextInput
          aria-label={label}
          allowFontScaling={false}
          disableFullscreenUI
          cursorColor={colors.accent}
          selectionHandleColor={colors.accent}
          placeholderTextColor={colors.textSecondary}
          {...(isSearch && {
            placeholder: label,
            role: 'searchbox',
            autoCapitalize: 'none',
            autoCorrect: false,
            enterKeyHint: 'search',
          })}
          {...inputProps}
          style={styles.input}
          onFocus={(event) => {
            setFocused(true);
            props.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            props.onBlur?.(event);
          }}
        />
        {isSearch && Boolean(props.value) && (
          <IconButton
            icon="close-circle"
            size={iconSize.trailing}
            color="textSecondary"
            label={translate('common.clearSearch')}
            onPress={() => props.onChangeText('')}
          />
        )}
      </View>
      {errorMessage !== undefined && (
        <View style={styles.error}>
          <Icon name="alert-circle" size={iconSize.small} color="error" />
          <AppText variant="subtitle" color="error">
            {errorMessage}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((theme) => {
  const { colors, radius, spacing, touchTarget, typography } = theme;
  const thickOutline = { outlineStyle: 'solid', outlineWidth: 2, outlineOffset: -2 } as const;
  return {
    field: { gap: spacing.xs },
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: radius.input,
      borderWidth: theme.cardBorder.borderWidth,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    searchBox: { borderRadius: radius.pill, paddingLeft: spacing.lg - 2 },
    focusedBox: { ...thickOutline, outlineColor: colors.accent },
    invalidBox: { ...thickOutline, outlineColor: colors.error },
    input: {
      ...typography.body,
      flex: 1,
      minWidth: 0,
      minHeight: touchTarget,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
      color: colors.text,
    },
    error: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  };
});
