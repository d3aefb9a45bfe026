import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Avatar from '../../components/Avatar';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import Text from '../../components/Text';
import { signOut } from '../../context/account';
import { ask, toast } from '../../context/overlays';
import { useMe } from '../../hooks/useMe';
import { describeError } from '../../services/language';
import { PushChannel } from '../../services/pushChannel';
import LanguageChips from './LanguageChips';

export default function ProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const me = useMe();

  async function confirmSignOut() {
    const agreed = await ask({
      title: t('account.profile.signOutTitle'),
      message: t('account.profile.signOutMessage'),
      confirmLabel: t('account.profile.signOut'),
      destructive: true,
    });
    if (agreed) await signOut();
  }

  return (
    <Screen title={t('account.profile.title')}>
      <View style={styles.person}>
        <Avatar name={me.displayName} size={84} />
        <Text variant="heading" centered style={styles.name}>
          {me.displayName}
        </Text>
        <Text tone="soft" centered style={styles.contact}>
          {me.phone ?? me.email} · {t(`common.cities.${me.city}`)}
        </Text>
      </View>
      <RowGroup>
        <Row
          icon="person-outline"
          title={t('account.profile.edit')}
          onPress={() => navigation.navigate('EditProfile')}
        />
        <Row
          icon="key-outline"
          title={t(me.hasPassword ? 'account.password.change' : 'account.password.set')}
          onPress={() => navigation.navigate('Password')}
        />
        <Row
          icon="notifications-outline"
          title={t('account.inbox.sendTest')}
          trailing={false}
          onPress={() => PushChannel.fireTest().catch((error) => toast(describeError(error)))}
        />
      </RowGroup>
      <Section title={t('account.profile.language')}>
        <LanguageChips />
      </Section>
      <RowGroup>
        <Row
          icon="log-out-outline"
          tone="bad"
          titleTone="bad"
          title={t('account.profile.signOut')}
          trailing={false}
          onPress={confirmSignOut}
        />
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  person: { alignItems: 'center', gap: 2, paddingVertical: 8 },
  name: { marginTop: 10, maxWidth: '100%' },
  contact: { maxWidth: '100%' },
});
