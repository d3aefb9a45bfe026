import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import emblem from '../../../assets/emblem.png';
import Button from '../../components/buttons/Button';
import IconDisc from '../../components/basics/IconDisc';
import Line from '../../components/layout/Line';
import Screen from '../../components/frame/Screen';
import Text from '../../components/basics/Text';
import { setPreference } from '../../context/preferences';
import { LANGUAGES } from '../../services/wording/language';
import { colors, fades } from '../../styles/colors';
import { radii } from '../../styles/metrics';
import ClaimNotice from './ClaimNotice';

const PROMISES = { pass: 'wallet-outline', scan: 'scan-outline', events: 'ribbon-outline' };

export default function WelcomeScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const other = LANGUAGES.find(({ value }) => value !== i18n.language);

  return (
    <Screen
      form
      header={false}
      footer={
        <>
          <Button label={t('account.welcome.start')} onPress={() => navigation.navigate('SignIn')} />
          <Button
            kind="quiet"
            size="small"
            icon="language-outline"
            label={other.label}
            onPress={() => setPreference({ language: other.value })}
          />
        </>
      }
    >
      <ClaimNotice />
      <View style={styles.middle}>
        <LinearGradient colors={fades.card} style={styles.disc}>
          <Image source={emblem} alt="" style={styles.emblem} />
        </LinearGradient>
        <Text role="heading" variant="hero" centered>
          {t('common.appName')}
        </Text>
        <View style={styles.promises}>
          {Object.entries(PROMISES).map(([name, icon]) => (
            <Line key={name}>
              <IconDisc name={icon} size={36} />
              <Text style={styles.promise}>{t(`account.welcome.${name}`)}</Text>
            </Line>
          ))}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 24 },
  disc: { padding: 26, borderRadius: radii.pill, borderWidth: 1, borderColor: colors.hairlineStrong },
  emblem: { width: 72, height: 72 },
  promises: { gap: 12, maxWidth: '100%' },
  promise: { flexShrink: 1 },
});
