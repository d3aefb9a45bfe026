import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Text from '../basics/Text';

/** A field's label above it, and its error (or else its hint) below. */
export default function FieldFrame({ label, hint, error, children }) {
  const { t } = useTranslation();
  return (
    <View style={{ gap: 8 }}>
      <Text variant="bodyStrong" tone="soft">
        {label}
      </Text>
      {children}
      {error ? (
        <Text role="alert" tone="bad">
          {t([`fields.${error.message}`, `refusals.${error.message}`, 'refusals.invalid_input'])}
        </Text>
      ) : (
        Boolean(hint) && (
          <Text variant="caption" tone="faint">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}
