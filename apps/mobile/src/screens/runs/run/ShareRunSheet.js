import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/buttons/Button';
import Figures from '../../../components/facts/Figures';
import Notice from '../../../components/states/Notice';
import Sheet from '../../../components/overlays/Sheet';
import TaskButton from '../../../components/buttons/TaskButton';
import Text from '../../../components/basics/Text';
import { useFormat } from '../../../hooks/useFormat';
import { sharePicture } from '../../../services/files/pictures';
import { colors } from '../../../styles/colors';
import RouteOutline from '../RouteOutline';
import { figuresOfRun, fileNameOf, wordDistance } from '../runWords';

/** Shows the picture before it is shared. Its route and figures are those that the server gives to others. */
export default function ShareRunSheet({ run, onEdit, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const poster = useRef(null);
  // A copy that an older app stored lacks the shared figures, and the whole ones never go with a cut route.
  const [figures, route] = run.sharedFigures ? [run.sharedFigures, run.sharedRoute] : [run, []];

  function compose() {
    onClose();
    navigation.navigate('Compose', { runId: run.id });
  }

  return (
    <Sheet title={t('runs.share.title')} onClose={onClose}>
      <View ref={poster} testID="poster" collapsable={false} style={styles.poster}>
        <RouteOutline route={route} size={200} style={styles.route} />
        <View>
          <Text variant="bodyStrong" centered>
            {run.title}
          </Text>
          <Text variant="hero" tone="accent" centered>
            {wordDistance(figures.distanceM, format)}
          </Text>
          {figures.isCut && (
            <Text variant="caption" tone="soft" centered>
              {t('runs.cutFigures')}
            </Text>
          )}
        </View>
        <Figures figures={figuresOfRun(figures, t, format)} />
        <Text variant="tag" tone="accent" centered>
          {t('common.appName')}
        </Text>
      </View>
      <Text variant="caption" tone="soft" centered>
        {t(run.hidesEnds ? 'runs.endsHidden' : 'runs.share.endsShown')}
      </Text>
      <TaskButton
        icon="image-outline"
        label={t('runs.share.image')}
        task={() => sharePicture({ view: poster.current, name: fileNameOf(run) })}
        failure={t('runs.share.imageFailed')}
      />
      {run.visibility === 'private' ? (
        <Notice icon="lock-closed-outline" message={t('runs.share.private')}>
          <Button kind="secondary" size="small" label={t('runs.share.changeVisibility')} onPress={onEdit} />
        </Notice>
      ) : (
        <Button kind="secondary" icon="chatbubbles-outline" label={t('runs.share.feed')} onPress={compose} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  poster: { padding: 16, gap: 12, backgroundColor: colors.page },
  route: { alignSelf: 'center' },
});
