import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Portal, Snackbar } from 'react-native-paper';
import { dismissToast, useOverlays } from '../../context/overlays';
import { colors } from '../../styles/colors';
import { radii } from '../../styles/metrics';
import Button from '../buttons/Button';
import Divider from '../layout/Divider';
import Fact from '../facts/Fact';
import Text from '../basics/Text';

const TOAST_MS = 4000;

/** Draws what `ask` and `toast` raise, and keeps focus and screen readers off a covered screen. */
export default function Overlays({ children }) {
  const { question, toast, openSheets } = useOverlays();
  const covered = Boolean(question) || openSheets > 0;
  return (
    <>
      <View style={styles.screens} aria-hidden={covered} inert={covered}>
        {children}
      </View>
      {question && <Question {...question} />}
      {toast && (
        <Portal key={toast}>
          <Snackbar
            visible
            duration={TOAST_MS}
            onDismiss={dismissToast}
            wrapperStyle={styles.toastPlace}
            style={styles.toast}
          >
            <Text variant="bodyStrong" tone="onAccent" numberOfLines={4}>
              {toast}
            </Text>
          </Snackbar>
        </Portal>
      )}
    </>
  );
}

function Question({ title, message, facts, confirmLabel, cancelLabel, destructive, answer }) {
  const { t } = useTranslation();
  // At large text the answers are below the fold, after the amounts. The scroll bar says that there is more.
  const scroller = useRef(null);
  // A keypad left open would cover the answers.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <Dialog visible onDismiss={() => answer(false)} style={styles.dialog}>
        <ScrollView
          ref={scroller}
          persistentScrollbar
          onContentSizeChange={() => scroller.current?.flashScrollIndicators()}
          role="alertdialog"
          aria-modal
          aria-label={title}
          contentContainerStyle={styles.question}
        >
          <Text role="heading" aria-level={2} variant="heading">
            {title}
          </Text>
          {Boolean(message) && <Text tone="soft">{message}</Text>}
          {facts && <Divider />}
          {facts?.map((fact) => (
            <Fact key={fact.label} {...fact} />
          ))}
          <View style={styles.answers}>
            <Button
              label={confirmLabel}
              kind={destructive ? 'danger' : 'primary'}
              onPress={() => answer(true)}
            />
            <Button
              label={cancelLabel ?? t('common.cancel')}
              kind="secondary"
              onPress={() => answer(false)}
            />
          </View>
        </ScrollView>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
  dialog: { maxHeight: '90%', marginHorizontal: 20, borderWidth: 1, borderColor: colors.hairlineStrong },
  question: { paddingHorizontal: 20, paddingBottom: 20, gap: 12 },
  answers: { gap: 8, marginTop: 8 },
  // Above the tab bar and a screen's main button, and never in the way of a tap.
  toastPlace: { bottom: 76, pointerEvents: 'none' },
  toast: { borderRadius: radii.field, marginHorizontal: 16 },
});
