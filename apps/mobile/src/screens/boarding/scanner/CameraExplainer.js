import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import Button from '../../../components/buttons/Button';
import IconDisc from '../../../components/basics/IconDisc';
import Text from '../../../components/basics/Text';
import { gutters, radii } from '../../../styles/metrics';

/** Stands where the camera would: why it is not there, and the `action` that brings it. */
export default function CameraExplainer({ icon, words, action, children }) {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerStyle={styles.page}>
      {children}
      <IconDisc name={icon} size={64} />
      <Text role="heading" aria-level={2} variant="heading" centered>
        {t(`${words}.title`)}
      </Text>
      <Text tone="soft" centered>
        {t(`${words}.message`)}
      </Text>
      <Button label={t(`${words}.action`)} onPress={action} style={styles.action} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: gutters.form,
    paddingBottom: radii.sheet + gutters.list,
  },
  action: { marginTop: 4, minWidth: 200, maxWidth: '100%' },
});
